import { type ReactNode, useMemo } from 'react'

import { calculateLaunchStatistics, sumLaunches } from '@ripline/domain/launches/launchStatistics'
import { buildTrendPoints, getTimedLaunches } from '@ripline/domain/launches/launchTrend'
import type { Launch } from '@ripline/types/records'

import TrendCard from './TrendCard'

interface SessionTrendCardProps {
    launches: readonly Launch[]
    badge?: ReactNode
}

export default function SessionTrendCard({ launches, badge }: SessionTrendCardProps) {
    const points = useMemo(() => buildTrendPoints([getTimedLaunches(launches)]), [launches])
    const statistics = calculateLaunchStatistics(sumLaunches(launches))
    return (
        <TrendCard
            statistics={statistics}
            points={points}
            best={{ label: 'Best', rpm: statistics.bestRpm }}
            badge={badge}
        />
    )
}
