import { buildRecordSet, splitIntoBatches } from '@ripline/services/sync/recordSets'

import { matchFactory } from '../../factories/records'

const markPending = matches =>
    matches.map(match => ({ type: 'matches', record: { ...match, synced: false } }))

it('puts at most 500 records in a batch', () => {
    const batches = splitIntoBatches(markPending(matchFactory.buildList(1_001)))

    expect(batches.map(batch => batch.length)).toEqual([500, 500, 1])
})

it('sends the oldest edit first', () => {
    const [olderMatch, newerMatch] = matchFactory.buildList(2)

    const [batch] = splitIntoBatches(markPending([newerMatch, olderMatch]))

    expect(batch.map(({ record }) => record.id)).toEqual([olderMatch.id, newerMatch.id])
})

it('keeps batches of long Japanese notes under 2 MB', () => {
    const matches = matchFactory.buildList(500, { notes: 'あ'.repeat(2_000) })

    const batchSizes = splitIntoBatches(markPending(matches)).map(batch =>
        Buffer.byteLength(JSON.stringify(buildRecordSet(batch))),
    )

    expect(Math.max(...batchSizes)).toBeLessThan(2_000_000)
})
