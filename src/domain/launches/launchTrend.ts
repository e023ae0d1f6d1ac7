import dayjs from 'dayjs'
import sortBy from 'lodash/sortBy'

import { memoizeByReference } from '@ripline/domain/memoizeByReference'
import type { Launch } from '@ripline/types/records'

export const MINUTE_MS = 60_000
export const DAY_MS = 24 * 60 * MINUTE_MS

export const MAX_POINT_COUNT = 48
/** On an axis of several days, the launches of one session overlap, so fewer are plotted singly. */
const MAX_SINGLE_LAUNCH_COUNT_ACROSS_DAYS = 15
const BUCKET_DURATIONS_MS = [1000, 10_000, ...[1, 2, 5, 10, 30, 60].map(count => count * MINUTE_MS)]

export interface TimedLaunch {
    time: number
    rpm: number
}

/** One launch, or the mean speed and mean time of the launches of one interval. */
export interface TrendPoint extends TimedLaunch {
    launchCount: number
    firstTime: number
    lastTime: number
}

/** Oldest first. Memoized per session, so that a timestamp is parsed once. */
export const getTimedLaunches = memoizeByReference((launches: readonly Launch[]): TimedLaunch[] =>
    launches
        .map(({ rpm, recordedAt }) => ({ rpm, time: Date.parse(recordedAt) }))
        .sort((left, right) => left.time - right.time),
)

function chooseBucketDuration(spanMs: number): number {
    // The first and the last bucket can both be partial.
    const minDurationMs = spanMs / (MAX_POINT_COUNT - 1)
    return (
        BUCKET_DURATIONS_MS.find(durationMs => durationMs >= minDurationMs) ??
        Math.ceil(minDurationMs / DAY_MS) * DAY_MS
    )
}

function aggregateLaunches(
    launchGroups: readonly (readonly TimedLaunch[])[],
    originTime: number,
    bucketDurationMs: number,
): TrendPoint[] {
    // Until the end, `time` and `rpm` hold sums.
    const bucketsByIndex = new Map<number, TrendPoint>()
    for (const launches of launchGroups) {
        for (const { time, rpm } of launches) {
            const index = Math.floor((time - originTime) / bucketDurationMs)
            let bucket = bucketsByIndex.get(index)
            if (!bucket) {
                bucket = { time: 0, rpm: 0, launchCount: 0, firstTime: time, lastTime: time }
                bucketsByIndex.set(index, bucket)
            }
            bucket.time += time - originTime
            bucket.rpm += rpm
            bucket.launchCount += 1
            bucket.firstTime = Math.min(bucket.firstTime, time)
            bucket.lastTime = Math.max(bucket.lastTime, time)
        }
    }
    return Array.from(bucketsByIndex.values(), bucket => ({
        ...bucket,
        time: originTime + bucket.time / bucket.launchCount,
        rpm: bucket.rpm / bucket.launchCount,
    }))
}

/** Returns at most 48 points, oldest first. Each of `launchGroups` is sorted oldest first. */
export function buildTrendPoints(launchGroups: readonly (readonly TimedLaunch[])[]): TrendPoint[] {
    let launchCount = 0
    let firstTime = Infinity
    let lastTime = -Infinity
    for (const launches of launchGroups) {
        launchCount += launches.length
        firstTime = Math.min(firstTime, launches[0]?.time ?? Infinity)
        lastTime = Math.max(lastTime, launches.at(-1)?.time ?? -Infinity)
    }
    const spanMs = lastTime - firstTime
    const maxSingleCount = spanMs > DAY_MS ? MAX_SINGLE_LAUNCH_COUNT_ACROSS_DAYS : MAX_POINT_COUNT
    const points =
        launchCount <= maxSingleCount
            ? launchGroups.flat().map(launch => ({
                  ...launch,
                  launchCount: 1,
                  firstTime: launch.time,
                  lastTime: launch.time,
              }))
            : aggregateLaunches(
                  launchGroups,
                  dayjs(firstTime).startOf('day').valueOf(),
                  chooseBucketDuration(spanMs),
              )
    return sortBy(points, point => point.time)
}
