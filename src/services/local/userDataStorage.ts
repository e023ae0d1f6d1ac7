/**
 * The storage layout of one user's data:
 *
 *     user/<userId>/records/<type>/<groupKey>/<chunkIndex>   an array of records
 *     user/<userId>/values/<name>                            one of UserValues
 */
import {
    EMPTY_TABLE,
    findIndexInGroup,
    getGroup,
    getGroupKey,
    putGroups,
    type RecordGroup,
} from '@ripline/domain/records/recordTable'
import { EMPTY_TABLES, getTable, type RecordTables } from '@ripline/domain/records/recordTables'
import type { KeyValueStore } from '@ripline/types/dependencies'
import type { LocalRecord, TypedRecord } from '@ripline/types/records'
import type { UserValues } from '@ripline/types/userValues'
import mapValues from 'lodash/mapValues'

import { formatChunkIndex, listKeys, removeKeys, visitEntries } from './keyValueQueries'

/** Bounds the size of a value: Android cannot read one above about 2 MB. */
const RECORDS_PER_CHUNK = 100

export interface UserData {
    tables: RecordTables
    values: UserValues
}

export const EMPTY_USER_DATA: UserData = {
    tables: EMPTY_TABLES,
    values: {
        syncPosition: null,
        lastSyncedAt: null,
        isAccountDeletionRequested: false,
        unfinishedMatch: null,
        lastSensor: null,
    },
}

const getUserPrefix = (userId: string) => `user/${userId}/`

export async function loadUserData(store: KeyValueStore, userId: string): Promise<UserData> {
    const values = { ...EMPTY_USER_DATA.values }
    const groupsByType: Record<string, Map<string, RecordGroup<LocalRecord>>> = {}
    await visitEntries(store, getUserPrefix(userId), (keySuffix, value) => {
        const name = keySuffix.split('/', 2)[1] ?? ''
        if (keySuffix.startsWith('values/')) {
            Object.assign(values, { [name]: value })
            return
        }
        const chunk = value as [LocalRecord, ...LocalRecord[]]
        const groupKey = getGroupKey(chunk[0])
        const groups = (groupsByType[name] ??= new Map())
        groups.set(groupKey, groups.get(groupKey)?.concat(chunk) ?? chunk)
    })
    const tables = mapValues(groupsByType, groups => putGroups(EMPTY_TABLE, groups))
    return { tables: { ...EMPTY_TABLES, ...tables }, values }
}

/** Returns the entries of the chunks that hold `changes`. `tables` already contains them. */
export function serializeRecords(
    userId: string,
    tables: RecordTables,
    changes: readonly TypedRecord[],
): Record<string, string> {
    const entries: Record<string, string> = {}
    for (const { type, record } of changes) {
        const groupKey = getGroupKey(record)
        const group = getGroup(getTable(tables, type), groupKey)
        const chunkIndex = Math.floor(findIndexInGroup(group, record) / RECORDS_PER_CHUNK)
        const startIndex = chunkIndex * RECORDS_PER_CHUNK
        const keySuffix = `records/${type}/${groupKey}/${formatChunkIndex(chunkIndex)}`
        entries[getUserPrefix(userId) + keySuffix] ??= JSON.stringify(
            group.slice(startIndex, startIndex + RECORDS_PER_CHUNK),
        )
    }
    return entries
}

export function serializeValues(
    userId: string,
    values: Partial<UserValues>,
): Record<string, string> {
    return Object.fromEntries(
        Object.entries(values).map(([name, value]) => [
            `${getUserPrefix(userId)}values/${name}`,
            JSON.stringify(value),
        ]),
    )
}

/**
 * Removes the keys in descending order: the sync cursor first, and each group from its last chunk.
 * What an interruption leaves is therefore a valid store that the next pull completes.
 */
export async function clearUserData(store: KeyValueStore, userId: string): Promise<void> {
    const keys = await listKeys(store, getUserPrefix(userId))
    await removeKeys(store, keys.reverse())
}
