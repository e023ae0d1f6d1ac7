import { selectPendingCount, selectSyncActivity } from '@ripline/store/sync/syncSelectors'

import { addMatch, listMatchNotes } from '../../support/matchEdits'
import { createSecondPhone, createSignedInPhone, goOffline } from '../../support/phones'

const countPushes = phone => phone.apiClient.pushedRecordSets.length

beforeEach(() => jest.useFakeTimers())

it('uploads quick successive writes in one request', async () => {
    const phone = await createSignedInPhone()
    await addMatch(phone)
    await addMatch(phone)

    await jest.advanceTimersByTimeAsync(500)

    expect(phone.apiClient.pushedRecordSets).toMatchObject([{ matches: [{}, {}] }])
})

it('sends nothing while offline', async () => {
    const phone = await createSignedInPhone()
    goOffline(phone)
    await addMatch(phone)

    await jest.advanceTimersByTimeAsync(60_000)

    expect(countPushes(phone)).toBe(0)
})

it('uploads on reconnect', async () => {
    const phone = await createSignedInPhone()
    goOffline(phone)
    await addMatch(phone)
    await jest.advanceTimersByTimeAsync(60_000)

    phone.connectivity.setValue(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(phone.select(selectPendingCount)).toBe(0)
})

it('uploads without the debounce when the app goes to the background', async () => {
    const phone = await createSignedInPhone()
    await addMatch(phone)

    phone.foreground.setValue(false)
    await jest.advanceTimersByTimeAsync(0)

    expect(phone.select(selectPendingCount)).toBe(0)
})

it("pulls when the server reports another phone's change", async () => {
    const phoneA = await createSignedInPhone()
    const phoneB = await createSecondPhone(phoneA)

    await addMatch(phoneA, { notes: 'live' })
    await jest.advanceTimersByTimeAsync(500)

    expect(listMatchNotes(phoneB)).toEqual(['live'])
})

it('closes the socket in the background', async () => {
    const phone = await createSignedInPhone()
    await jest.advanceTimersByTimeAsync(0)
    expect(phone.apiClient.openSocketCount).toBe(1)

    phone.foreground.setValue(false)

    expect(phone.apiClient.openSocketCount).toBe(0)
})

it('reopens a socket that the server closed', async () => {
    const phone = await createSignedInPhone()
    await jest.advanceTimersByTimeAsync(0)

    phone.apiClient.closeSockets()
    await jest.advanceTimersByTimeAsync(2_000)

    expect(phone.apiClient.openSocketCount).toBe(1)
})

it.each(['serverError', 'timeout', 'unreachable'])('retries after %s', async failure => {
    const phone = await createSignedInPhone()
    phone.apiClient.failNextRequest('pushRecords', failure)
    await addMatch(phone)
    await jest.advanceTimersByTimeAsync(500)
    expect(phone.select(selectSyncActivity)).toBe('serverFailed')

    await jest.advanceTimersByTimeAsync(2_000)

    expect(phone.select(selectPendingCount)).toBe(0)
})

it('backs off while the server keeps failing', async () => {
    const phone = await createSignedInPhone()
    await jest.advanceTimersByTimeAsync(0)
    phone.apiClient.failure = 'serverError'
    await addMatch(phone)

    await jest.advanceTimersByTimeAsync(60_000)

    // The delays are 1-2 s, 2-4 s, 4-8 s and so on.
    expect([5, 6]).toContain(countPushes(phone))
})

it('waits for the Retry-After of a 429', async () => {
    const phone = await createSignedInPhone()
    await jest.advanceTimersByTimeAsync(0)
    phone.apiClient.failNextRequest('pushRecords', 'rateLimited')
    await addMatch(phone)

    await jest.advanceTimersByTimeAsync(30_000)

    expect(countPushes(phone)).toBe(1)
})

describe('during a run that then fails', () => {
    async function startFailingRun() {
        const phone = await createSignedInPhone()
        await addMatch(phone)
        phone.apiClient.failNextRequest('pushRecords', 'timeout')
        const resumePush = phone.apiClient.pauseRoute('pushRecords')
        await jest.advanceTimersByTimeAsync(500)
        return { phone, resumePush }
    }

    it('a reconnect starts another run at once', async () => {
        const { phone, resumePush } = await startFailingRun()
        goOffline(phone)
        phone.connectivity.setValue(true)

        resumePush()
        await jest.advanceTimersByTimeAsync(0)

        expect(phone.select(selectPendingCount)).toBe(0)
    })

    it('a manual sync reports its own run', async () => {
        const { phone, resumePush } = await startFailingRun()
        const manualSync = phone.sync()

        resumePush()
        await manualSync

        expect(phone.select(selectSyncActivity)).toBe('idle')
    })

    it('a write waits for the back-off', async () => {
        const { phone, resumePush } = await startFailingRun()
        await addMatch(phone)
        await jest.advanceTimersByTimeAsync(500)

        resumePush()
        await jest.advanceTimersByTimeAsync(500)

        expect(countPushes(phone)).toBe(1)
    })
})
