import type { LaunchTotals } from '@ripline/domain/launches/launchStatistics'
import type { ResultCounts } from '@ripline/domain/matches/resultCounts'

import type { AssembledCombo } from './assembledCombo'

/** A combo with its history. Matches count by `myComboId`. */
export interface ComboSummary extends AssembledCombo {
    matchCount: number
    /** True when it fought a battle in a match of several combos, which `matchCount` leaves out. */
    isInMultiComboMatch: boolean
    resultCounts: ResultCounts
    launchTotals: LaunchTotals
}

/** The measure behind "most used": matches plus launches. */
export function getUseCount({ matchCount, launchTotals }: ComboSummary): number {
    return matchCount + launchTotals.count
}
