import { memoizeByReference } from '@ripline/domain/memoizeByReference'
import type { RecordMetadata, SyncState } from '@ripline/types/records'

const SHARD_COUNT = 256

type TableRecord = { id: string } | { id: string; sessionId: string }

/**
 * The launches of one session, or one record of any other type. A group only grows, and a record
 * keeps its index, because a delete is a tombstone.
 */
export type RecordGroup<Value> = readonly Value[]

export type Shard<Value> = Readonly<Record<string, RecordGroup<Value>>>

/**
 * An immutable table of groups, split by the group key. A write copies one shard, and a
 * function memoized per shard recomputes one, so neither slows down as the account grows.
 */
export type RecordTable<Value> = readonly Shard<Value>[]

export const EMPTY_TABLE: RecordTable<never> = Array.from({ length: SHARD_COUNT }, () => ({}))

const EMPTY_GROUP: RecordGroup<never> = []

export function getGroupKey(record: TableRecord): string {
    return 'sessionId' in record ? record.sessionId : record.id
}

/** Keys are random UUIDs, so their last byte spreads them evenly. */
function getShardIndex(groupKey: string): number {
    return parseInt(groupKey.slice(-2), 16) || 0
}

export function getGroup<Value>(table: RecordTable<Value>, groupKey: string): RecordGroup<Value> {
    return table[getShardIndex(groupKey)]?.[groupKey] ?? EMPTY_GROUP
}

const getIndexesById = memoizeByReference(
    (group: RecordGroup<TableRecord>) => new Map(group.map((record, index) => [record.id, index])),
)

/** Returns the index of `record` in its group, or -1. */
export function findIndexInGroup(group: RecordGroup<TableRecord>, record: TableRecord): number {
    return getIndexesById(group).get(record.id) ?? -1
}

/** Returns the table's version of `record`, which may be a tombstone. */
export function findStoredVersion<Value extends TableRecord>(
    table: RecordTable<Value>,
    record: TableRecord,
): Value | undefined {
    const group = getGroup(table, getGroupKey(record))
    return group[findIndexInGroup(group, record)]
}

/** Returns a table in which each of `groups` replaces the group with its key. */
export function putGroups<Value>(
    table: RecordTable<Value>,
    groups: ReadonlyMap<string, RecordGroup<Value>>,
): RecordTable<Value> {
    const copiedShards: Record<string, RecordGroup<Value>>[] = []
    groups.forEach((group, groupKey) => {
        const shardIndex = getShardIndex(groupKey)
        const shard = (copiedShards[shardIndex] ??= { ...table[shardIndex] })
        shard[groupKey] = group
    })
    return table.map((shard, shardIndex) => copiedShards[shardIndex] ?? shard)
}

/** Returns a table with `records` inserted or replaced. Their ids must be distinct. */
export function putRecords<Value extends TableRecord>(
    table: RecordTable<Value>,
    records: readonly Value[],
): RecordTable<Value> {
    const changedGroups = new Map<string, Value[]>()
    for (const record of records) {
        const groupKey = getGroupKey(record)
        const storedGroup = getGroup(table, groupKey)
        const changedGroup = changedGroups.get(groupKey) ?? [...storedGroup]
        const index = findIndexInGroup(storedGroup, record)
        changedGroup[index === -1 ? changedGroup.length : index] = record
        changedGroups.set(groupKey, changedGroup)
    }
    return putGroups(table, changedGroups)
}

/** Without a JIT, `concat` is several times faster than `flat` or a loop. */
function concatenate<Value>(lists: readonly (readonly Value[])[]): Value[] {
    return ([] as Value[]).concat(...lists)
}

/** Returns a function that lists the records which satisfy `predicate`, memoized per shard. */
export function createTableFilter(predicate: (record: RecordMetadata & SyncState) => boolean) {
    const filterShard = memoizeByReference((shard: Shard<RecordMetadata & SyncState>) =>
        concatenate(Object.values(shard)).filter(predicate),
    )
    const filterTable = memoizeByReference((table: RecordTable<RecordMetadata & SyncState>) =>
        concatenate(table.map(filterShard)),
    )
    return filterTable as <Value extends RecordMetadata & SyncState>(
        table: RecordTable<Value>,
    ) => readonly Value[]
}
