import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { selectPendingCount, selectRejectedRecords } from '@ripline/store/sync/syncSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import { matchFactory } from '../../factories/records'
import { addMatch, editMatch, listMatchNotes, removeMatch } from '../../support/matchEdits'
import { createSecondPhone, createSignedInPhone, goOffline } from '../../support/phones'
import { TEST_ACCOUNT } from '../../support/TestPhone'

const DAY_MS = 86_400_000

const addMatches = (phone, matches) =>
    phone.dispatch(
        saveRecords(transaction => matches.map(match => transaction.create('matches', match))),
    )

const rejectInvalidNotes = ({ record }) =>
    record.notes === 'invalid' ? { field: 'notes', message: 'notes is invalid' } : null

beforeEach(() => jest.useFakeTimers())

it('clears the pending mark when the server accepts a record', async () => {
    const phone = await createSignedInPhone()
    await addMatch(phone)
    expect(phone.select(selectPendingCount)).toBe(1)

    await phone.sync()

    expect(phone.select(selectPendingCount)).toBe(0)
})

it('does not send the sync state to the server', async () => {
    const phone = await createSignedInPhone()
    await addMatch(phone)

    await phone.sync()

    expect(phone.apiClient.pushedRecordSets[0].matches[0]).not.toHaveProperty('synced')
})

it('stores one match when the response to its upload is lost', async () => {
    const phone = await createSignedInPhone()
    await addMatch(phone, { notes: 'only one' })
    phone.apiClient.failNextRequest('pushRecords', 'timeoutAfterCommit')

    await phone.sync()
    await phone.sync()

    expect(listMatchNotes(await createSecondPhone(phone))).toEqual(['only one'])
})

it('removes a match that another phone deleted', async () => {
    const phoneA = await createSignedInPhone()
    const match = await addMatch(phoneA)
    await phoneA.sync()
    const phoneB = await createSecondPhone(phoneA)

    await removeMatch(phoneA, match)
    await phoneA.sync()
    await phoneB.sync()

    expect([listMatchNotes(phoneA), listMatchNotes(phoneB)]).toEqual([[], []])
})

describe('a record that is edited while its upload is in flight', () => {
    async function editDuringUpload() {
        const phone = await createSignedInPhone()
        goOffline(phone)
        const match = await addMatch(phone, { notes: 'first' })
        const resumePush = phone.apiClient.pauseRoute('pushRecords')
        const syncRun = phone.sync()
        await editMatch(phone, match, { notes: 'second' })
        resumePush()
        await syncRun
        return phone
    }

    it('stays pending', async () => {
        const phone = await editDuringUpload()

        expect(phone.select(selectMatches)).toMatchObject([{ notes: 'second', synced: false }])
    })

    it('reaches the server with the next sync', async () => {
        const phone = await editDuringUpload()

        await phone.sync()

        expect(listMatchNotes(await createSecondPhone(phone))).toEqual(['second'])
    })
})

it('delivers a week-old offline edit to a phone that has pulled since', async () => {
    const phoneA = await createSignedInPhone()
    goOffline(phoneA)
    await addMatch(phoneA, { notes: 'a week ago' })
    jest.setSystemTime(Date.now() + 7 * DAY_MS)
    const phoneB = await createSecondPhone(phoneA)

    await phoneA.sync()
    await phoneB.sync()

    expect(listMatchNotes(phoneB)).toEqual(['a week ago'])
})

it('lets the edit of a phone with a slow clock win over the version that it pulled', async () => {
    const phoneA = await createSignedInPhone()
    const match = await addMatch(phoneA, { notes: 'original' })
    await phoneA.sync()
    const slowPhone = await createSecondPhone(phoneA)
    slowPhone.clockOffsetMs = -DAY_MS

    await editMatch(slowPhone, match, { notes: 'edited' })
    await slowPhone.sync()
    await phoneA.sync()

    expect(listMatchNotes(phoneA)).toEqual(['edited'])
})

it('agrees on one version when two phones stamp their edits alike', async () => {
    const phoneA = await createSignedInPhone()
    const match = await addMatch(phoneA)
    await phoneA.sync()
    const phoneB = await createSecondPhone(phoneA)
    goOffline(phoneB)
    await editMatch(phoneA, match, { notes: 'from A' })
    await editMatch(phoneB, match, { notes: 'from B' })

    await phoneA.sync()
    await phoneB.sync()

    expect(listMatchNotes(phoneB)).toEqual(['from A'])
})

it('keeps the order of one day on both phones when its first match is edited', async () => {
    const phoneA = await createSignedInPhone()
    const [firstMatch] = await addMatches(
        phoneA,
        ['1', '2', '3'].map(notes => matchFactory.build({ notes })),
    )
    jest.setSystemTime(Date.now() + 60_000)

    await editMatch(phoneA, firstMatch, { notes: '1, edited' })
    await phoneA.sync()

    const expectedNotes = ['3', '2', '1, edited']
    expect(listMatchNotes(phoneA)).toEqual(expectedNotes)
    expect(listMatchNotes(await createSecondPhone(phoneA))).toEqual(expectedNotes)
})

it("keeps a user's record unchanged and unseen when another user pushes its id", async () => {
    const phoneA = await createSignedInPhone()
    const match = await addMatch(phoneA, { notes: 'of A' })
    await phoneA.sync()
    const accountB = { ...TEST_ACCOUNT, email: 'noor@example.com' }
    const phoneB = await createSignedInPhone(phoneA.apiClient, accountB)

    await editMatch(phoneB, match, { notes: 'of B' })
    await phoneB.sync()
    await phoneA.sync()

    expect([listMatchNotes(phoneA), listMatchNotes(phoneB)]).toEqual([['of A'], ['of B']])
})

describe('a rejected record', () => {
    async function syncInvalidMatch(validCount) {
        const phone = await createSignedInPhone()
        phone.apiClient.findRejection = rejectInvalidNotes
        const [invalidMatch] = await addMatches(phone, [
            matchFactory.build({ notes: 'invalid' }),
            ...matchFactory.buildList(validCount),
        ])
        await phone.sync()
        return { phone, invalidMatch }
    }

    it('is flagged with the reason', async () => {
        const { phone } = await syncInvalidMatch(0)

        expect(phone.select(selectRejectedRecords)).toMatchObject([
            { type: 'matches', record: { rejection: { field: 'notes' } } },
        ])
    })

    it('holds back neither its batch of 500 nor the next batch', async () => {
        const { phone } = await syncInvalidMatch(599)

        expect(listMatchNotes(await createSecondPhone(phone))).toHaveLength(599)
    })

    it('is not sent again', async () => {
        const { phone } = await syncInvalidMatch(0)

        await phone.sync()

        expect(phone.apiClient.pushedRecordSets).toHaveLength(1)
    })

    it('is uploaded after an edit', async () => {
        const { phone, invalidMatch } = await syncInvalidMatch(0)

        await editMatch(phone, invalidMatch, { notes: 'corrected' })
        await phone.sync()

        expect(listMatchNotes(await createSecondPhone(phone))).toEqual(['corrected'])
    })
})

it('uploads its records again when the server is restored from a backup', async () => {
    const phone = await createSignedInPhone()
    const restoreBackup = phone.apiClient.database.createBackup()
    await addMatch(phone, { notes: 'after the backup' })
    await phone.sync()
    restoreBackup()

    await phone.sync()

    expect(listMatchNotes(await createSecondPhone(phone))).toEqual(['after the backup'])
})
