import isEqual from 'lodash/isEqual'

import { findStoredVersion } from '@ripline/domain/records/recordTable'
import {
    createTypedRecord,
    getTable,
    listAllRecords,
    listUnsyncedRecords,
    type RecordTables,
} from '@ripline/domain/records/recordTables'
import type { PushResult } from '@ripline/types/api'
import type { TypedRecord } from '@ripline/types/records'

/** Marks the sent records as synced or rejected. One that was edited in flight stays pending. */
export function planPushResult(
    tables: RecordTables,
    sentRecords: readonly TypedRecord[],
    result: PushResult,
): TypedRecord[] {
    const acceptedIds = new Set(result.acceptedIds)
    const rejectionsById = new Map(result.rejected.map(({ id, ...rejection }) => [id, rejection]))
    return sentRecords.flatMap(({ type, record }) => {
        const stored = findStoredVersion(getTable(tables, type), record)
        if (stored?.updatedAt !== record.updatedAt) {
            return []
        }
        const rejection = rejectionsById.get(record.id)
        const syncState = rejection ? { rejection } : { synced: acceptedIds.has(record.id) }
        return [createTypedRecord(type, { ...stored, ...syncState })]
    })
}

/**
 * Returns the pulled records that replace their local version. On equal `updatedAt` the server's
 * version wins, because the server kept the first of the two writes.
 */
export function planPulledRecords(
    tables: RecordTables,
    pulledRecords: readonly TypedRecord[],
): TypedRecord[] {
    return pulledRecords.filter(({ type, record }) => {
        const stored = findStoredVersion(getTable(tables, type), record)
        return !stored || (stored.updatedAt <= record.updatedAt && !isEqual(stored, record))
    })
}

/** Marks every synced record as pending, for a server that may have lost it. */
export function planFullUpload(tables: RecordTables): TypedRecord[] {
    return listAllRecords(tables)
        .filter(({ record }) => record.synced)
        .map(({ type, record }) => createTypedRecord(type, { ...record, synced: false }))
}

/** Marks every rejected record as pending. It keeps its stamp, so a newer edit elsewhere still wins. */
export function planResend(tables: RecordTables): TypedRecord[] {
    return listUnsyncedRecords(tables)
        .filter(({ record }) => record.rejection)
        .map(({ type, record }) => createTypedRecord(type, { ...record, rejection: undefined }))
}
