import dayjs from 'dayjs'

import {
    addLaunchTotals,
    calculateLaunchStatistics,
    type LaunchStatistics,
    type LaunchTotals,
    sumLaunches,
} from './launchStatistics'
import { buildTrendPoints, getTimedLaunches, type TrendPoint } from './launchTrend'
import type { SessionSummary } from './sessionSummary'
import { compareTechniques, type TechniqueComparison } from './techniques'

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const

/** The figures of the Launch Log for one period. */
export interface LaunchReport {
    statistics: LaunchStatistics
    /** The best of all sessions, also those before the period. Null without launches. */
    personalBestRpm: number | null
    /** The change of the mean from the previous period. Null when either has no launches. */
    meanChangePercent: number | null
    trendPoints: TrendPoint[]
    techniques: TechniqueComparison[]
}

/** Returns each session's launches from `startTime` to before `endTime`. */
function clipSessions(summaries: readonly SessionSummary[], startTime: number, endTime: number) {
    return summaries.flatMap(({ session: { technique }, launches: records, totals }) => {
        const launches = getTimedLaunches(records)
        const firstTime = launches[0]?.time ?? Infinity
        const lastTime = launches.at(-1)?.time ?? -Infinity
        if (lastTime < startTime || firstTime >= endTime) {
            return []
        }
        if (firstTime >= startTime && lastTime < endTime) {
            return [{ technique, launches, totals }]
        }
        const clippedLaunches = launches.filter(({ time }) => time >= startTime && time < endTime)
        return [{ technique, launches: clippedLaunches, totals: sumLaunches(clippedLaunches) }]
    })
}

function calculateStatistics(sessions: readonly { totals: LaunchTotals }[]): LaunchStatistics {
    return calculateLaunchStatistics(addLaunchTotals(sessions.map(({ totals }) => totals)))
}

/**
 * Reports on the `dayCount` calendar days that end with `today`. The period has no upper bound,
 * because the clock of the phone that recorded a launch may be ahead.
 */
export function buildLaunchReport(
    summaries: readonly SessionSummary[],
    dayCount: number,
    today: string,
): LaunchReport {
    const start = dayjs(today).subtract(dayCount - 1, 'day')
    const previousStart = start.subtract(dayCount, 'day')
    const sessions = clipSessions(summaries, start.valueOf(), Infinity)
    const statistics = calculateStatistics(sessions)
    const previousMeanRpm = calculateStatistics(
        clipSessions(summaries, previousStart.valueOf(), start.valueOf()),
    ).meanRpm
    return {
        statistics,
        personalBestRpm: calculateStatistics(summaries).bestRpm,
        meanChangePercent:
            statistics.meanRpm === null || previousMeanRpm === null
                ? null
                : Math.round((100 * (statistics.meanRpm - previousMeanRpm)) / previousMeanRpm),
        trendPoints: buildTrendPoints(sessions.map(({ launches }) => launches)),
        techniques: compareTechniques(sessions),
    }
}
