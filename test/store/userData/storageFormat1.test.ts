/**
 * The fixture is the storage of a phone, as the first release wrote it. Never edit it: a change of
 * the format needs a migration that keeps these tests passing, and a fixture of its own.
 */
import { createMatchDraft } from '@ripline/domain/matches/matchDraft'
import { listAllRecords } from '@ripline/domain/records/recordTables'
import { selectCatalogParts, selectProducts } from '@ripline/store/catalogue/catalogueSelectors'
import { selectComboSummaries } from '@ripline/store/combos/comboSelectors'
import { selectLaunchTotals, selectSessions } from '@ripline/store/launches/launchSelectors'
import { saveLaunch } from '@ripline/store/launches/launchThunks'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { selectThemePreference } from '@ripline/store/settings/settingsSlice'
import { selectPendingCount, selectRejectedRecords } from '@ripline/store/sync/syncSelectors'
import { selectTables, selectUserValues } from '@ripline/store/userData/userDataSelectors'

import * as factories from '../../factories/records'
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore'
import storedEntries from '../../fixtures/storageFormat1.json'
import { createPhone, goOffline } from '../../support/phones'

const USER_ID = '87b0c491-6664-4146-9e1a-1615b149514b'

/** Returns the parsed values of the user's keys in `section`, by the rest of their key. */
function parseSection(section) {
    const prefix = `user/${USER_ID}/${section}/`
    return Object.fromEntries(
        Object.entries(storedEntries)
            .filter(([key]) => key.startsWith(prefix))
            .map(([key, value]) => [key.slice(prefix.length), JSON.parse(value)]),
    )
}

const sortById = records => [...records].sort((left, right) => left.id.localeCompare(right.id))

let phone

const listOpenedRecords = () => listAllRecords(phone.select(selectTables))

beforeEach(async () => {
    jest.useFakeTimers()
    phone = createPhone()
    phone.keyValueStore = new FakeKeyValueStore(storedEntries)
    phone.tokenStore.tokens = { userId: USER_ID, accessToken: '', refreshToken: '' }
    goOffline(phone)
    await phone.restart()
})

it('opens every stored record, tombstones included', () => {
    const storedRecords = Object.values(parseSection('records')).flat()

    expect(storedRecords).toHaveLength(117)
    expect(sortById(listOpenedRecords().map(({ record }) => record))).toMatchObject(
        sortById(storedRecords),
    )
})

it.each([
    ['ownedParts', factories.ownedPartFactory],
    ['combos', factories.comboFactory],
    ['sessions', factories.sessionFactory],
    ['launches', factories.launchFactory],
    ['opponents', factories.opponentFactory],
    ['matches', factories.matchFactory],
])('gives %s every current field', (recordType, factory) => {
    const { record } = listOpenedRecords().find(({ type }) => type === recordType)

    expect(Object.keys(record)).toEqual(expect.arrayContaining(Object.keys(factory.build())))
})

it('opens every user value', () => {
    expect(phone.select(selectUserValues)).toMatchObject(parseSection('values'))
})

it('gives the unfinished match every current field', () => {
    const currentFields = Object.keys(createMatchDraft({ date: '2027-01-09' }))

    expect(Object.keys(phone.select(selectUserValues).unfinishedMatch).sort()).toEqual(
        currentFields.sort(),
    )
})

it('lists the matches with their battles', () => {
    expect(phone.select(selectMatches)).toMatchObject([
        { notes: 'Pending' },
        { battles: [{ finish: 'xtreme' }, { finish: 'spin' }, { finish: 'over' }] },
        { notes: 'Rejected' },
    ])
})

it('links the combo to its matches and launches', () => {
    expect(phone.select(selectComboSummaries)).toMatchObject([
        { matchCount: 3, launchTotals: { count: 102, bestRpm: 8103 } },
    ])
})

it('keeps the pending match, session and launch queued', () => {
    expect(phone.select(selectPendingCount)).toBe(3)
})

it('keeps the reason of the rejected match', () => {
    expect(phone.select(selectRejectedRecords)).toMatchObject([
        { record: { notes: 'Rejected', rejection: { field: 'myPoints' } } },
    ])
})

it('opens the settings', () => {
    expect(phone.select(selectThemePreference)).toBe('light')
})

it('opens the catalogue', () => {
    const partNames = phone.select(selectCatalogParts).map(part => part.name)

    expect(partNames.sort()).toEqual(['3-60', 'Dran Sword', 'Flat'])
    expect(phone.select(selectProducts)).toMatchObject([{ code: 'BX-01' }])
})

it('extends a session of two chunks without losing a launch', async () => {
    const session = phone.select(selectSessions).find(({ source }) => source === 'sensor')

    await phone.dispatch(
        saveLaunch({ ...session, sessionId: session.id, rpm: 9000, recordedAt: session.endedAt }),
    )
    await phone.restart()

    expect(phone.select(selectLaunchTotals).count).toBe(104)
})
