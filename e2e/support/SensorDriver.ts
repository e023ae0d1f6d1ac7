import type { Page } from '@playwright/test'

import type { SensorAvailability, SensorDevice } from '@ripline/types/sensor'

/** Drives the page's `FakeSensorClient`. Its state resets when the app restarts. */
export class SensorDriver {
    constructor(private readonly page: Page) {}

    /** Sends each value in a task of its own, as Bluetooth notifications arrive. */
    async sendReadings(...rpmValues: number[]): Promise<void> {
        for (const rpm of rpmValues) {
            await this.page.evaluate(value => window.previewControls.sensor.sendReading(value), rpm)
        }
    }

    dropLink(): Promise<void> {
        return this.page.evaluate(() => window.previewControls.sensor.dropLink())
    }

    failScan(): Promise<void> {
        return this.page.evaluate(() => window.previewControls.sensor.failScan())
    }

    hangNextConnection(): Promise<void> {
        return this.page.evaluate(() => window.previewControls.sensor.hangNextConnection())
    }

    setAvailability(availability: SensorAvailability): Promise<void> {
        return this.page.evaluate(
            value => window.previewControls.sensor.setAvailability(value),
            availability,
        )
    }

    setNearbyDevices(devices: SensorDevice[]): Promise<void> {
        return this.page.evaluate(
            value => window.previewControls.sensor.setNearbyDevices(value),
            devices,
        )
    }

    setBattery(percent: number): Promise<void> {
        return this.page.evaluate(value => window.previewControls.sensor.setBattery(value), percent)
    }

    setShouldFailConnections(shouldFail: boolean): Promise<void> {
        return this.page.evaluate(
            value => window.previewControls.sensor.setShouldFailConnections(value),
            shouldFail,
        )
    }

    getState() {
        return this.page.evaluate(() => {
            const { isScanning, isConnected, reconnectAttemptCount } = window.previewControls.sensor
            return { isScanning, isConnected, reconnectAttemptCount }
        })
    }
}
