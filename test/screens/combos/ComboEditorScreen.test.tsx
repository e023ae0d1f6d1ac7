import { fireEvent, screen } from '@testing-library/react-native'

import { selectCollectionParts } from '@ripline/store/collection/collectionSelectors'
import { selectCombos, selectComboSummaries } from '@ripline/store/combos/comboSelectors'
import { selectMatches } from '@ripline/store/matches/matchSelectors'

import { buildMatches } from '../../factories/matchRecords'
import { battleFactory } from '../../factories/records'
import { confirmDialog, press } from '../../support/renderApp'
import {
    blade,
    getNameField,
    openCombos,
    openWallCombo,
    pickPart,
    ratchet,
    wallCombo,
} from './comboFixtures'

beforeEach(() => jest.useFakeTimers())

async function openNewCombo() {
    const phone = await openCombos()
    await press('New combo')
    await pickPart('Blade', 'Wizard Rod')
    return phone
}

describe('a new combo', () => {
    it('is blocked with one part', async () => {
        const phone = await openNewCombo()

        await press('Save combo')

        expect(screen.getByText('At least 2 parts')).toBeOnTheScreen()
        expect(phone.select(selectCombos)).toEqual([])
    })

    it("is named in players' notation", async () => {
        await openNewCombo()

        await pickPart('Ratchet', '9-60')
        await pickPart('Bit', 'Ball')

        expect(getNameField()).toHaveDisplayValue('Wizard Rod 9-60B')
    })

    it('keeps a typed name when a part changes', async () => {
        await openNewCombo()
        fireEvent.changeText(getNameField(), 'Mine')

        await pickPart('Bit', 'Ball')

        expect(getNameField()).toHaveDisplayValue('Mine')
    })

    it('is saved once on a double tap', async () => {
        const phone = await openNewCombo()
        await pickPart('Bit', 'Ball')

        fireEvent.press(screen.getByRole('button', { name: 'Save combo' }))
        await press('Save combo')

        expect(phone.select(selectCombos)).toHaveLength(1)
    })

    it('stays open when storage fails', async () => {
        const warn = jest.spyOn(console, 'warn').mockImplementation()
        const phone = await openNewCombo()
        await pickPart('Bit', 'Ball')
        phone.keyValueStore.isWriteFailing = true

        await press('Save combo')

        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen()
        expect(getNameField()).toHaveDisplayValue('Wizard Rod B')
        warn.mockRestore()
    })
})

describe('the slot picker', () => {
    it.each([
        ['lf', /^Add Low Flat/, 'Low Flat', 'Wizard Rod LF'],
        ['Prototype', 'Add “Prototype” as a custom bit', 'Prototype', 'Wizard Rod Prototype'],
    ])(
        'adds the missing part "%s" to the collection and picks it',
        async (query, rowName, partName, expectedComboName) => {
            const phone = await openNewCombo()
            await press(/^Bit: /)
            fireEvent.changeText(screen.getByRole('searchbox'), query)

            await press(rowName)

            expect(getNameField()).toHaveDisplayValue(expectedComboName)
            expect(phone.select(selectCollectionParts).at(-1)).toMatchObject({
                name: partName,
                type: 'bit',
            })
        },
    )

    it('empties a slot and updates the total weight', async () => {
        await openWallCombo()
        await press(/^Bit: /)

        await press('Leave this slot empty')

        expect(screen.getByLabelText('Total weight: 41.1 g')).toBeOnTheScreen()
    })

    it('shows no total for a part without a weight', async () => {
        await openWallCombo()

        await pickPart('Bit', 'Rush')

        expect(screen.getByLabelText('Total weight: —')).toBeOnTheScreen()
    })
})

describe('a combo that is 4-0 with Ball', () => {
    const matches = buildMatches('WWWW', { myComboId: wallCombo.id })

    async function changeBitAndSave(records = { matches }) {
        const phone = await openWallCombo(records)
        await pickPart('Bit', 'Rush')
        await press('Save combo')
        return phone
    }

    it('offers "Save as new combo" first for Rush', async () => {
        await changeBitAndSave()

        const [firstChoice] = screen.getAllByRole('button', {
            name: /^(Save as new|Change this) combo$/,
        })
        expect(firstChoice).toHaveAccessibleName('Save as new combo')
    })

    it('keeps the old record with Ball', async () => {
        const phone = await changeBitAndSave()

        await press('Save as new combo')

        expect(phone.select(selectComboSummaries)).toMatchObject([
            { combo: { name: 'The Wall' }, parts: [{}, {}, { name: 'Ball' }], matchCount: 4 },
            {
                combo: { name: 'Wizard Rod 9-60 Rush' },
                parts: [{}, {}, { name: 'Rush' }],
                matchCount: 0,
            },
        ])
    })

    it('can be changed in place', async () => {
        const phone = await changeBitAndSave()

        await press('Change this combo')

        expect(phone.select(selectComboSummaries)).toMatchObject([
            { parts: [{}, {}, { name: 'Rush' }], matchCount: 4 },
        ])
    })

    it('is renamed without the offer', async () => {
        const phone = await openWallCombo({ matches })
        fireEvent.changeText(getNameField(), 'Fortress')

        await press('Save combo')

        expect(phone.select(selectCombos)).toMatchObject([{ name: 'Fortress' }])
    })

    it('is deleted after a confirmation, and its matches remain', async () => {
        const phone = await openWallCombo({ matches })
        await press('Delete combo')

        await confirmDialog('Delete')

        expect(screen.getByText('No combos yet')).toBeOnTheScreen()
        expect(phone.select(selectMatches)).toHaveLength(4)
    })

    it('is duplicated without its record', async () => {
        const phone = await openWallCombo({ matches })

        await press('Duplicate combo')
        await press('Save combo')

        expect(phone.select(selectComboSummaries)).toMatchObject([
            { combo: { name: 'The Wall' }, matchCount: 4 },
            { combo: { name: 'The Wall copy' }, totalWeightG: expect.closeTo(43.2), matchCount: 0 },
        ])
    })
})

it('counts battles in a 3-on-3 match as history', async () => {
    await openWallCombo({
        matches: buildMatches('W', { battles: [battleFactory.build({ myComboId: wallCombo.id })] }),
    })
    await pickPart('Bit', 'Rush')

    await press('Save combo')

    expect(screen.getByRole('button', { name: 'Save as new combo' })).toBeOnTheScreen()
})

it('keeps the record of an incomplete combo that gets its lost part back', async () => {
    const partIds = [blade.id, ratchet.id]
    const phone = await openCombos({
        combos: [{ ...wallCombo, name: 'Wizard Rod 9-60B', partIds, isIncomplete: true }],
        matches: buildMatches('W', { myComboId: wallCombo.id }),
    })
    await press(/^Wizard Rod 9-60B/)
    await pickPart('Bit', 'Ball')

    await press('Save combo')

    expect(phone.select(selectComboSummaries)).toMatchObject([
        { isIncomplete: false, matchCount: 1 },
    ])
})

it('asks before it discards an edit', async () => {
    await openWallCombo()
    await press('Favourite', 'checkbox')

    await press('Back')

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})
