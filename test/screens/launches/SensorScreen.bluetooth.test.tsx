/** The whole session on the phone's own client and AppState monitor, down to the sensor's frames. */
import { act, screen } from '@testing-library/react-native'
import range from 'lodash/range'
import { AppState } from 'react-native'

import { foregroundMonitor } from '@ripline/services/native/foregroundMonitor'

import { buildSessionRecords } from '../../factories/launchSessions'
import type { FakeBleManager } from '../../fakes/FakeBleManager'
import { createTestClient } from '../../services/sensor/createTestClient'
import { createSignedInPhone } from '../../support/phones'
import { advanceTime, press } from '../../support/renderApp'
import { listLaunchRowLabels, listStoredSpeeds, openLaunchLog } from './launchScreens'

let phone: Awaited<ReturnType<typeof createSignedInPhone>>
let manager: FakeBleManager

beforeEach(async () => {
    jest.useFakeTimers()
    phone = await createSignedInPhone()
    const testClient = createTestClient()
    manager = testClient.manager
    Object.assign(phone, { sensorClient: testClient.client, foreground: foregroundMonitor })
})

async function startSession() {
    await openLaunchLog(phone)
    AppState.addEventListener.mockClear()
    await press('Connect sensor')
    act(() => manager.advertise({ id: 'sensor-1', localName: 'BEYBLADE_TOOL01', rssi: -50 }))
    await press(/BEYBLADE_TOOL01/)
}

async function recordLaunches(...rpmValues: number[]) {
    act(() => rpmValues.forEach(rpm => manager.recordLaunch(rpm)))
    await advanceTime()
}

const dropLink = () => act(() => manager.dropLink())

const waitForReconnection = () => advanceTime(2000)

it('logs no replayed history, and marks only a launch above the all-time best', async () => {
    await phone.storeRecords(buildSessionRecords([9000]))
    manager.rpms = [7000, 9000, 8000]
    await startSession()

    await recordLaunches(9000, 9001)

    expect(listLaunchRowLabels()).toEqual(['Launch 2: 9,001 RPM, new best', 'Launch 1: 9,000 RPM'])
})

it('logs a counter that repeats across two reconnections once', async () => {
    manager.rpms = range(5000, 5027)
    await startSession()
    await recordLaunches(8200)

    dropLink()
    await waitForReconnection()
    dropLink()
    await waitForReconnection()
    await recordLaunches(8200)

    expect(listStoredSpeeds(phone)).toEqual([[8200, 8200]])
})

it('recovers the launches made while the link was down once', async () => {
    await startSession()
    dropLink()
    await recordLaunches(7300, 7100, 7200)

    await advanceTime(60_000)

    expect(listStoredSpeeds(phone)).toEqual([[7300, 7100, 7200]])
})

it.each([
    ['inactive', 'Live session'],
    ['background', 'Session ended'],
])('follows the AppState %s with "%s"', async (appState, expectedTitle) => {
    await startSession()

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)))

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
})
