import { createSelector } from '@reduxjs/toolkit'

import {
    countRejectedRecords,
    countUnsyncedRecords,
    listUnsyncedRecords,
} from '@ripline/domain/records/recordTables'
import type { SyncActivity } from '@ripline/services/sync/SyncScheduler'
import type { RootState } from '@ripline/store/types'
import { selectTables, selectUserValues } from '@ripline/store/userData/userDataSelectors'

export const selectIsOnline = (state: RootState) => state.sync.isOnline

export const selectSyncActivity = (state: RootState) => state.sync.activity

export const selectLastSyncedAt = (state: RootState) => selectUserValues(state).lastSyncedAt

export const selectRejectedRecords = createSelector(selectTables, tables =>
    listUnsyncedRecords(tables).filter(({ record }) => record.rejection),
)

export const selectRejectedCount = (state: RootState) => countRejectedRecords(selectTables(state))

export const selectPendingCount = (state: RootState) =>
    countUnsyncedRecords(selectTables(state)) - selectRejectedCount(state)

/** Counts what only this phone holds: pending and rejected records, and an unfinished match. */
export const selectUnsyncedChangeCount = (state: RootState) =>
    countUnsyncedRecords(selectTables(state)) + (selectUserValues(state).unfinishedMatch ? 1 : 0)

/** True while this phone's first pull runs. A list without rows then shows a skeleton. */
export const selectIsFirstSyncRunning = (state: RootState) =>
    selectLastSyncedAt(state) === null && selectSyncActivity(state) === 'running'

/** True when this phone has never finished a pull and cannot do so now. */
export const selectIsFirstSyncBlocked = (state: RootState) => {
    const activity = selectSyncActivity(state)
    const isBlocked = activity === 'idle' ? !selectIsOnline(state) : activity !== 'running'
    return selectLastSyncedAt(state) === null && isBlocked
}

export type SyncStatus =
    | Exclude<SyncActivity, 'idle'>
    | 'rejected'
    | 'offline'
    | 'pending'
    | 'synced'

/** Returns the one fact about sync that matters most. Only a rejection needs the player to act. */
export function selectSyncStatus(state: RootState): SyncStatus {
    const activity = selectSyncActivity(state)
    if (selectRejectedCount(state) > 0) {
        return 'rejected'
    }
    if (!selectIsOnline(state)) {
        return 'offline'
    }
    if (activity !== 'idle') {
        return activity
    }
    return selectPendingCount(state) > 0 ? 'pending' : 'synced'
}
