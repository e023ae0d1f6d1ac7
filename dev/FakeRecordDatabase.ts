import { cloneDeep } from 'lodash'
import { v4 as createUuid } from 'uuid'

import type { PullPage, RecordSet } from '@ripline/types/api'
import type { RecordByType, RecordType } from '@ripline/types/records'

export const LIST_RECORD_TYPES = [
    'ownedParts',
    'combos',
    'sessions',
    'launches',
    'opponents',
    'matches',
] as const

export interface RecordEntry {
    type: RecordType
    record: RecordByType[RecordType]
}

interface Row extends RecordEntry {
    userId: string
    revision: number
}

export function listRecordEntries(recordSet: RecordSet): RecordEntry[] {
    const entries = LIST_RECORD_TYPES.flatMap(type =>
        (recordSet[type] ?? []).map<RecordEntry>(record => ({ type, record })),
    )
    return recordSet.profile
        ? [{ type: 'profile', record: recordSet.profile }, ...entries]
        : entries
}

export function createRecordSet(entries: RecordEntry[]): RecordSet {
    const selectRecords = (type: RecordType) =>
        entries.filter(entry => entry.type === type).map(entry => cloneDeep(entry.record))
    const [profile] = selectRecords('profile')
    const lists = Object.fromEntries(LIST_RECORD_TYPES.map(type => [type, selectRecords(type)]))
    return (profile ? { profile, ...lists } : lists) as RecordSet
}

/** The server's synced tables, in memory: last write wins, and every change takes a revision. */
export class FakeRecordDatabase {
    epoch = createUuid()
    pageSize = 2_000

    /** Insertion order is revision order. */
    private rows = new Map<string, Row>()
    private revision = 0

    /** Returns whether the record replaced the stored version or was new. */
    saveRecord(userId: string, { type, record }: RecordEntry): boolean {
        const key = `${userId}/${type}/${record.id}`
        const stored = this.rows.get(key)?.record
        if (stored && stored.updatedAt >= record.updatedAt) {
            return false
        }
        const writableRecord =
            stored && 'displayName' in record
                ? { ...stored, displayName: record.displayName, updatedAt: record.updatedAt }
                : cloneDeep(record)
        this.revision += 1
        this.rows.delete(key)
        this.rows.set(key, { userId, type, record: writableRecord, revision: this.revision })
        return true
    }

    /** Returns every record of a user, tombstones included. */
    getRecords(userId: string): RecordSet {
        return createRecordSet(this.listRows(userId))
    }

    /** A cursor of another epoch restarts from the first revision. */
    getPage(userId: string, cursor: string | null): PullPage {
        const [cursorEpoch, cursorRevision] = cursor?.split(':') ?? []
        const sinceRevision = cursorEpoch === this.epoch ? Number(cursorRevision) : 0
        const changedRows = this.listRows(userId).filter(row => row.revision > sinceRevision)
        const pageRows = changedRows.slice(0, this.pageSize)
        return {
            ...createRecordSet(pageRows),
            cursor: `${this.epoch}:${pageRows[pageRows.length - 1]?.revision ?? sinceRevision}`,
            hasMore: changedRows.length > pageRows.length,
            epoch: this.epoch,
        }
    }

    deleteUser(userId: string): void {
        this.rows = new Map([...this.rows].filter(([, row]) => row.userId !== userId))
    }

    /** Returns a function that restores the current rows under a new epoch. */
    createBackup(): () => void {
        const { revision } = this
        const rows = new Map(this.rows)
        return () => {
            this.rows = new Map(rows)
            this.revision = revision
            this.epoch = createUuid()
        }
    }

    private listRows(userId: string): Row[] {
        return [...this.rows.values()].filter(row => row.userId === userId)
    }
}
