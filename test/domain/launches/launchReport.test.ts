import { buildLaunchReport } from '@ripline/domain/launches/launchReport'
import { sumLaunches } from '@ripline/domain/launches/launchStatistics'

import { buildSessionRecords } from '../../factories/launchSessions'

function buildSummary(localStartTime: string, rpmValues: number[]) {
    const startedAt = new Date(localStartTime).toISOString()
    const { sessions, launches } = buildSessionRecords(rpmValues, { startedAt })
    return {
        session: { ...sessions[0]!, synced: true },
        launches: launches.map(launch => ({ ...launch, synced: true })),
        totals: sumLaunches(launches),
    }
}

const buildWeekReport = (...summaries: ReturnType<typeof buildSummary>[]) =>
    buildLaunchReport(summaries, 7, '2027-01-10')

it('splits a session at the local midnight that starts the period', () => {
    const report = buildWeekReport(buildSummary('2027-01-03T23:59:30', [5000, 8000, 9000]))

    expect(report.statistics).toMatchObject({ count: 2, meanRpm: 8500 })
})

it('compares the mean with that of the previous period only', () => {
    const report = buildWeekReport(
        buildSummary('2027-01-09T18:00', [8320]),
        buildSummary('2026-12-28T18:00', [8000]),
        buildSummary('2026-12-27T18:00', [2000]),
    )

    expect(report.meanChangePercent).toBe(4)
})

it('has no change without launches in the previous period', () => {
    expect(buildWeekReport(buildSummary('2027-01-09T18:00', [8320])).meanChangePercent).toBeNull()
})

it('keeps a personal best from before the period', () => {
    expect(buildWeekReport(buildSummary('2026-03-01T18:00', [11000]))).toMatchObject({
        personalBestRpm: 11000,
        statistics: { count: 0 },
        trendPoints: [],
    })
})
