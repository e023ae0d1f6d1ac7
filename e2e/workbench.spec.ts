import { expect, test } from './fixtures'

test.use({ viewport: { width: 1280, height: 900 } })

test('runs the app in a phone frame in a wide window', async ({ account, phone, page }) => {
    await phone.launch(account)

    await expect(
        page.frameLocator('iframe').getByRole('button', { name: 'Open menu' }),
    ).toBeVisible()
})

test("drives the framed app's sensor from the panel", async ({ phone, page }) => {
    await phone.launch()

    await page.getByLabel('Bluetooth').selectOption('Permission denied')

    const availability = await page
        .frames()[1]!
        .evaluate(() => window.previewControls.sensor.checkAccess())
    expect(availability).toBe('permissionDenied')
})
