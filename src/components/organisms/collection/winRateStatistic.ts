import type { StatisticProps } from '@ripline/components/molecules/Statistic'
import { formatPercent } from '@ripline/domain/format'
import {
    calculateWinRate,
    hasFewMatches,
    type ResultCounts,
} from '@ripline/domain/matches/resultCounts'

export function getWinRateStatistic(resultCounts: ResultCounts): StatisticProps {
    const isUncertain = hasFewMatches(resultCounts)
    return {
        label: isUncertain ? 'Win rate · Few matches' : 'Win rate',
        value: formatPercent(calculateWinRate(resultCounts)),
        color: !isUncertain && resultCounts.winCount > resultCounts.lossCount ? 'win' : 'text',
    }
}
