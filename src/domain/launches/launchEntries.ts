import type { Launch, Local } from '@ripline/types/records'

/** A launch as a row of its session's list. */
export interface LaunchEntry {
    launch: Local<Launch>
    /** 1 for the oldest launch. */
    launchNumber: number
    isNewBest: boolean
    isSessionBest: boolean
    /** From 0 to 1: the slowest launch has at least 0.5 of the length of the fastest. */
    barFraction: number
}

/**
 * Lists `launches`, which are oldest first, newest first. `previousBestRpm` is the all-time best
 * before them, or 0 without one: the first launch ever is not a new best. Null marks none.
 */
export function buildLaunchEntries(
    launches: readonly Local<Launch>[],
    previousBestRpm: number | null,
): LaunchEntry[] {
    const maxRpm = launches.reduce((max, { rpm }) => Math.max(max, rpm), 0)
    const minRpm = launches.reduce((min, { rpm }) => Math.min(min, rpm), maxRpm)
    let bestRpm = previousBestRpm ?? Infinity
    return launches
        .map((launch, index) => {
            const isNewBest = bestRpm > 0 && launch.rpm > bestRpm
            bestRpm = Math.max(bestRpm, launch.rpm)
            return {
                launch,
                launchNumber: index + 1,
                isNewBest,
                isSessionBest: launch.rpm === maxRpm,
                barFraction: 1 - (0.5 * (maxRpm - launch.rpm)) / Math.max(1, maxRpm - minRpm),
            }
        })
        .reverse()
}
