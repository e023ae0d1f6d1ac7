import { createSelector } from '@reduxjs/toolkit'

import { listUnsyncedRecords } from '@ripline/domain/records/recordTables'
import type { RootState } from '@ripline/store/types'
import { selectTables, selectUserValues } from '@ripline/store/userData/userDataSelectors'

export const selectIsOnline = (state: RootState) => state.sync.isOnline

export const selectSyncActivity = (state: RootState) => state.sync.activity

export const selectLastSyncedAt = (state: RootState) => selectUserValues(state).lastSyncedAt

const selectUnsyncedRecords = createSelector(selectTables, listUnsyncedRecords)

export const selectRejectedRecords = createSelector(selectUnsyncedRecords, unsyncedRecords =>
    unsyncedRecords.filter(({ record }) => record.rejection),
)

export const selectPendingCount = (state: RootState) =>
    selectUnsyncedRecords(state).length - selectRejectedRecords(state).length

/** True while this phone's first pull runs. A list without rows then shows a skeleton. */
export const selectIsFirstSyncRunning = (state: RootState) =>
    selectLastSyncedAt(state) === null && selectSyncActivity(state) === 'running'
