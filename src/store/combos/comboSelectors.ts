import { createSelector } from '@reduxjs/toolkit'
import groupBy from 'lodash/groupBy'

import { assembleCombo } from '@ripline/domain/combos/assembledCombo'
import type { ComboSummary } from '@ripline/domain/combos/comboSummary'
import { indexById } from '@ripline/domain/indexById'
import { addLaunchTotals } from '@ripline/domain/launches/launchStatistics'
import { listBattleComboIds } from '@ripline/domain/matches/battleCombos'
import { countResults } from '@ripline/domain/matches/resultCounts'
import { compareOldestFirst } from '@ripline/domain/records/recordOrder'
import { selectCollectionPartsById } from '@ripline/store/collection/collectionSelectors'
import { selectSessionSummaries } from '@ripline/store/launches/launchSelectors'
import { selectMatches, selectMatchesByComboId } from '@ripline/store/matches/matchSelectors'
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

/** The combos that fought a battle in a match of several combos. */
const selectMultiComboIds = createSelector(selectMatches, matches => {
    const multiComboMatches = matches.filter(match => match.myComboId === null)
    return new Set(multiComboMatches.flatMap(match => listBattleComboIds(match.battles)))
})

/** Oldest first. */
export const selectComboSummaries = createSelector(
    [selectAssembledCombos, selectMatchesByComboId, selectMultiComboIds, selectSessionSummaries],
    (assembledCombos, matchesByComboId, multiComboIds, sessionSummaries): ComboSummary[] => {
        const sessionsByComboId = groupBy(sessionSummaries, ({ session }) => session.comboId)
        return assembledCombos.map(assembledCombo => {
            const matches = matchesByComboId[assembledCombo.id] ?? []
            const sessions = sessionsByComboId[assembledCombo.id] ?? []
            return {
                ...assembledCombo,
                matchCount: matches.length,
                isInMultiComboMatch: multiComboIds.has(assembledCombo.id),
                resultCounts: countResults(matches),
                launchTotals: addLaunchTotals(sessions.map(({ totals }) => totals)),
            }
        })
    },
)

export const selectComboSummariesById = createSelector(selectComboSummaries, summaries =>
    indexById(summaries),
)
