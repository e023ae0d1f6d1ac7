import { createSelector } from '@reduxjs/toolkit'

import { getGroup } from '@ripline/domain/records/recordTable'
import { getTable, listLiveRecords } from '@ripline/domain/records/recordTables'
import type { RootState } from '@ripline/store/types'
import type { LocalRecord, RecordType } from '@ripline/types/records'

export const selectTables = (state: RootState) => state.userData.tables

export const selectUserValues = (state: RootState) => state.userData.values

/** Returns the record with `id`, or undefined when it is deleted or has not arrived. */
export function selectRecordById<Type extends Exclude<RecordType, 'launches'>>(
    state: RootState,
    type: Type,
    id: string | null | undefined,
): LocalRecord<Type> | undefined {
    const record = id ? getGroup<LocalRecord<Type>>(selectTables(state)[type], id)[0] : undefined
    return record?.deletedAt === null ? record : undefined
}

/** Returns a selector of the records of `type` that are not deleted, sorted by `compare`. */
export function createSortedRecordsSelector<Type extends RecordType>(
    type: Type,
    compare: (left: LocalRecord<Type>, right: LocalRecord<Type>) => number,
): (state: RootState) => LocalRecord<Type>[] {
    return createSelector(
        (state: RootState) => listLiveRecords<LocalRecord<Type>>(selectTables(state)[type]),
        records => [...records].sort(compare),
    )
}

/** Undefined until the first pull on this phone. */
export const selectProfile = (state: RootState) => listLiveRecords(selectTables(state).profile)[0]

export const selectRecordCount = (state: RootState, type: RecordType) =>
    listLiveRecords(getTable(selectTables(state), type)).length
