import { createSelector } from '@reduxjs/toolkit'
import findLast from 'lodash/findLast'
import sortBy from 'lodash/sortBy'

import { getUseCount } from '@ripline/domain/combos/comboSummary'
import { countResults } from '@ripline/domain/matches/resultCounts'
import { selectComboSummaries } from '@ripline/store/combos/comboSelectors'
import { selectLaunchTotals, selectSessionSummaries } from '@ripline/store/launches/launchSelectors'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import type { RootState } from '@ripline/store/types'
import { selectProfile, selectRecordCount } from '@ripline/store/userData/userDataSelectors'

const MOST_USED_COMBO_COUNT = 3

/** The profile arrives with the first pull, so a name can be missing on a new phone. */
export const selectDisplayName = (state: RootState) => selectProfile(state)?.displayName ?? 'Player'

export const selectOverallResultCounts = createSelector(selectMatches, countResults)

/** Ranked by matches plus launches. A combo that was never used is not listed. */
export const selectMostUsedCombos = createSelector(selectComboSummaries, summaries =>
    sortBy(
        summaries.filter(summary => getUseCount(summary) > 0),
        summary => -getUseCount(summary),
    ).slice(0, MOST_USED_COMBO_COUNT),
)

/** The earliest session that reached the personal best, or undefined without launches. */
export const selectPersonalBestSessionId = createSelector(
    [selectSessionSummaries, selectLaunchTotals],
    (summaries, { bestRpm }) =>
        findLast(summaries, ({ totals }) => totals.bestRpm === bestRpm)?.session.id,
)

export const selectHasPlayed = (state: RootState) =>
    selectMatches(state).length > 0 || selectLaunchTotals(state).count > 0

export const selectHasPlayerRecords = (state: RootState) =>
    selectHasPlayed(state) || selectRecordCount(state, 'ownedParts') > 0
