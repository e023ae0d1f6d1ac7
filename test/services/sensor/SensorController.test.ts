import { SensorController } from '@ripline/services/sensor/SensorController'
import type { SensorState } from '@ripline/services/sensor/sensorState'

import { FAKE_SENSOR_DEVICE, FakeSensorClient } from '../../fakes/FakeSensorClient'
import { FakeStatusMonitor } from '../../fakes/FakeStatusMonitor'

let sensorClient: FakeSensorClient
let foreground: FakeStatusMonitor
let controller: SensorController
let state: SensorState
let isKeptAwake: boolean

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllTimers()
    sensorClient = new FakeSensorClient()
    foreground = new FakeStatusMonitor()
    isKeptAwake = false
    const keepAwake = {
        activate: () => (isKeptAwake = true),
        deactivate: () => (isKeptAwake = false),
    }
    controller = new SensorController(
        { sensorClient, foreground, keepAwake },
        {
            onStateChange: newState => (state = newState),
            onSessionStart: jest.fn(),
            onReading: jest.fn(),
            onBattery: jest.fn(),
        },
    )
})

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

async function startScan() {
    controller.start()
    await advanceTime()
}

async function startSession() {
    await startScan()
    await controller.connect(FAKE_SENSOR_DEVICE)
}

describe('search', () => {
    it('scans for 10 s', async () => {
        await startScan()

        await advanceTime(9999)
        expect(sensorClient.isScanning).toBe(true)
        await advanceTime(1)

        expect(sensorClient.isScanning).toBe(false)
        expect(state).toEqual({ phase: 'scanFinished', devices: [FAKE_SENSOR_DEVICE] })
    })

    it('updates the signal of a sensor that is found again', async () => {
        await startScan()

        sensorClient.setNearbyDevices([{ ...FAKE_SENSOR_DEVICE, rssi: -80 }])

        expect(state).toMatchObject({ devices: [{ rssi: -80 }] })
    })

    it('reports Bluetooth that is turned off during the scan', async () => {
        await startScan()

        sensorClient.setAvailability('bluetoothOff')
        await advanceTime(10_000)

        expect(state).toEqual({ phase: 'unavailable', reason: 'bluetoothOff' })
    })

    it('reports Bluetooth that is off as the cause of a failed connection', async () => {
        await startScan()
        await advanceTime(10_000)
        sensorClient.setAvailability('bluetoothOff')

        await controller.connect(FAKE_SENSOR_DEVICE)

        expect(state).toEqual({ phase: 'unavailable', reason: 'bluetoothOff' })
    })

    it('scans in the foreground only', async () => {
        await startScan()

        foreground.setValue(false)
        expect(sensorClient.isScanning).toBe(false)
        foreground.setValue(true)
        await advanceTime()

        expect(sensorClient.isScanning).toBe(true)
    })

    it('waits for the foreground when the permission prompt resolves before it returns', async () => {
        const closePrompt = sensorClient.holdPermissionPrompt()
        await startScan()
        foreground.setValue(false)

        closePrompt()
        await advanceTime()
        expect(sensorClient.isScanning).toBe(false)
        foreground.setValue(true)
        await advanceTime()

        expect(sensorClient.isScanning).toBe(true)
    })

    it('scans without another prompt after access is granted in the system settings', async () => {
        sensorClient.setAvailability('permissionDenied')
        await startScan()
        const requestAccess = jest.spyOn(sensorClient, 'requestAccess')

        foreground.setValue(false)
        sensorClient.setAvailability('ready')
        foreground.setValue(true)
        await advanceTime()

        expect(sensorClient.isScanning).toBe(true)
        expect(requestAccess).not.toHaveBeenCalled()
    })
})

describe('dropped link', () => {
    it('tries 3 times, 2 s apart, then ends the session', async () => {
        await startSession()
        sensorClient.setShouldFailConnections(true)
        sensorClient.dropLink()

        const attemptCounts = []
        for (const durationMs of [1999, 1, 1999, 1, 1999, 1, 60_000]) {
            await advanceTime(durationMs)
            attemptCounts.push(sensorClient.reconnectAttemptCount)
        }

        expect(attemptCounts).toEqual([0, 1, 1, 2, 2, 3, 3])
        expect(state).toEqual({ phase: 'ended', reason: 'connectionLost' })
    })

    it('has 3 new attempts after a reconnection', async () => {
        await startSession()
        sensorClient.dropLink()
        await advanceTime(2000)

        sensorClient.dropLink()

        expect(state).toEqual({ phase: 'reconnecting', attemptNumber: 1 })
    })

    it('does not reconnect in the background', async () => {
        await startSession()
        sensorClient.dropLink()

        foreground.setValue(false)
        await advanceTime(6000)

        expect(sensorClient.reconnectAttemptCount).toBe(0)
        expect(state).toEqual({ phase: 'ended', reason: 'background' })
    })
})

describe('cleanup', () => {
    it('keeps the screen awake from the scan to the end of the session', async () => {
        await startScan()
        expect(isKeptAwake).toBe(true)
        await controller.connect(FAKE_SENSOR_DEVICE)
        expect(isKeptAwake).toBe(true)

        controller.endSession()

        expect(isKeptAwake).toBe(false)
    })

    it('leaves no scan or timer when it stops', async () => {
        await startScan()

        controller.stop()

        expect(sensorClient.isScanning).toBe(false)
        expect(jest.getTimerCount()).toBe(0)
    })

    it('starts no session when it stops during the connection attempt', async () => {
        await startScan()
        const attempt = controller.connect(FAKE_SENSOR_DEVICE)

        controller.stop()
        await attempt

        expect(sensorClient.isConnected).toBe(false)
        expect(state.phase).toBe('ended')
    })

    it('starts no scan when it stops during the permission prompt', async () => {
        const closePrompt = sensorClient.holdPermissionPrompt()
        await startScan()

        controller.stop()
        closePrompt()
        await advanceTime()

        expect(sensorClient.isScanning).toBe(false)
    })
})
