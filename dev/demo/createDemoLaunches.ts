import type { Dayjs } from 'dayjs'
import { range, times } from 'lodash'

import type { Launch, LaunchSession } from '@ripline/types/records'

import { FAKE_SENSOR_DEVICE } from '../../test/fakes/FakeSensorClient'
import { TECHNIQUES } from './demoContent'
import { createMetadata, faker, pickByUsage, sampleNormal } from './random'

const SEASON_DAY_COUNT = 90
const SEASON_GAIN_RPM = 1300
const LAUNCH_INTERVAL_SECONDS = 35

function createSession(today: Dayjs, daysAgo: number, comboId: string, isManual: boolean) {
    const progress = 1 - daysAgo / SEASON_DAY_COUNT
    const technique = pickByUsage(TECHNIQUES)
    const meanRpm = technique.meanRpm + progress * SEASON_GAIN_RPM + sampleNormal() * 120
    const deviationRpm = technique.deviationRpm * (1.2 - progress * 0.4)
    const launchCount = isManual ? 1 : faker.number.int({ min: 14, max: 30 })
    const startTime = today
        .subtract(daysAgo, 'day')
        .hour(isManual ? 12 : 18)
        .minute(faker.number.int(45))
    const getLaunchTime = (index: number) =>
        startTime.add(index * LAUNCH_INTERVAL_SECONDS, 'second')

    const session: LaunchSession = {
        ...createMetadata(startTime),
        comboId,
        isComboDeleted: false,
        technique: technique.name,
        source: isManual ? 'manual' : 'sensor',
        sensorId: isManual ? null : FAKE_SENSOR_DEVICE.id,
        startedAt: startTime.toISOString(),
        endedAt: getLaunchTime(launchCount - 1).toISOString(),
    }
    const launches = times<Launch>(launchCount, index => ({
        ...createMetadata(getLaunchTime(index)),
        sessionId: session.id,
        rpm: Math.round(meanRpm + sampleNormal() * deviationRpm),
        recordedAt: getLaunchTime(index).toISOString(),
    }))
    return { session, launches }
}

/** Sensor practice on two days of three up to yesterday, faster and steadier as the season goes. */
export function createDemoLaunches(today: Dayjs, combos: { id: string; usage: number }[]) {
    const sessions = range(SEASON_DAY_COUNT - 1, 0, -1)
        .filter(daysAgo => daysAgo % 3 !== 0 || daysAgo % 21 === 0)
        .map(daysAgo => createSession(today, daysAgo, pickByUsage(combos).id, daysAgo % 21 === 0))
    return {
        sessions: sessions.map(({ session }) => session),
        launches: sessions.flatMap(({ launches }) => launches),
    }
}
