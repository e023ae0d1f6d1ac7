import sumBy from 'lodash/sumBy'

import { memoizeByReference } from '@ripline/domain/memoizeByReference'
import type { LocalRecord, RecordType, TypedRecord } from '@ripline/types/records'

import { createTableFilter, EMPTY_TABLE, type RecordTable } from './recordTable'

export type RecordTables = { readonly [Type in RecordType]: RecordTable<LocalRecord<Type>> }

export const EMPTY_TABLES: RecordTables = {
    profile: EMPTY_TABLE,
    ownedParts: EMPTY_TABLE,
    combos: EMPTY_TABLE,
    sessions: EMPTY_TABLE,
    launches: EMPTY_TABLE,
    opponents: EMPTY_TABLE,
    matches: EMPTY_TABLE,
}

export const RECORD_TYPES = Object.keys(EMPTY_TABLES) as RecordType[]

/** Returns the table of `type` for code that treats every type alike. */
export function getTable(tables: RecordTables, type: RecordType): RecordTable<LocalRecord> {
    return tables[type]
}

/** Pairs a record with its type. The caller guarantees that the two correspond. */
export function createTypedRecord(type: RecordType, record: LocalRecord): TypedRecord {
    return { type, record } as TypedRecord
}

/** Lists the records of a table that are not deleted, in no particular order. */
export const listLiveRecords = createTableFilter(record => record.deletedAt === null)

const listUnsyncedInTable = createTableFilter(record => !record.synced)

const countRejected = memoizeByReference(
    (records: readonly LocalRecord[]) => records.filter(record => record.rejection).length,
)

/** Counts the pending and the rejected records. */
export function countUnsyncedRecords(tables: RecordTables): number {
    return sumBy(RECORD_TYPES, type => listUnsyncedInTable(getTable(tables, type)).length)
}

export function countRejectedRecords(tables: RecordTables): number {
    return sumBy(RECORD_TYPES, type => countRejected(listUnsyncedInTable(getTable(tables, type))))
}

/** Lists the pending and the rejected records of every type, tombstones included. */
export function listUnsyncedRecords(tables: RecordTables): TypedRecord[] {
    return RECORD_TYPES.flatMap(type =>
        listUnsyncedInTable(getTable(tables, type)).map(record => createTypedRecord(type, record)),
    )
}

export function listAllRecords(tables: RecordTables): TypedRecord[] {
    return RECORD_TYPES.flatMap(type =>
        getTable(tables, type)
            .flatMap(shard => Object.values(shard).flat())
            .map(record => createTypedRecord(type, record)),
    )
}
