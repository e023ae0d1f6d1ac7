import { selectCombos } from '@ripline/store/combos/comboSelectors'
import { deleteCombo } from '@ripline/store/combos/comboThunks'
import { selectMatches } from '@ripline/store/matches/matchSelectors'

import { pushAllRecords } from '../../../dev/demo/seedDemoAccount'
import { comboFactory, matchFactory } from '../../factories/records'
import { createSecondPhone, createSignedInPhone, goOffline } from '../../support/phones'

/** Each match has its own storage key, and one storage call takes at most 999 keys. */
const MATCH_COUNT = 1_200

const combo = comboFactory.build()
const matches = matchFactory.buildList(MATCH_COUNT, { myComboId: combo.id })

async function createOfflinePhone() {
    const phone = await createSignedInPhone()
    goOffline(phone)
    await phone.sync()
    return phone
}

const seedServer = phone =>
    pushAllRecords(phone.apiClient, phone.tokenStore.tokens, { combos: [combo], matches })

/** Makes the second storage write from now fail, as a killed process would. */
function failSecondWrite({ keyValueStore }) {
    const setMany = keyValueStore.setMany.bind(keyValueStore)
    jest.spyOn(keyValueStore, 'setMany')
        .mockImplementationOnce(setMany)
        .mockRejectedValueOnce(new Error('storage write failed'))
}

beforeEach(() => jest.useFakeTimers())

describe('a change of more keys than one storage call takes', () => {
    it('is stored by a pull', async () => {
        const phone = await createOfflinePhone()
        await seedServer(phone)

        await phone.sync()
        await phone.restart()

        expect(phone.select(selectMatches)).toHaveLength(MATCH_COUNT)
    })

    it('is completed by the next pull after an interruption', async () => {
        const phone = await createOfflinePhone()
        await seedServer(phone)
        failSecondWrite(phone)
        await phone.sync()
        await phone.restart()

        await phone.sync()

        expect(phone.select(selectMatches)).toHaveLength(MATCH_COUNT)
    })

    it('is uploaded after a server restore, despite an interruption', async () => {
        const phone = await createOfflinePhone()
        const restoreBackup = phone.apiClient.database.createBackup()
        await seedServer(phone)
        await phone.sync()
        restoreBackup()
        failSecondWrite(phone)
        await phone.sync()
        await phone.restart()

        await phone.sync()

        expect((await createSecondPhone(phone)).select(selectMatches)).toHaveLength(MATCH_COUNT)
    })

    it('is stored when a combo is deleted', async () => {
        const phone = await createOfflinePhone()
        await phone.storeRecords({ combos: [combo], matches })

        await phone.dispatch(deleteCombo(combo))
        await phone.restart()

        expect(phone.select(selectMatches).filter(match => match.myComboId)).toEqual([])
    })

    it('leaves no combo without its matches when the deletion is interrupted', async () => {
        const phone = await createOfflinePhone()
        await phone.storeRecords({ combos: [combo], matches })
        failSecondWrite(phone)

        await expect(phone.dispatch(deleteCombo(combo))).rejects.toThrow('storage write failed')

        expect(phone.select(selectCombos)).toEqual([])
    })
})
