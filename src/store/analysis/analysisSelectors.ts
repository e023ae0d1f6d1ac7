import { createSelector } from '@reduxjs/toolkit'

import { findBestCombo } from '@ripline/domain/analysis/bestCombo'
import { createBladeRecognizer } from '@ripline/domain/analysis/bladeRecognition'
import {
    analyzeAppearances,
    listAppearances,
    listComboAppearances,
} from '@ripline/domain/analysis/matchAnalysis'
import { selectCatalogParts } from '@ripline/store/catalogue/catalogueSelectors'
import { selectAssembledCombos } from '@ripline/store/combos/comboSelectors'
import { selectMatches, selectMatchesByOpponentId } from '@ripline/store/matches/matchSelectors'
import type { RootState } from '@ripline/store/types'

const selectIdArgument = (_state: RootState, id: string) => id

const selectBladeRecognizer = createSelector(selectCatalogParts, createBladeRecognizer)

export const selectComboAnalysis = createSelector(
    [selectMatches, selectIdArgument, selectBladeRecognizer],
    (matches, comboId, recognizeBlade) =>
        analyzeAppearances(listComboAppearances(matches, comboId), recognizeBlade),
)

/** Newest first. */
export const selectOpponentMatches = createSelector(
    [selectMatchesByOpponentId, selectIdArgument],
    (matchesByOpponentId, opponentId) => matchesByOpponentId[opponentId] ?? [],
)

export const selectHeadToHeadAnalysis = createSelector(
    [selectOpponentMatches, selectBladeRecognizer],
    (matches, recognizeBlade) => analyzeAppearances(listAppearances(matches), recognizeBlade),
)

export const selectBestComboAgainst = createSelector(
    [selectAssembledCombos, selectOpponentMatches],
    (combos, matches) => findBestCombo(combos, matches),
)
