import { fireEvent, screen } from '@testing-library/react-native'

import { selectCollectionParts } from '@ripline/store/collection/collectionSelectors'
import { selectCombos } from '@ripline/store/combos/comboSelectors'

import { SAMPLE_CATALOG_PARTS } from '../../../dev/sampleCatalogue'
import { catalogPartFactory, comboFactory, ownedPartFactory } from '../../factories/records'
import { confirmDialog, advanceTime, openFromMenu, press, renderApp } from '../../support/renderApp'
import { buildOwnedPart, createPhoneWithRecords } from '../../support/sampleCollection'

const blade = buildOwnedPart('Dran Sword')
const ball = buildOwnedPart('Ball', { quantity: 2 })
const flat = buildOwnedPart('Flat')
const combos = ['Opener', 'Closer'].map(name =>
    comboFactory.build({ name, partIds: [blade.id, ball.id] }),
)

async function openCollection(
    recordSet = { ownedParts: [blade, ball, flat], combos },
    catalogParts = SAMPLE_CATALOG_PARTS,
) {
    const phone = await createPhoneWithRecords(recordSet, catalogParts)
    await renderApp(phone)
    await openFromMenu('Collection')
    return phone
}

async function deleteRow(name) {
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
    })
    await advanceTime()
}

const listPartNames = phone =>
    phone
        .select(selectCollectionParts)
        .map(part => part.name)
        .sort()

beforeEach(() => jest.useFakeTimers())

describe('the list', () => {
    it('leads from "No parts yet" to the Catalogue', async () => {
        await openCollection({})
        expect(screen.getByText('No parts yet')).toBeOnTheScreen()

        await press('Browse the Catalogue')

        expect(screen.getByRole('heading', { name: 'Catalogue' })).toBeOnTheScreen()
    })

    it('shows one type after its chip is chosen', async () => {
        await openCollection()

        await press('Bits 2', 'radio')

        expect(screen.getByText('Ball')).toBeOnTheScreen()
        expect(screen.queryByText('Dran Sword')).toBeNull()
    })

    it('finds a part by its alias', async () => {
        await openCollection()

        fireEvent.changeText(screen.getByLabelText('Search your parts'), 'sword dran')

        expect(screen.getByText('Dran Sword')).toBeOnTheScreen()
        expect(screen.queryByText('Ball')).toBeNull()
    })

    it('explains parts that the cached catalogue lacks', async () => {
        await openCollection({ ownedParts: [ball] }, [])

        expect(
            screen.getByText('Part names appear once the Catalogue has downloaded.'),
        ).toBeOnTheScreen()
    })

    it('keeps showing an owned part that has been retired', async () => {
        const retiredPart = catalogPartFactory.build({
            name: 'Recalled',
            retiredAt: '2026-02-01T00:00:00.000Z',
        })

        await openCollection(
            { ownedParts: [ownedPartFactory.build({ catalogPartId: retiredPart.id })] },
            [retiredPart],
        )

        expect(screen.getByRole('button', { name: 'Recalled' })).toHaveTextContent(/32\.5 g/)
    })
})

describe('deleting', () => {
    it('deletes an unused part at once', async () => {
        const phone = await openCollection()

        await deleteRow(/^Flat/)

        expect(listPartNames(phone)).toEqual(['Ball', 'Dran Sword'])
    })

    it('names the affected combos before it deletes anything', async () => {
        const phone = await openCollection()

        await deleteRow(/^Ball/)

        expect(screen.getByText(/^“Opener” and “Closer” use this part\./)).toBeOnTheScreen()
        expect(listPartNames(phone)).toContain('Ball')
    })

    it('brings back the part and its combos with Undo', async () => {
        await openCollection()
        await deleteRow(/^Ball/)
        await confirmDialog('Delete part')

        await press('Undo')

        expect(screen.getByRole('button', { name: 'Ball' })).toHaveTextContent(/in 2 combos/)
    })
})

describe('adding', () => {
    it('adds several catalogue parts without leaving the list', async () => {
        const phone = await openCollection({ ownedParts: [flat] })
        await press('Add parts')
        await press(/^From the Catalogue/)

        await press('Add Cobalt Dragoon')
        await press('Add Dran Sword')

        expect(listPartNames(phone)).toEqual(['Cobalt Dragoon', 'Dran Sword', 'Flat'])
        expect(screen.getByRole('button', { name: 'Done · 2 parts added' })).toBeOnTheScreen()
    })

    it('undoes the last addition', async () => {
        const phone = await openCollection({ ownedParts: [flat] })
        await press('Add parts')
        await press(/^From the Catalogue/)
        await press('Add Cobalt Dragoon')
        await press('Add Dran Sword')

        await press('Undo')

        expect(listPartNames(phone)).toEqual(['Cobalt Dragoon', 'Flat'])
    })

    it('adds only the top that a Random Booster held', async () => {
        const phone = await openCollection({})
        await press('Add by product')
        fireEvent.changeText(screen.getByLabelText(/^Code or name/), 'bx14')
        expect(screen.getByText('BX-14 · Which top did it hold?')).toBeOnTheScreen()

        await press(/^Hells Scythe 4-80LF/)
        await press('Add 3 parts')

        expect(listPartNames(phone)).toEqual(['4-80', 'Hells Scythe', 'Low Flat'])
    })

    it('adds a product as a combo on request', async () => {
        const phone = await openCollection({})
        await press('Add by product')
        fireEvent.changeText(screen.getByLabelText(/^Code or name/), 'BX-23')
        await press('Phoenix Wing 9-60GF')

        fireEvent(screen.getByLabelText('Also add as a combo'), 'valueChange', true)
        await press('Add 3 parts')

        expect(phone.select(selectCombos)).toMatchObject([{ name: 'Phoenix Wing 9-60GF' }])
    })
})

describe('series progress', () => {
    const [ownedPart, missingPart] = ['Owned blade', 'Missing blade'].map(name =>
        catalogPartFactory.build({ name }),
    )
    const otherSeriesPart = catalogPartFactory.build({
        name: 'Unique blade',
        series: 'Unique Line',
    })

    beforeEach(async () => {
        const ownedParts = [ownedPartFactory.build({ catalogPartId: ownedPart.id, quantity: 5 })]
        await openCollection({ ownedParts }, [ownedPart, missingPart, otherSeriesPart])
        await press('1 of 2 Basic Line parts')
        await press('1 of 2 · 1 missing')
    })

    it('leads to the missing parts of the series', () => {
        expect(screen.getByText('1 part')).toBeOnTheScreen()
        expect(screen.getByText('Missing blade')).toBeOnTheScreen()
    })

    it('keeps a part in place after it is added', async () => {
        await press('Add Missing blade')

        expect(screen.getByRole('button', { name: /^Missing blade.*Owned/ })).toBeOnTheScreen()
    })
})
