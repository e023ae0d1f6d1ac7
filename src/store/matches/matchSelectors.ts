import { createSelector } from '@reduxjs/toolkit'
import groupBy from 'lodash/groupBy'

import { listEvents } from '@ripline/domain/matches/matchGroups'
import { compareMatchesNewestFirst } from '@ripline/domain/records/recordOrder'
import { createSortedRecordsSelector } from '@ripline/store/userData/userDataSelectors'
import type { Local, Match } from '@ripline/types/records'

/** Newest first. Every list of matches derived from it keeps this order. */
export const selectMatches = createSortedRecordsSelector('matches', compareMatchesNewestFirst)

export const selectMatchesByComboId = createSelector(
    selectMatches,
    (matches): Partial<Record<string, Local<Match>[]>> =>
        groupBy(matches, match => match.myComboId),
)

export const selectMatchesByOpponentId = createSelector(
    selectMatches,
    (matches): Partial<Record<string, Local<Match>[]>> =>
        groupBy(matches, match => match.opponentId),
)

/** The last played first. */
export const selectEvents = createSelector(selectMatches, matches => listEvents(matches))
