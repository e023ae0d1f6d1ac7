import { type Account, expect, test } from '../fixtures'
import { connectSensor, openSensorScreen } from '../sensor'

async function listUploadedSpeeds(account: Account) {
    const { launches } = await account.getRecords()
    return launches.map(launch => launch.rpm).sort()
}

test('logs live readings with their mean and best', async ({ account, phone, page }) => {
    await phone.launch(account)
    await openSensorScreen(page)
    await connectSensor(page)

    await phone.sensor.sendReadings(2000, 2100, 2050, 2200)
    await expect(page.getByRole('img', { name: 'Latest launch: 2,200 RPM' })).toContainText(
        'New best',
    )
    await phone.sensor.sendReadings(1950)
    await expect(page.getByRole('group', { name: 'Launch 5: 1,950 RPM' })).toBeVisible()
    await expect(page.getByRole('group', { name: 'Launch 4: 2,200' })).toContainText('New best')
    await page.getByRole('button', { name: 'End session' }).click()
    await page.getByRole('button', { name: 'Close' }).click()

    await expect(page.getByRole('group', { name: 'Mean · 5 launches: 2,060 RPM' })).toBeVisible()
    await expect(page.getByRole('group', { name: 'Personal best: 2,200' })).toBeVisible()
    await expect.poll(() => listUploadedSpeeds(account)).toEqual([1950, 2000, 2050, 2100, 2200])
    expect(await phone.sensor.getState()).toMatchObject({ isConnected: false })
})

test('counts an out-of-range reading and saves nothing', async ({ account, phone, page }) => {
    await phone.launch(account)
    await openSensorScreen(page)
    await connectSensor(page)

    await phone.sensor.sendReadings(45000)

    await expect(page.getByText('1 ignored reading')).toBeVisible()
    await page.getByRole('button', { name: 'End session' }).click()
    await page.getByRole('button', { name: 'Close' }).click()
    await expect(page.getByRole('heading', { name: 'No launches yet' })).toBeVisible()
    expect(await account.getRecords()).toMatchObject({ sessions: [], launches: [] })
})

test('explains a denied permission and saves a manual entry', async ({ account, phone, page }) => {
    await phone.launch(account)
    await phone.sensor.setAvailability('permissionDenied')

    await openSensorScreen(page)

    await expect(page.getByRole('heading', { name: 'Allow Bluetooth access' })).toBeVisible()
    await page.getByRole('button', { name: 'Manual entry' }).click()
    await page.getByRole('textbox', { name: 'Spin speed' }).fill('8,500')
    await page.getByRole('button', { name: 'Save launch' }).click()
    await expect(page.getByRole('group', { name: 'Mean · 1 launch: 8,500 RPM' })).toBeVisible()
    await expect.poll(() => listUploadedSpeeds(account)).toEqual([8500])
})

test('ends the session in the background', async ({ account, phone, page }) => {
    await phone.launch(account)
    await openSensorScreen(page)
    await connectSensor(page)
    await phone.sensor.sendReadings(8100, 8300)

    await phone.setBackground(true)
    await phone.setBackground(false)

    await expect(page.getByText('Ripline went to the background')).toBeVisible()
    await expect(page.getByRole('group', { name: 'Launch 1: 8,100 RPM' })).toBeVisible()
    await expect(page.getByRole('group', { name: 'Launch 2: 8,300 RPM' })).toBeVisible()
    expect(await phone.sensor.getState()).toMatchObject({ isConnected: false })
})
