import { selectCombos } from '@ripline/store/combos/comboSelectors'
import { deleteCombo, saveCombo } from '@ripline/store/combos/comboThunks'
import { selectSessions } from '@ripline/store/launches/launchSelectors'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { selectRejectedRecords } from '@ripline/store/sync/syncSelectors'

import { comboFactory, matchFactory, sessionFactory } from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'

describe('saveCombo', () => {
    it('cleans the typed text', async () => {
        const phone = await createSignedInPhone()

        await phone.dispatch(
            saveCombo(comboFactory.build({ name: ' The   Wall ', notes: ' Soft\n' })),
        )

        expect(phone.select(selectCombos)).toMatchObject([{ name: 'The Wall', notes: 'Soft' }])
    })

    it('clears the incomplete mark', async () => {
        const phone = await createSignedInPhone()
        const combo = comboFactory.build({ isIncomplete: true })
        await phone.storeRecords({ combos: [combo] })

        await phone.dispatch(saveCombo(combo, combo.id))

        expect(phone.select(selectCombos)).toMatchObject([
            { id: combo.id, isIncomplete: false, createdAt: combo.createdAt },
        ])
    })
})

describe('deleteCombo', () => {
    async function deleteUsedCombo() {
        const phone = await createSignedInPhone()
        const [combo, otherCombo] = [comboFactory.build(), comboFactory.build()]
        const match = matchFactory.build({
            myComboId: combo.id,
            createdAt: '2026-06-02T10:00:00.000Z',
            updatedAt: '2026-06-02T10:00:00.000Z',
        })
        await phone.storeRecords({
            combos: [combo, otherCombo],
            matches: [match, matchFactory.build({ myComboId: otherCombo.id, date: '2026-01-01' })],
            sessions: [sessionFactory.build({ comboId: combo.id })],
        })
        await phone.dispatch(deleteCombo(combo))
        return { phone, otherCombo }
    }

    it('keeps its matches and sessions, marked as having a deleted combo', async () => {
        const { phone, otherCombo } = await deleteUsedCombo()

        expect(phone.select(selectMatches)).toMatchObject([
            { myComboId: null, isComboDeleted: true },
            { myComboId: otherCombo.id, isComboDeleted: false, synced: true },
        ])
        expect(phone.select(selectSessions)).toMatchObject([
            { comboId: null, isComboDeleted: true },
        ])
    })

    it('advances a match by 1 ms, so that an edit from another phone wins', async () => {
        const { phone } = await deleteUsedCombo()

        expect(phone.select(selectMatches)[0]?.updatedAt).toBe('2026-06-02T10:00:00.001Z')
    })

    it('writes only records that the server accepts', async () => {
        const { phone } = await deleteUsedCombo()

        await phone.sync()

        expect(phone.select(selectRejectedRecords)).toEqual([])
    })
})
