import { v4 as createUuid } from 'uuid'

import type {
    LocalRecord,
    RecordByType,
    RecordFields,
    RecordMetadata,
    RecordType,
    TypedRecord,
} from '@ripline/types/records'

import { findStoredVersion } from './recordTable'
import { createTypedRecord, type RecordTables } from './recordTables'

const formatTimestamp = (time: number) => new Date(time).toISOString()

/**
 * Collects the edits of one user action and stamps them for last-write-wins. An edit applies to the
 * latest version of its record, so a caller may pass a version that a sync has since replaced.
 */
export class RecordTransaction {
    private readonly changesById = new Map<string, TypedRecord>()
    private createdCount = 0

    constructor(private readonly tables: RecordTables, readonly currentTime: number) {}

    get changes(): TypedRecord[] {
        return [...this.changesById.values()]
    }

    /** Creates a record. A repeated call with the same `id` updates it instead of adding another. */
    create<Type extends RecordType>(
        type: Type,
        fields: RecordFields<Type>,
        id: string = createUuid(),
    ): LocalRecord<Type> {
        // Distinct creation times keep the order of the records of one transaction.
        const createdAt = formatTimestamp(this.currentTime + this.createdCount++)
        const metadata: RecordMetadata = { id, createdAt, updatedAt: createdAt, deletedAt: null }
        const record = { ...fields, ...metadata } as RecordByType[Type]
        const latest = this.findLatestVersion(type, record)
        return latest
            ? this.update(type, { ...record, createdAt: latest.createdAt }, fields)
            : this.stage(type, record)
    }

    /** Edits a record. An edit of a deleted record restores it, which also serves Undo. */
    update<Type extends RecordType>(
        type: Type,
        record: RecordByType[Type],
        changes: Partial<RecordFields<Type>> = {},
    ): LocalRecord<Type> {
        const latest = this.findLatestVersion(type, record) ?? record
        return this.stage(type, {
            ...(latest.deletedAt === null ? latest : record),
            ...changes,
            updatedAt: this.getEditTimestamp(latest),
            deletedAt: null,
        })
    }

    remove<Type extends RecordType>(type: Type, record: RecordByType[Type]): void {
        const latest = this.findLatestVersion(type, record) ?? record
        const updatedAt = this.getEditTimestamp(latest)
        this.stage(type, { ...latest, updatedAt, deletedAt: updatedAt })
    }

    /**
     * Clears a reference to a deleted record. The stamp advances by only 1 ms, so that the change
     * loses to any edit that the player made on another phone.
     */
    clearReference<Type extends RecordType>(
        type: Type,
        record: RecordByType[Type],
        changes: Partial<RecordFields<Type>>,
    ): void {
        const latest = this.findLatestVersion(type, record) ?? record
        const updatedAt = formatTimestamp(Date.parse(latest.updatedAt) + 1)
        this.stage(type, { ...latest, ...changes, updatedAt })
    }

    /** An edit beats the version that it replaces even when this phone's clock is behind. */
    private getEditTimestamp(previous: RecordMetadata): string {
        return formatTimestamp(Math.max(this.currentTime, Date.parse(previous.updatedAt) + 1))
    }

    private findLatestVersion<Type extends RecordType>(type: Type, record: RecordByType[Type]) {
        const stagedRecord = this.changesById.get(record.id)?.record as
            | LocalRecord<Type>
            | undefined
        return stagedRecord ?? findStoredVersion<LocalRecord<Type>>(this.tables[type], record)
    }

    private stage<Type extends RecordType>(type: Type, record: RecordByType[Type]) {
        const pendingRecord: LocalRecord<Type> = { ...record, synced: false }
        delete pendingRecord.rejection
        this.changesById.set(record.id, createTypedRecord(type, pendingRecord))
        return pendingRecord
    }
}
