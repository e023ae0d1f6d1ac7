import { createSelector } from '@reduxjs/toolkit'

import { indexById } from '@ripline/domain/indexById'
import { summarizeOpponent } from '@ripline/domain/opponents/opponentSummary'
import { compareOldestFirst } from '@ripline/domain/records/recordOrder'
import { selectMatchesByOpponentId } from '@ripline/store/matches/matchSelectors'
import { createSortedRecordsSelector } from '@ripline/store/userData/userDataSelectors'

export const selectOpponents = createSortedRecordsSelector('opponents', compareOldestFirst)

export const selectOpponentsById = createSelector(selectOpponents, opponents =>
    indexById(opponents),
)

/** Oldest first. */
export const selectOpponentSummaries = createSelector(
    [selectOpponents, selectMatchesByOpponentId],
    (opponents, matchesByOpponentId) =>
        opponents.map(opponent =>
            summarizeOpponent(opponent, matchesByOpponentId[opponent.id] ?? []),
        ),
)
