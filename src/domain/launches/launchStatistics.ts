export const MIN_LAUNCH_COUNT_FOR_CONSISTENCY = 5

/** Sums from which every statistic follows. Totals of sessions add up without their launches. */
export interface LaunchTotals {
    count: number
    rpmSum: number
    squaredRpmSum: number
    bestRpm: number
}

/** Each figure is null without launches. */
export interface LaunchStatistics {
    count: number
    meanRpm: number | null
    /** The population standard deviation. */
    standardDeviation: number | null
    /** An integer from 0 to 100, or null below 5 launches. */
    consistency: number | null
    bestRpm: number | null
}

export function sumLaunches(launches: readonly { rpm: number }[]): LaunchTotals {
    let rpmSum = 0
    let squaredRpmSum = 0
    let bestRpm = 0
    launches.forEach(({ rpm }) => {
        rpmSum += rpm
        squaredRpmSum += rpm * rpm
        bestRpm = rpm > bestRpm ? rpm : bestRpm
    })
    return { count: launches.length, rpmSum, squaredRpmSum, bestRpm }
}

export function addLaunchTotals(totalsList: readonly LaunchTotals[]): LaunchTotals {
    const sum = sumLaunches([])
    for (const totals of totalsList) {
        sum.count += totals.count
        sum.rpmSum += totals.rpmSum
        sum.squaredRpmSum += totals.squaredRpmSum
        sum.bestRpm = Math.max(sum.bestRpm, totals.bestRpm)
    }
    return sum
}

export function calculateLaunchStatistics(totals: LaunchTotals): LaunchStatistics {
    const { count, rpmSum, squaredRpmSum, bestRpm } = totals
    if (count === 0) {
        return { count, meanRpm: null, standardDeviation: null, consistency: null, bestRpm: null }
    }
    const meanRpm = rpmSum / count
    // Rounding can push a variance of zero slightly below it.
    const standardDeviation = Math.sqrt(Math.max(0, squaredRpmSum / count - meanRpm * meanRpm))
    const consistency =
        count < MIN_LAUNCH_COUNT_FOR_CONSISTENCY
            ? null
            : Math.round(Math.max(0, 100 - (100 * standardDeviation) / meanRpm))
    return { count, meanRpm, standardDeviation, consistency, bestRpm }
}
