import { createSelector } from '@reduxjs/toolkit'
import sortBy from 'lodash/sortBy'

import type { MatchDraft } from '@ripline/domain/matches/matchDraft'
import { getOpponentLabel } from '@ripline/domain/matches/matchLabels'
import { listPlayedComboTexts, sortByFirstUse } from '@ripline/domain/matches/matchSuggestions'
import { sortOpponents } from '@ripline/domain/opponents/opponentList'
import { getSearchKey } from '@ripline/domain/text'
import { selectCombos } from '@ripline/store/combos/comboSelectors'
import {
    selectOpponentsById,
    selectOpponentSummaries,
} from '@ripline/store/opponents/opponentSelectors'
import type { RootState } from '@ripline/store/types'
import { selectUserValues } from '@ripline/store/userData/userDataSelectors'

import { selectMatches } from './matchSelectors'

const RECENT_MATCH_COUNT = 50

export const selectUnfinishedMatch = (state: RootState) => selectUserValues(state).unfinishedMatch

/** Empty while `draft` has no opponent. */
export function selectDraftOpponentName(state: RootState, draft: MatchDraft): string {
    return draft.opponentId === null
        ? draft.newOpponentName
        : getOpponentLabel(selectOpponentsById(state), draft.opponentId)
}

/** The last played first, then those never played, the newest first. */
export const selectRecentOpponents = createSelector(selectOpponentSummaries, summaries =>
    sortOpponents(summaries, 'lastPlayed'),
)

/** The last played first, then those never played: favourites, then the newest. */
export const selectRecentCombos = createSelector([selectCombos, selectMatches], (combos, matches) =>
    sortByFirstUse(
        sortBy([...combos].reverse(), combo => !combo.isFavorite),
        matches.flatMap(match => [match, ...match.battles].map(({ myComboId }) => myComboId)),
    ),
)

/** The search keys of the opposing combos in the latest matches. */
export const selectRecentOpposingComboKeys = createSelector(selectMatches, matches =>
    listPlayedComboTexts(matches.slice(0, RECENT_MATCH_COUNT)).map(getSearchKey),
)
