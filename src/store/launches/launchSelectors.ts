import { createSelector } from '@reduxjs/toolkit'

import {
    addLaunchTotals,
    type LaunchTotals,
    sumLaunches,
} from '@ripline/domain/launches/launchStatistics'
import { memoizeByReference } from '@ripline/domain/memoizeByReference'
import {
    compareLaunchesOldestFirst,
    compareSessionsNewestFirst,
} from '@ripline/domain/records/recordOrder'
import { getGroup, type RecordGroup } from '@ripline/domain/records/recordTable'
import type { RootState } from '@ripline/store/types'
import {
    createSortedRecordsSelector,
    selectTables,
} from '@ripline/store/userData/userDataSelectors'
import type { Launch, LaunchSession, Local } from '@ripline/types/records'

export interface SessionSummary {
    session: Local<LaunchSession>
    /** Without deleted launches, in no particular order. */
    launches: readonly Local<Launch>[]
    totals: LaunchTotals
}

const summarizeGroup = memoizeByReference((group: RecordGroup<Local<Launch>>) => {
    const launches = group.filter(launch => launch.deletedAt === null)
    return { launches, totals: sumLaunches(launches) }
})

const sortGroup = memoizeByReference((group: RecordGroup<Local<Launch>>) =>
    [...summarizeGroup(group).launches].sort(compareLaunchesOldestFirst),
)

const selectLaunchTable = (state: RootState) => selectTables(state).launches

/** Newest first. Includes sessions without launches. */
export const selectSessions = createSortedRecordsSelector('sessions', compareSessionsNewestFirst)

/** Oldest first. */
export const selectSessionLaunches = (state: RootState, sessionId: string) =>
    sortGroup(getGroup(selectLaunchTable(state), sessionId))

/**
 * The sessions that have launches, newest first. Every launch figure derives from it, so a launch
 * whose session is deleted or has not arrived is neither shown nor counted.
 */
export const selectSessionSummaries = createSelector(
    [selectSessions, selectLaunchTable],
    (sessions, launchTable): SessionSummary[] =>
        sessions
            .map(session => {
                const { launches, totals } = summarizeGroup(getGroup(launchTable, session.id))
                return { session, launches, totals }
            })
            .filter(summary => summary.totals.count > 0),
)

export const selectLaunchTotals = createSelector(selectSessionSummaries, summaries =>
    addLaunchTotals(summaries.map(summary => summary.totals)),
)
