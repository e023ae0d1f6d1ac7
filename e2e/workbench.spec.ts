import { DEMO_ACCOUNT } from '../dev/demo/demoAccount'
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

test('has the demo season on the in-memory server', async ({ phone, page }) => {
    const app = page.frameLocator('iframe')
    await phone.launch()

    await page.getByRole('link', { name: 'Use an in-memory server' }).click()
    await expect(page.getByRole('heading', { name: 'In-memory server' })).toBeVisible()
    await app.getByRole('button', { name: 'Sign in' }).click()
    await app.getByRole('textbox', { name: 'E-mail' }).fill(DEMO_ACCOUNT.email)
    await app.getByRole('textbox', { name: 'Password' }).fill(DEMO_ACCOUNT.password)
    await app.getByRole('button', { name: 'Sign in' }).click()

    await expect(app.getByText('Phoenix Rush').first()).toBeVisible()
})
