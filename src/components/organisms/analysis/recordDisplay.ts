import type { PrimaryRecord } from '@ripline/domain/analysis/matchups'
import { formatResultCounts, type ResultCounts } from '@ripline/domain/matches/resultCounts'
import type { ColorName } from '@ripline/theme'

export function getRecordColor({ winCount, lossCount }: ResultCounts): ColorName {
    if (winCount === lossCount) {
        return 'text'
    }
    return winCount > lossCount ? 'win' : 'loss'
}

/** Formats "5–1", or "5–1 in battles", so that battles are never read as matches. */
export function formatPrimaryRecord({ counts, unit }: PrimaryRecord): string {
    return formatResultCounts(counts) + (unit === 'battles' ? ' in battles' : '')
}
