import { createSelector } from '@reduxjs/toolkit'
import groupBy from 'lodash/groupBy'

import { assembleCombo } from '@ripline/domain/combos/assembledCombo'
import type { ComboSummary } from '@ripline/domain/combos/comboSummary'
import { indexById } from '@ripline/domain/indexById'
import { addLaunchTotals } from '@ripline/domain/launches/launchStatistics'
import { countResults } from '@ripline/domain/matches/resultCounts'
import { compareOldestFirst } from '@ripline/domain/records/recordOrder'
import { selectCollectionPartsById } from '@ripline/store/collection/collectionSelectors'
import { selectSessionSummaries } from '@ripline/store/launches/launchSelectors'
import { selectMatchesByComboId } from '@ripline/store/matches/matchSelectors'
import { createSortedRecordsSelector } from '@ripline/store/userData/userDataSelectors'

export const selectCombos = createSortedRecordsSelector('combos', compareOldestFirst)

/** Oldest first. It does not depend on matches or launches. */
export const selectAssembledCombos = createSelector(
    [selectCombos, selectCollectionPartsById],
    (combos, partsById) => combos.map(combo => assembleCombo(combo, partsById)),
)

export const selectAssembledCombosById = createSelector(selectAssembledCombos, combos =>
    indexById(combos),
)

/** Oldest first. */
export const selectComboSummaries = createSelector(
    [selectAssembledCombos, selectMatchesByComboId, selectSessionSummaries],
    (assembledCombos, matchesByComboId, sessionSummaries): ComboSummary[] => {
        const sessionsByComboId = groupBy(sessionSummaries, ({ session }) => session.comboId)
        return assembledCombos.map(assembledCombo => {
            const matches = matchesByComboId[assembledCombo.id] ?? []
            const sessions = sessionsByComboId[assembledCombo.id] ?? []
            return {
                ...assembledCombo,
                matchCount: matches.length,
                resultCounts: countResults(matches),
                launchTotals: addLaunchTotals(sessions.map(({ totals }) => totals)),
            }
        })
    },
)

export const selectComboSummariesById = createSelector(selectComboSummaries, summaries =>
    indexById(summaries),
)
