import sumBy from 'lodash/sumBy'
import times from 'lodash/times'

import { buildTrendPoints, DAY_MS, MINUTE_MS } from '@ripline/domain/launches/launchTrend'
import { buildRpmAxis, buildTimeLabels, getTimeFractions } from '@ripline/domain/launches/trendAxes'

const EVENING_TIME = new Date(2025, 0, 9, 18).getTime()

function buildLaunches(count: number, spanMs: number, rpm = 9000, startTime = EVENING_TIME) {
    return times(count, index => ({ rpm, time: startTime + (spanMs * index) / count }))
}

describe('points', () => {
    it.each([0, 1, 5, 48])('plots %d launches of one evening singly', count => {
        expect(buildTrendPoints([buildLaunches(count, 30 * MINUTE_MS)])).toHaveLength(count)
    })

    it.each([
        [1300, 180 * MINUTE_MS],
        [1300, 90 * DAY_MS],
        [50_000, 180 * MINUTE_MS],
        [50_000, 90 * DAY_MS],
    ])('aggregates %d launches over %d ms into 15 to 48 points', (count, spanMs) => {
        const points = buildTrendPoints([buildLaunches(count, spanMs)])

        expect(points.length).toBeGreaterThanOrEqual(15)
        expect(points.length).toBeLessThanOrEqual(48)
        expect(sumBy(points, point => point.launchCount)).toBe(count)
    })

    it('plots the mean of each day, oldest first', () => {
        const points = buildTrendPoints([
            buildLaunches(10, MINUTE_MS, 9500, EVENING_TIME + 5 * DAY_MS),
            buildLaunches(30, MINUTE_MS, 8000),
            buildLaunches(10, MINUTE_MS, 9000, EVENING_TIME - 120 * MINUTE_MS),
        ])

        expect(points).toMatchObject([
            { rpm: 8250, launchCount: 40 },
            { rpm: 9500, launchCount: 10 },
        ])
    })
})

describe('time axis', () => {
    it('positions points by time, not by index', () => {
        const launches = [0, 1, 10].map(day => ({ rpm: 9000, time: EVENING_TIME + day * DAY_MS }))

        expect(getTimeFractions(buildTrendPoints([launches]))).toEqual([0, 0.1, 1])
    })

    it('centres a single launch', () => {
        expect(getTimeFractions(buildTrendPoints([buildLaunches(1, 0)]))).toEqual([0.5])
    })

    it.each([
        [0, ['9 Jan 2025, 18:00']],
        [MINUTE_MS, ['9 Jan 2025, 18:00:00', '18:01:00']],
        [90 * MINUTE_MS, ['9 Jan 2025, 18:00', '19:30']],
        [DAY_MS, ['9 Jan 2025, 18:00', '10 Jan 2025, 18:00']],
        [20 * DAY_MS, ['9 Jan', '19 Jan', '29 Jan']],
    ])('labels a span of %d ms', (spanMs, expectedLabels) => {
        expect(buildTimeLabels(EVENING_TIME, EVENING_TIME + spanMs)).toEqual(expectedLabels)
    })
})

it.each([
    [[9000], ['8.9k', '9k', '9.1k']],
    [
        [8100, 9600],
        ['8k', '8.5k', '9k', '9.5k', '10k'],
    ],
    [
        [1, 30000],
        ['0', '10k', '20k', '30k', '40k'],
    ],
])('gives the speeds %j an axis with round steps', (rpmValues, expectedLabels) => {
    expect(buildRpmAxis(rpmValues).labels).toEqual(expectedLabels)
})

it('keeps the lowest point of a wide spread off the bottom of the axis', () => {
    expect(buildRpmAxis([8030, 11_500]).minRpm).toBe(6000)
})
