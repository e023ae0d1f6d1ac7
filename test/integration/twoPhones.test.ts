import { createHttpApiClient } from '@ripline/services/network/httpApiClient'
import { selectAccount } from '@ripline/store/account/accountSlice'
import { selectLaunchTotals } from '@ripline/store/launches/launchSelectors'
import { selectPendingCount, selectRejectedRecords } from '@ripline/store/sync/syncSelectors'
import { selectRecordCount } from '@ripline/store/userData/userDataSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import { pushAllRecords } from '../../dev/demo/seedDemoAccount'
import { launchFactory, matchFactory, opponentFactory, sessionFactory } from '../factories/records'
import { addMatch, editMatch, listMatchNotes, removeMatch } from '../support/matchEdits'
import { TEST_ACCOUNT, TestPhone } from '../support/TestPhone'
import { TestServer } from '../support/TestServer'

const DAY_MS = 86_400_000
const YEAR_MS = 365 * DAY_MS
const OTHER_ACCOUNT = { ...TEST_ACCOUNT, email: 'noor@example.com' }

let server, apiClient, phoneA, phoneB

beforeEach(async () => {
    server = await TestServer.create()
    apiClient = createHttpApiClient(server.url)
    phoneA = new TestPhone(apiClient)
    phoneB = new TestPhone(apiClient)
    // Only the test starts a sync.
    phoneA.connectivity.setValue(false)
    phoneB.connectivity.setValue(false)
    await phoneA.signUp()
    await phoneB.signIn()
})

afterEach(async () => {
    await Promise.all([phoneA.stop(), phoneB.stop()])
    await server.dispose()
})

async function syncInOrder(...phones) {
    for (const phone of phones) {
        await phone.sync()
    }
}

async function addSharedMatch(fields = {}) {
    const match = await addMatch(phoneA, fields)
    await syncInOrder(phoneA, phoneB)
    return match
}

it('removes a match from the phone that holds it unedited', async () => {
    const match = await addSharedMatch()

    await removeMatch(phoneA, match)
    await syncInOrder(phoneA, phoneB, phoneA)

    expect([listMatchNotes(phoneA), listMatchNotes(phoneB)]).toEqual([[], []])
})

it('delivers a week-old offline edit to a phone that has pulled since', async () => {
    phoneA.clockOffsetMs = -7 * DAY_MS
    await addMatch(phoneA, { notes: 'a week ago' })
    await phoneB.sync()

    await syncInOrder(phoneA, phoneB)

    expect(listMatchNotes(phoneB)).toEqual(['a week ago'])
})

it.each([
    ['the editing phone is a day slow', 0, -DAY_MS],
    ['the editing phone is 50 years slow', 0, -50 * YEAR_MS],
    ['the creating phone is 50 years fast', 50 * YEAR_MS, 0],
])('keeps an edit of a pulled record when %s', async (_case, creatorOffsetMs, editorOffsetMs) => {
    phoneA.clockOffsetMs = creatorOffsetMs
    phoneB.clockOffsetMs = editorOffsetMs
    const match = await addSharedMatch({ notes: 'original' })

    await editMatch(phoneB, match, { notes: 'edited' })
    await syncInOrder(phoneB, phoneA)

    expect(listMatchNotes(phoneA)).toEqual(['edited'])
})

it('flags one invalid record of a batch and uploads the rest of the queue', async () => {
    const matches = [matchFactory.build({ myPoints: 8 }), ...matchFactory.buildList(599)]
    await phoneA.dispatch(
        saveRecords(transaction => matches.map(match => transaction.create('matches', match))),
    )

    await syncInOrder(phoneA, phoneB)

    expect(phoneA.select(selectRejectedRecords)).toMatchObject([
        { record: { rejection: { field: 'myPoints' } } },
    ])
    expect(listMatchNotes(phoneB)).toHaveLength(599)
})

it('accepts a name of 40 emoji', async () => {
    await phoneA.createRecord('opponents', opponentFactory.build({ name: '🌀'.repeat(40) }))

    await syncInOrder(phoneA, phoneB)

    expect(phoneB.select(state => selectRecordCount(state, 'opponents'))).toBe(1)
})

it("keeps a user's record unchanged and unseen when another user pushes its id", async () => {
    const match = await addSharedMatch({ notes: 'of A' })
    await phoneB.signUp(OTHER_ACCOUNT)

    await editMatch(phoneB, match, { notes: 'of B' })
    await syncInOrder(phoneB, phoneA)

    expect([listMatchNotes(phoneA), listMatchNotes(phoneB)]).toEqual([['of A'], ['of B']])
})

it('uploads a queued match at the sign-in after a refused refresh token', async () => {
    await addMatch(phoneA, { notes: 'queued' })
    await apiClient.signOut(phoneA.tokenStore.tokens.refreshToken)
    phoneA.tokenStore.tokens = { ...phoneA.tokenStore.tokens, accessToken: 'expired' }
    await phoneA.restart()
    await phoneA.sync()
    await phoneA.stop()
    expect(phoneA.select(selectAccount)).toEqual({ phase: 'signedOut', reason: 'expired' })

    await phoneA.signIn()
    await phoneB.sync()

    expect(listMatchNotes(phoneB)).toEqual(['queued'])
})

it('stores a first pull of 50,000 launches and 5,000 matches', async () => {
    const sessions = sessionFactory.buildList(1_000)
    const launches = sessions.flatMap(({ id }) => launchFactory.buildList(50, { sessionId: id }))
    const matches = matchFactory.buildList(5_000)
    await pushAllRecords(apiClient, phoneA.tokenStore.tokens, { sessions, launches, matches })

    await phoneB.sync()
    await phoneB.restart()

    expect({
        launchCount: phoneB.select(selectLaunchTotals).count,
        matchCount: listMatchNotes(phoneB).length,
        pendingCount: phoneB.select(selectPendingCount),
    }).toEqual({ launchCount: 50_000, matchCount: 5_000, pendingCount: 0 })
})
