import { compareStrings } from '@ripline/domain/text'
import { createTypedRecord, RECORD_TYPES } from '@ripline/domain/records/recordTables'
import type { RecordSet } from '@ripline/types/api'
import type { LocalRecord, TypedRecord } from '@ripline/types/records'
import groupBy from 'lodash/groupBy'
import mapValues from 'lodash/mapValues'

const MAX_BATCH_RECORD_COUNT = 500
/** Below the server's 2 MB, to leave room for the separators and property names of the set. */
const MAX_BATCH_BYTES = 1_900_000
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3

/** Splits `records` into batches within the limits of `PUT /sync`, oldest edit first. */
export function splitIntoBatches(records: readonly TypedRecord[]): TypedRecord[][] {
    const sortedRecords = [...records].sort((left, right) =>
        compareStrings(left.record.updatedAt, right.record.updatedAt),
    )
    const batches: TypedRecord[][] = []
    let batchBytes = 0
    for (const typedRecord of sortedRecords) {
        const recordBytes = JSON.stringify(typedRecord.record).length * MAX_UTF8_BYTES_PER_CODE_UNIT
        const batch = batches.at(-1)
        batchBytes += recordBytes
        if (batch && batch.length < MAX_BATCH_RECORD_COUNT && batchBytes <= MAX_BATCH_BYTES) {
            batch.push(typedRecord)
        } else {
            batches.push([typedRecord])
            batchBytes = recordBytes
        }
    }
    return batches
}

function removeSyncState({ synced: _synced, rejection: _rejection, ...record }: LocalRecord) {
    return record
}

export function buildRecordSet(records: readonly TypedRecord[]): RecordSet {
    const { profile, ...recordLists } = mapValues(groupBy(records, 'type'), typedRecords =>
        typedRecords.map(({ record }) => removeSyncState(record)),
    )
    return { ...recordLists, profile: profile?.[0] } as RecordSet
}

/** Lists the records of a set that came from the server, marked as synced. */
export function listSyncedRecords(recordSet: RecordSet): TypedRecord[] {
    return RECORD_TYPES.flatMap(type =>
        [recordSet[type] ?? []]
            .flat()
            .map(record => createTypedRecord(type, { ...record, synced: true })),
    )
}
