import { act, fireEvent, screen } from '@testing-library/react-native'

import { selectCombos, selectComboSummaries } from '@ripline/store/combos/comboSelectors'

import { press } from '../../support/renderApp'
import {
    ball,
    blade,
    getNameField,
    openWallCombo,
    pickPart,
    ratchet,
    rush,
    wallCombo,
} from './comboFixtures'

beforeEach(() => jest.useFakeTimers())

const TOMBSTONE = { deletedAt: '2026-07-01T00:00:00.000Z', updatedAt: '2026-07-01T00:00:00.000Z' }

it('keeps the edit of a combo that a sync deletes, and restores it on save', async () => {
    const phone = await openWallCombo()
    fireEvent.changeText(getNameField(), 'Fortress')
    await act(() => phone.storeRecords({ combos: [{ ...wallCombo, ...TOMBSTONE }] }))
    expect(screen.getByText('This combo was deleted. Saving restores it.')).toBeOnTheScreen()

    await press('Save combo')

    expect(phone.select(selectCombos)).toMatchObject([{ id: wallCombo.id, name: 'Fortress' }])
})

it('does not count parts that a sync deletes while the editor is open', async () => {
    const phone = await openWallCombo()
    await act(() =>
        phone.storeRecords({ ownedParts: [blade, ball].map(part => ({ ...part, ...TOMBSTONE })) }),
    )

    await press('Save combo')

    expect(screen.getByText('At least 2 parts')).toBeOnTheScreen()
})

describe('a combo that a sync changes while the editor is open', () => {
    const rushPartIds = [blade.id, ratchet.id, rush.id]

    const receiveChanges = (phone, changes) =>
        act(() =>
            phone.storeRecords({
                combos: [{ ...wallCombo, ...changes, updatedAt: '2026-07-01T00:00:00.000Z' }],
            }),
        )

    it('keeps both the typed name and the synced parts and notes', async () => {
        const phone = await openWallCombo()
        fireEvent.changeText(getNameField(), 'Fortress')
        await receiveChanges(phone, { partIds: rushPartIds, notes: 'Synced' })

        await press('Save combo')

        expect(phone.select(selectComboSummaries)).toMatchObject([
            { combo: { name: 'Fortress', notes: 'Synced' }, parts: [{}, {}, { name: 'Rush' }] },
        ])
    })

    it('keeps both the picked part and the synced name', async () => {
        const phone = await openWallCombo()
        await pickPart('Bit', 'Rush')
        await receiveChanges(phone, { name: 'Synced' })

        await press('Save combo')

        expect(phone.select(selectComboSummaries)).toMatchObject([
            { combo: { name: 'Synced' }, parts: [{}, {}, { name: 'Rush' }] },
        ])
    })

    it('still asks before it discards the typed name', async () => {
        const phone = await openWallCombo()
        fireEvent.changeText(getNameField(), 'Fortress')
        await receiveChanges(phone, { notes: 'Synced' })

        await press('Back')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })
})

it('does not stamp a combo that is saved unchanged', async () => {
    const phone = await openWallCombo()

    await press('Save combo')

    expect(phone.select(selectCombos)).toMatchObject([{ updatedAt: wallCombo.updatedAt }])
})

it('clears the incomplete mark of a combo that is saved unchanged', async () => {
    const phone = await openWallCombo({ combos: [{ ...wallCombo, isIncomplete: true }] })

    await press('Save combo')

    expect(phone.select(selectCombos)).toMatchObject([{ isIncomplete: false }])
})
