import range from 'lodash/range'
import { BleErrorCode } from 'react-native-ble-plx'

import { buildLaunchFrames, buildStatusFrame, omitFrame } from '../../factories/sensorFrames'
import { NOTIFY_UUID, WRITE_UUID } from '../../fakes/FakeBleManager'
import { createTestClient } from './createTestClient'

let client, manager, events

beforeEach(() => {
    jest.useFakeTimers()
    ;({ client, manager, events } = createTestClient())
})

async function connectSensor() {
    await client.connect('sensor-1')
    await jest.advanceTimersByTimeAsync(0)
}

async function reconnectSensor() {
    await client.reconnect()
    await jest.advanceTimersByTimeAsync(0)
}

/** Starts an attempt that stays in progress until `completeAttempt` is called. */
async function startDelayedAttempt() {
    let completeAttempt
    manager.connectionDelay = new Promise(resolve => {
        completeAttempt = resolve
    })
    const attemptError = client.connect('sensor-1').catch(error => error)
    await jest.advanceTimersByTimeAsync(0)
    return { attemptError, completeAttempt }
}

describe('readings', () => {
    it('reports live launches but not the history replayed on connection', async () => {
        manager.rpms = [7000, 9000, 8000]
        await connectSensor()
        manager.recordLaunch(9000)
        manager.recordLaunch(9001)
        expect(events.reading).toEqual([9000, 9001])
    })

    it('reports a counter that is repeated across two reconnections once', async () => {
        manager.rpms = range(5000, 5027)
        await connectSensor()
        manager.recordLaunch(8200)
        manager.dropLink()
        await reconnectSensor()
        manager.dropLink()
        await reconnectSensor()
        manager.recordLaunch(8200)
        expect(events.reading).toEqual([8200, 8200])
    })

    it('recovers the launches made while the link was down once', async () => {
        await connectSensor()
        manager.dropLink()
        manager.recordLaunch(7100)
        manager.recordLaunch(7200)
        manager.recordLaunch(7300)
        await reconnectSensor()
        await jest.advanceTimersByTimeAsync(60_000)
        expect(events.reading).toEqual([7100, 7200, 7300])
    })

    it('does not report the launches made between two sessions', async () => {
        await connectSensor()
        await client.disconnect()
        manager.recordLaunch(7100)
        await connectSensor()
        expect(events.reading).toEqual([])
    })

    it('reports the battery before the first launch', async () => {
        await connectSensor()
        expect(events.battery).toEqual([80])
    })

    it('stops calling a removed listener', async () => {
        const listener = jest.fn()
        const removeListener = client.addListener('reading', listener)
        await connectSensor()
        removeListener()
        manager.recordLaunch(7100)
        expect(listener).not.toHaveBeenCalled()
    })
})

describe('commands', () => {
    it('writes only 0x74 and 0x51, once each, over an undisturbed link', async () => {
        await connectSensor()
        manager.recordLaunch(7100)
        await jest.advanceTimersByTimeAsync(60_000)
        await client.disconnect()
        expect(manager.writes).toEqual([
            { characteristicUuid: WRITE_UUID, bytes: [0x74] },
            { characteristicUuid: WRITE_UUID, bytes: [0x51] },
        ])
    })

    it('writes to the notify characteristic of a meter without a write one', async () => {
        manager.characteristicUuids = [NOTIFY_UUID]
        await connectSensor()
        expect(manager.writes[0]).toEqual({ characteristicUuid: NOTIFY_UUID, bytes: [0x74] })
    })

    it('repeats an unanswered history request after 2 s', async () => {
        manager.isReplying = false
        await connectSensor()
        await jest.advanceTimersByTimeAsync(1999)
        expect(manager.writes).toHaveLength(1)
        await jest.advanceTimersByTimeAsync(1)
        expect(manager.writes).toHaveLength(2)
    })

    it('stops after 4 unanswered history requests', async () => {
        manager.isReplying = false
        await connectSensor()
        await jest.advanceTimersByTimeAsync(60_000)
        expect(manager.writes.flatMap(write => write.bytes)).toEqual([0x74, 0x74, 0x74, 0x74])
    })

    it('recovers a launch with a lost page at once', async () => {
        await connectSensor()
        manager.rpms = [7100]
        manager.sendFrames(omitFrame(buildLaunchFrames({ rpms: [7100] }), 0xb2))
        await jest.advanceTimersByTimeAsync(0)
        expect(events.reading).toEqual([7100])
    })

    it('recovers a launch 2 s after only its status frame arrived', async () => {
        await connectSensor()
        manager.rpms = [7100]
        manager.sendFrames([buildStatusFrame(1)])
        await jest.advanceTimersByTimeAsync(2000)
        expect(events.reading).toEqual([7100])
    })
})

describe('the link', () => {
    it('reports a drop once', async () => {
        await connectSensor()
        manager.dropLink()
        expect(events.connectionLost).toHaveLength(1)
    })

    it('is closed and reported as lost when notifications fail', async () => {
        await connectSensor()
        manager.failMonitor(BleErrorCode.CharacteristicNotifyChangeFailed)
        expect(events.connectionLost).toHaveLength(1)
        expect(manager.isConnected).toBe(false)
    })

    it('is not reported as lost after disconnect', async () => {
        await connectSensor()
        await client.disconnect()
        expect(manager.isConnected).toBe(false)
        expect(events.connectionLost).toEqual([])
    })

    it('is not reported as lost after a failed attempt', async () => {
        manager.shouldFailConnections = true
        await expect(client.connect('sensor-1')).rejects.toThrow('Device connection failed')
        expect(events.connectionLost).toEqual([])
    })

    it('is closed when the device lacks the sensor service', async () => {
        manager.characteristicUuids = []
        await expect(client.connect('sensor-1')).rejects.toThrow('not found')
        expect(manager.isConnected).toBe(false)
    })

    it('keeps the baseline through a failed reconnection', async () => {
        await connectSensor()
        manager.dropLink()
        manager.recordLaunch(7100)
        manager.shouldFailConnections = true
        await expect(client.reconnect()).rejects.toThrow('Device connection failed')
        manager.shouldFailConnections = false
        await reconnectSensor()
        expect(events.reading).toEqual([7100])
    })

    it('leaves no listener or timer after a reconnection and disconnect', async () => {
        manager.isReplying = false
        await connectSensor()
        manager.dropLink()
        await reconnectSensor()
        await client.disconnect()
        expect(manager.listenerCount).toBe(0)
        expect(jest.getTimerCount()).toBe(0)
    })

    it('is closed when an attempt completes after disconnect', async () => {
        const { attemptError, completeAttempt } = await startDelayedAttempt()
        await client.disconnect()
        completeAttempt()
        expect((await attemptError).message).toBe('Connection to deviceId sensor-1 was cancelled')
        expect(manager.isConnected).toBe(false)
    })

    it('is not closed by the late completion of a cancelled attempt', async () => {
        const { completeAttempt } = await startDelayedAttempt()
        await client.disconnect()
        const secondAttempt = connectSensor()
        completeAttempt()
        await secondAttempt
        manager.recordLaunch(7100)
        expect(events.reading).toEqual([7100])
    })

    it('cannot be reconnected after disconnect', async () => {
        await connectSensor()
        await client.disconnect()
        await expect(client.reconnect()).rejects.toThrow('requires an earlier connect')
    })
})
