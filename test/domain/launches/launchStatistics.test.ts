import {
    addLaunchTotals,
    calculateLaunchStatistics,
    sumLaunches,
} from '@ripline/domain/launches/launchStatistics'

const sumSpeeds = (rpmValues: number[]) => sumLaunches(rpmValues.map(rpm => ({ rpm })))

const calculateStatistics = (rpmValues: number[]) => calculateLaunchStatistics(sumSpeeds(rpmValues))

it('has no figures without launches', () => {
    expect(calculateStatistics([])).toEqual({
        count: 0,
        meanRpm: null,
        standardDeviation: null,
        consistency: null,
        bestRpm: null,
    })
})

it('calculates the mean, the consistency and the best', () => {
    expect(calculateStatistics([2000, 2100, 2050, 2200, 1950])).toMatchObject({
        meanRpm: 2060,
        consistency: 96,
        bestRpm: 2200,
    })
})

it('uses the population standard deviation', () => {
    expect(calculateStatistics([2, 4, 4, 4, 5, 5, 7, 9]).standardDeviation).toBe(2)
})

it('has no consistency below five launches', () => {
    expect(calculateStatistics([9000, 9000, 9000, 9000]).consistency).toBeNull()
})

it('limits the consistency to 0 when the deviation exceeds the mean', () => {
    expect(calculateStatistics([1, 1, 1, 1, 30000]).consistency).toBe(0)
})

it('finds no deviation among 50,000 equal speeds', () => {
    expect(calculateStatistics(Array(50_000).fill(29_999))).toMatchObject({
        standardDeviation: 0,
        consistency: 100,
    })
})

it('adds the totals of sessions', () => {
    expect(addLaunchTotals([sumSpeeds([10, 30]), sumSpeeds([20])])).toEqual({
        count: 3,
        rpmSum: 60,
        squaredRpmSum: 1400,
        bestRpm: 30,
    })
})
