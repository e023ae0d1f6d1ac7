import { putRecords } from '@ripline/domain/records/recordTable'
import { EMPTY_TABLES } from '@ripline/domain/records/recordTables'
import { RecordTransaction } from '@ripline/domain/records/RecordTransaction'

import { matchFactory } from '../../factories/records'

const CURRENT_TIME = Date.parse('2027-01-09T12:00:00.000Z')

function beginTransaction(storedMatches = []) {
    const tables = { ...EMPTY_TABLES, matches: putRecords(EMPTY_TABLES.matches, storedMatches) }
    return new RecordTransaction(tables, CURRENT_TIME)
}

it('stamps an edit with the current time', () => {
    const match = matchFactory.build({ updatedAt: '2027-01-01T00:00:00.000Z' })

    const editedMatch = beginTransaction([match]).update('matches', match, { notes: 'edited' })

    expect(editedMatch.updatedAt).toBe('2027-01-09T12:00:00.000Z')
})

it('stamps an edit 1 ms after a version from the future', () => {
    const match = matchFactory.build({ updatedAt: '2027-01-10T00:00:00.000Z' })

    const editedMatch = beginTransaction([match]).update('matches', match, { notes: 'edited' })

    expect(editedMatch.updatedAt).toBe('2027-01-10T00:00:00.001Z')
})

it('stamps a cleared reference 1 ms after the previous version', () => {
    const match = matchFactory.build({ updatedAt: '2027-01-01T00:00:00.000Z' })
    const transaction = beginTransaction([match])

    transaction.clearReference('matches', match, { myComboId: null })

    expect(transaction.changes[0].record.updatedAt).toBe('2027-01-01T00:00:00.001Z')
})

it('applies an edit to the stored version when the caller holds an older one', () => {
    const olderMatch = matchFactory.build({ eventName: null })
    const transaction = beginTransaction([{ ...olderMatch, eventName: 'Winter Open' }])

    const editedMatch = transaction.update('matches', olderMatch, { notes: 'edited' })

    expect(editedMatch).toMatchObject({ eventName: 'Winter Open', notes: 'edited' })
})

it('restores a deleted record when it is edited', () => {
    const match = matchFactory.build()
    const transaction = beginTransaction([{ ...match, deletedAt: match.updatedAt }])

    expect(transaction.update('matches', match).deletedAt).toBeNull()
})

it('keeps the creation time of a deleted record that is created again', () => {
    const match = matchFactory.build()
    const transaction = beginTransaction([{ ...match, deletedAt: match.updatedAt }])

    expect(transaction.create('matches', { notes: '' }, match.id).createdAt).toBe(match.createdAt)
})

it('creates one record when the same id is created twice', () => {
    const match = matchFactory.build()
    const transaction = beginTransaction()

    transaction.create('matches', match, match.id)
    transaction.create('matches', match, match.id)

    expect(transaction.changes).toHaveLength(1)
})
