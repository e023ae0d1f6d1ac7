import { useCallback, useMemo } from 'react'

import type { MatchDraft } from '@ripline/domain/matches/matchDraft'
import {
    listPlayedComboTexts,
    suggestOpponentCombos,
} from '@ripline/domain/matches/matchSuggestions'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCatalogueSearchIndex } from '@ripline/store/catalogue/catalogueSelectors'
import { selectRecentOpposingComboKeys } from '@ripline/store/matches/matchEditorSelectors'
import { selectMatchesByOpponentId } from '@ripline/store/matches/matchSelectors'

/** Returns a function that suggests opposing combos for typed text, the last played first. */
export function useOpponentComboSuggestions(
    opponentId: MatchDraft['opponentId'],
    battles?: MatchDraft['battles'],
) {
    const catalogueIndex = useAppSelector(selectCatalogueSearchIndex)
    const recentComboKeys = useAppSelector(selectRecentOpposingComboKeys)
    const matches = useAppSelector(state =>
        opponentId === null ? undefined : selectMatchesByOpponentId(state)[opponentId],
    )
    const playedTexts = useMemo(
        () =>
            listPlayedComboTexts([
                { opponentComboText: '', battles: battles ?? [] },
                ...(matches ?? []),
            ]),
        [battles, matches],
    )
    return useCallback(
        (query: string) =>
            suggestOpponentCombos({ playedTexts, recentComboKeys, catalogueIndex }, query),
        [playedTexts, recentComboKeys, catalogueIndex],
    )
}
