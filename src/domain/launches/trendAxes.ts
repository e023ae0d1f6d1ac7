import dayjs from 'dayjs'
import range from 'lodash/range'
import uniq from 'lodash/uniq'

import { formatDay, formatDayAndTime } from '@ripline/domain/dates'
import { formatInteger, formatLaunchCount, joinDetails } from '@ripline/domain/format'

import { DAY_MS, MINUTE_MS, type TrendPoint } from './launchTrend'

const RPM_STEPS = [100, 200, 500, 1000, 2000, 5000]
const MAX_RPM_STEP = 10_000
const MAX_SECTION_COUNT = 4
/** Gives equal speeds an axis. */
const MIN_RPM_MARGIN = 25
/** A fraction of the spread. It keeps the dots of the highest and the lowest point off the edges. */
const RELATIVE_RPM_MARGIN = 0.06

export interface RpmAxis {
    minRpm: number
    maxRpm: number
    /** One per grid line, from the bottom. */
    labels: string[]
}

/** Returns the narrowest axis with round steps that contains `rpmValues`. */
export function buildRpmAxis(rpmValues: readonly number[]): RpmAxis {
    const spreadRpm = Math.max(...rpmValues) - Math.min(...rpmValues)
    const marginRpm = Math.max(MIN_RPM_MARGIN, spreadRpm * RELATIVE_RPM_MARGIN)
    const lowestRpm = Math.max(0, Math.min(...rpmValues) - marginRpm)
    const highestRpm = Math.max(...rpmValues) + marginRpm
    const step =
        RPM_STEPS.find(
            size =>
                Math.ceil(highestRpm / size) - Math.floor(lowestRpm / size) <= MAX_SECTION_COUNT,
        ) ?? MAX_RPM_STEP
    const minRpm = Math.floor(lowestRpm / step) * step
    const maxRpm = Math.ceil(highestRpm / step) * step
    const labels = range(minRpm, maxRpm + 1, step).map(rpm =>
        rpm < 1000 ? String(rpm) : `${rpm / 1000}k`,
    )
    return { minRpm, maxRpm, labels }
}

/** Returns the labels of the start, the middle and the end of the axis, or fewer if they repeat. */
export function buildTimeLabels(startTime: number, endTime: number): string[] {
    const spanMs = endTime - startTime
    const [start, middle, end] = [dayjs(startTime), dayjs(startTime + spanMs / 2), dayjs(endTime)]
    if (spanMs >= 2 * DAY_MS) {
        return uniq([start, middle, end].map(time => time.format('D MMM')))
    }
    if (spanMs < 1000 || !start.isSame(end, 'day')) {
        return uniq([start, end].map(time => formatDayAndTime(time)))
    }
    const timeFormat = spanMs < 5 * MINUTE_MS ? 'HH:mm:ss' : 'HH:mm'
    return [`${formatDay(start)}, ${start.format(timeFormat)}`, end.format(timeFormat)]
}

/** Returns the position of each point on the time axis, from 0 to 1. One instant is centred. */
export function getTimeFractions(points: readonly TrendPoint[]): number[] {
    const startTime = points[0]?.time ?? 0
    const spanMs = (points.at(-1)?.time ?? 0) - startTime
    return points.map(({ time }) => (spanMs === 0 ? 0.5 : (time - startTime) / spanMs))
}

/** Formats when a point's launches happened, and how many there are: "Today, 18:20 · 24 launches". */
export function describeTrendPoint({ firstTime, lastTime, launchCount }: TrendPoint): string {
    const period = dayjs(firstTime).isSame(lastTime, 'day')
        ? formatDayAndTime(firstTime)
        : `${formatDay(firstTime)} – ${formatDay(lastTime)}`
    return joinDetails([period, launchCount > 1 && `mean of ${formatLaunchCount(launchCount)}`])
}

/** Returns the text that stands in for the chart. */
export function describeTrend(points: readonly TrendPoint[], meanRpm: number): string {
    const ends = uniq([...points.slice(0, 1), ...points.slice(-1)]).map(
        point => `${formatInteger(point.rpm)} RPM (${formatDayAndTime(point.firstTime)})`,
    )
    return `Spin speed chart: ${ends.join(' to ')}. Mean ${formatInteger(meanRpm)} RPM.`
}
