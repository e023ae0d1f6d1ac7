import { createSelector } from '@reduxjs/toolkit'

import { buildLaunchReport } from '@ripline/domain/launches/launchReport'
import { addLaunchTotals, sumLaunches } from '@ripline/domain/launches/launchStatistics'
import type { SessionSummary } from '@ripline/domain/launches/sessionSummary'
import { listTechniqueLabels } from '@ripline/domain/launches/techniques'
import { memoizeByReference } from '@ripline/domain/memoizeByReference'
import {
    compareLaunchesOldestFirst,
    compareSessionsNewestFirst,
} from '@ripline/domain/records/recordOrder'
import { getGroup, type RecordGroup } from '@ripline/domain/records/recordTable'
import type { RootState } from '@ripline/store/types'
import {
    createSortedRecordsSelector,
    selectRecordById,
    selectTables,
} from '@ripline/store/userData/userDataSelectors'
import type { Launch, Local } from '@ripline/types/records'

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

/** The most recently used first. */
export const selectTechniqueLabels = createSelector(selectSessions, sessions =>
    listTechniqueLabels(sessions),
)

/** Returns the combo of the newest session, unless it has none or that combo is deleted. */
export const selectLastUsedComboId = (state: RootState) =>
    selectRecordById(state, 'combos', selectSessions(state)[0]?.comboId)?.id ?? null

/** Newest first. A `comboId` of null selects the sessions of all combos. */
export const selectSessionSummariesOfCombo = createSelector(
    [selectSessionSummaries, (_: RootState, comboId: string | null) => comboId],
    (summaries, comboId) =>
        summaries.filter(({ session }) => comboId === null || session.comboId === comboId),
)

export const selectLaunchReport = createSelector(
    [
        selectSessionSummariesOfCombo,
        (_state: RootState, _comboId: string | null, dayCount: number) => dayCount,
        (_state: RootState, _comboId: string | null, _dayCount: number, today: string) => today,
    ],
    buildLaunchReport,
)
