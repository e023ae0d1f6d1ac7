import { selectAccount } from '@ripline/store/account/accountSlice'
import { startApp } from '@ripline/store/account/accountThunks'
import { selectLaunchTotals } from '@ripline/store/launches/launchSelectors'
import { selectPendingCount } from '@ripline/store/sync/syncSelectors'

import { launchFactory, matchFactory, sessionFactory } from '../../factories/records'
import { addMatch, listMatchNotes } from '../../support/matchEdits'
import { createSignedInPhone, goOffline } from '../../support/phones'

async function createOfflinePhone() {
    const phone = await createSignedInPhone()
    goOffline(phone)
    await phone.sync()
    return phone
}

beforeEach(() => jest.useFakeTimers())

it('reads back 50,000 launches of one session from a store that fails above 2 MB', async () => {
    const phone = await createOfflinePhone()
    const session = sessionFactory.build()
    const launch = launchFactory.build({ sessionId: session.id })
    const launches = Array.from({ length: 50_000 }, (_, index) => ({ ...launch, id: `${index}` }))
    await phone.storeRecords({ sessions: [session], launches })

    await phone.restart()

    expect(phone.select(selectLaunchTotals).count).toBe(50_000)
})

it('reads back more records than one storage query can name', async () => {
    const phone = await createOfflinePhone()
    await phone.storeRecords({ matches: matchFactory.buildList(1_200) })

    await phone.restart()

    expect(listMatchNotes(phone)).toHaveLength(1_200)
})

it('keeps the pending mark across a restart', async () => {
    const phone = await createOfflinePhone()
    await addMatch(phone)

    await phone.restart()

    expect(phone.select(selectPendingCount)).toBe(1)
})

it('writes only the saved record', async () => {
    const phone = await createOfflinePhone()
    await phone.storeRecords({ matches: matchFactory.buildList(100) })
    const setMany = jest.spyOn(phone.keyValueStore, 'setMany')

    const match = await addMatch(phone)

    expect(setMany.mock.calls.flatMap(([entries]) => Object.values(entries))).toEqual([
        JSON.stringify([match]),
    ])
})

it('does not count a launch whose session has not arrived', async () => {
    const phone = await createOfflinePhone()

    await phone.storeRecords({ launches: [launchFactory.build()] })

    expect(phone.select(selectLaunchTotals).count).toBe(0)
})

it('rejects a save that storage refuses, and shows no change', async () => {
    const phone = await createOfflinePhone()
    phone.keyValueStore.isWriteFailing = true

    await expect(addMatch(phone)).rejects.toThrow('storage write failed')

    expect(listMatchNotes(phone)).toEqual([])
})

describe('a storage read that fails at start', () => {
    async function startWithFailingRead() {
        const phone = await createOfflinePhone()
        await addMatch(phone, { notes: 'stored' })
        const entriesBeforeStart = new Map(phone.keyValueStore.entries)
        phone.keyValueStore.isReadFailing = true
        await phone.restart()
        return { phone, entriesBeforeStart }
    }

    it('is reported', async () => {
        const { phone } = await startWithFailingRead()

        expect(phone.select(selectAccount)).toEqual({
            phase: 'failed',
            failure: 'storageUnreadable',
        })
    })

    it('overwrites nothing', async () => {
        const { phone, entriesBeforeStart } = await startWithFailingRead()

        expect(phone.keyValueStore.entries).toEqual(entriesBeforeStart)
    })

    it('can be retried', async () => {
        const { phone } = await startWithFailingRead()
        phone.keyValueStore.isReadFailing = false

        await phone.dispatch(startApp())

        expect(listMatchNotes(phone)).toEqual(['stored'])
    })
})

it('refuses a store from a newer app version and leaves it untouched', async () => {
    const phone = await createSignedInPhone()
    await phone.stop()
    phone.keyValueStore.entries.set('formatVersion', '999')
    const entriesBeforeStart = new Map(phone.keyValueStore.entries)

    await phone.restart()

    expect(phone.select(selectAccount)).toEqual({ phase: 'failed', failure: 'newerStorageFormat' })
    expect(phone.keyValueStore.entries).toEqual(entriesBeforeStart)
})
