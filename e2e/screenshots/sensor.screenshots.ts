import { FAKE_SENSOR_DEVICE } from '../../test/fakes/FakeSensorClient'
import { expect, test } from '../fixtures'
import { connectSensor, openSensorScreen } from '../sensor'

test('unavailable', async ({ account, phone, page, capture }) => {
    await phone.launch(account)
    await phone.sensor.setAvailability('permissionDenied')
    await openSensorScreen(page)
    await expect(page.getByText('Allow Bluetooth access')).toBeVisible()
    await capture('permissionDenied')
    for (const availability of ['bluetoothOff', 'locationOff', 'unsupported'] as const) {
        await phone.sensor.setAvailability(availability)
        await page.getByRole('button', { name: 'Retry' }).click()
        await capture(availability)
    }
})

test('search', async ({ account, phone, page, capture }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await phone.launch(account)
    await openSensorScreen(page)
    await connectSensor(page)
    await page.getByRole('button', { name: 'End session' }).click()
    await capture('ended-empty')

    await phone.sensor.setNearbyDevices([])
    await page.getByRole('button', { name: 'Connect again' }).click()
    await expect(page.getByText('No sensor found')).toBeVisible({ timeout: 20_000 })
    await capture('not-found')

    const weakDevice = { ...FAKE_SENSOR_DEVICE, id: 'fake-sensor-2', rssi: -86 }
    await phone.sensor.setNearbyDevices([weakDevice, FAKE_SENSOR_DEVICE])
    await page.getByRole('button', { name: 'Retry' }).click()
    await capture('scanning')

    await phone.sensor.setShouldFailConnections(true)
    await page.getByRole('button', { name: 'Last used' }).click()
    await expect(page.getByText('Could not connect')).toBeVisible()
    await capture('connection-failed')
})

test('interrupted search', async ({ account, phone, page, capture }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' })
    await phone.launch(account)
    await phone.sensor.hangNextConnection()
    await openSensorScreen(page)
    await page.getByRole('button', { name: FAKE_SENSOR_DEVICE.name }).click()
    await expect(page.getByText('Connecting…')).toBeVisible()
    await capture('connecting')

    await page.getByRole('button', { name: 'Cancel' }).click()
    await expect(page.getByText('Choose your sensor')).toBeVisible({ timeout: 20_000 })
    await capture('scan-finished')

    await page.getByRole('button', { name: 'Search again' }).click()
    await expect(page.getByText(/s left/)).toBeVisible()
    await phone.sensor.failScan()
    await expect(page.getByText('Could not search')).toBeVisible()
    await capture('scan-failed')
})

test('live', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await page.clock.install()
    await phone.launch(account)
    await openSensorScreen(page)
    await page.getByRole('button', { name: 'Close' }).click()
    await expect(page.getByText('Most consistent')).toBeVisible()
    await page.getByRole('button', { name: 'Connect sensor' }).click()
    await connectSensor(page)
    await capture('live-ready')

    await page.getByRole('button', { name: 'Technique: No technique' }).click()
    await page.getByRole('checkbox', { name: 'Flat' }).click()
    await page.getByRole('button', { name: 'Done' }).click()
    for (const rpm of [9310, 9040, 45000, 9538, 9120, 9655, 13000]) {
        await page.clock.fastForward(40_000)
        await phone.sensor.sendReadings(rpm)
    }
    await expect(page.getByText('RPM · Launch 6')).toBeVisible()
    await capture('live')

    phone.monitor.allowProblem(/saving a launch/)
    await phone.setStorageFault('write', 'fail')
    await phone.sensor.setBattery(12)
    await phone.sensor.sendReadings(9400)
    await expect(page.getByText('Could not save 1 launch')).toBeVisible()
    await capture('live-save-failed')
    await phone.setStorageFault('write', null)
    await page.getByRole('button', { name: 'Retry' }).click()

    await phone.sensor.setShouldFailConnections(true)
    await phone.sensor.dropLink()
    await capture('live-reconnecting')
    await expect(page.getByText('Session ended', { exact: true })).toBeVisible()
    await capture('ended')
})
