import type { StatisticProps } from '@ripline/components/molecules/Statistic'
import { getRecordColor } from '@ripline/components/organisms/analysis/recordDisplay'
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
        color: isUncertain ? 'text' : getRecordColor(resultCounts),
    }
}
