import EventEmitter from 'eventemitter3'

import type {
    SensorAvailability,
    SensorClient,
    SensorDevice,
    SensorEvents,
} from '@ripline/types/sensor'

export const FAKE_SENSOR_DEVICE: SensorDevice = {
    id: 'fake-sensor-1',
    name: 'BEYBLADE_TOOL01',
    rssi: -52,
}

/**
 * A `SensorClient` for tests and the browser preview.
 * By default it is ready and has `FAKE_SENSOR_DEVICE` nearby.
 */
export class FakeSensorClient implements SensorClient {
    isScanning = false
    isConnected = false
    /** The number of `reconnect` calls since construction, failed ones included. */
    reconnectAttemptCount = 0

    private readonly emitter = new EventEmitter()
    private availability: SensorAvailability = 'ready'
    private nearbyDevices = [FAKE_SENSOR_DEVICE]
    private batteryPercent = 96
    private shouldFailConnections = false
    private shouldHangNextConnection = false
    private permissionPrompt: Promise<void> | null = null
    /** The readings sent since the link dropped; null unless `reconnect` is possible. */
    private missedReadings: number[] | null = null

    async requestAccess() {
        await this.permissionPrompt
        return this.availability
    }

    async checkAccess() {
        return this.availability
    }

    startScan() {
        this.isScanning = true
        // The real client never emits from within `startScan`.
        Promise.resolve().then(() => this.emitScanResults())
    }

    stopScan() {
        this.isScanning = false
    }

    async connect(deviceId: string) {
        if (this.shouldHangNextConnection) {
            this.shouldHangNextConnection = false
            await new Promise(() => {})
        }
        if (!this.nearbyDevices.some(device => device.id === deviceId)) {
            throw new Error(`deviceId ${deviceId} is not nearby`)
        }
        this.openLink()
    }

    async reconnect() {
        this.reconnectAttemptCount += 1
        const { missedReadings } = this
        if (missedReadings === null) {
            throw new Error('reconnect requires a dropped link')
        }
        this.openLink()
        missedReadings.forEach(rpm => this.sendReading(rpm))
    }

    async disconnect() {
        this.isConnected = false
        this.missedReadings = null
    }

    addListener<EventName extends keyof SensorEvents>(
        eventName: EventName,
        listener: SensorEvents[EventName],
    ) {
        this.emitter.on(eventName, listener)
        return () => {
            this.emitter.off(eventName, listener)
        }
    }

    /** Any value other than `ready` also fails a running scan and drops the link. */
    setAvailability(availability: SensorAvailability) {
        this.availability = availability
        if (availability !== 'ready') {
            this.emitScanResults()
            this.dropLink()
        }
    }

    /** A running scan reports `devices` at once. */
    setNearbyDevices(devices: SensorDevice[]) {
        this.nearbyDevices = devices
        this.emitScanResults()
    }

    setBattery(percent: number) {
        this.batteryPercent = percent
        if (this.isConnected) {
            this.emitter.emit('battery', percent)
        }
    }

    /** While true, `connect` and `reconnect` reject. */
    setShouldFailConnections(shouldFailConnections: boolean) {
        this.shouldFailConnections = shouldFailConnections
    }

    /** The next `connect` never settles. */
    hangNextConnection() {
        this.shouldHangNextConnection = true
    }

    failScan(reason: Parameters<SensorEvents['scanFailed']>[0] = 'failed') {
        this.isScanning = false
        this.emitter.emit('scanFailed', reason)
    }

    /** Keeps `requestAccess` pending until the returned function is called. */
    holdPermissionPrompt(): () => void {
        let closePrompt = () => {}
        this.permissionPrompt = new Promise(resolve => {
            closePrompt = resolve
        })
        return closePrompt
    }

    /** Emits now when connected, after `reconnect` when the link is down, and otherwise never. */
    sendReading(rpm: number) {
        if (this.isConnected) {
            this.emitter.emit('reading', rpm)
        } else {
            this.missedReadings?.push(rpm)
        }
    }

    dropLink() {
        if (this.isConnected) {
            this.isConnected = false
            this.missedReadings = []
            this.emitter.emit('connectionLost')
        }
    }

    private openLink() {
        if (this.shouldFailConnections || this.availability !== 'ready') {
            throw new Error('Connection to the fake sensor failed')
        }
        this.isConnected = true
        this.missedReadings = null
        this.emitter.emit('battery', this.batteryPercent)
    }

    private emitScanResults() {
        if (!this.isScanning) {
            return
        }
        if (this.availability === 'ready') {
            this.nearbyDevices.forEach(device => this.emitter.emit('deviceFound', device))
        } else {
            this.failScan(this.availability)
        }
    }
}
