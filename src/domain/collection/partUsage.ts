import sumBy from 'lodash/sumBy'

import type { ComboSummary } from '@ripline/domain/combos/comboSummary'
import type { ResultCounts } from '@ripline/domain/matches/resultCounts'

/** The combos that use a part, and their history added up. */
export interface PartUsage {
    combos: ComboSummary[]
    resultCounts: ResultCounts
    launchCount: number
}

/** A catalogue part can have several `ownedPartIds`, when two offline phones each added it. */
export function summarizePartUsage(
    comboSummaries: readonly ComboSummary[],
    ownedPartIds: readonly string[],
): PartUsage {
    const combos = comboSummaries.filter(({ combo }) =>
        combo.partIds.some(partId => ownedPartIds.includes(partId)),
    )
    return {
        combos,
        resultCounts: {
            winCount: sumBy(combos, ({ resultCounts }) => resultCounts.winCount),
            lossCount: sumBy(combos, ({ resultCounts }) => resultCounts.lossCount),
            drawCount: sumBy(combos, ({ resultCounts }) => resultCounts.drawCount),
        },
        launchCount: sumBy(combos, ({ launchTotals }) => launchTotals.count),
    }
}
