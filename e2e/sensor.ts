import { expect, type Page } from '@playwright/test'

import { openFromMenu } from './navigation'

export async function openSensorScreen(page: Page) {
    await openFromMenu(page, 'Launch Log')
    await page.getByRole('button', { name: 'Connect sensor' }).click()
}

/** Connects to the first sensor of the scan and waits for the live view. */
export async function connectSensor(page: Page) {
    await page.getByRole('button', { name: 'BEYBLADE_TOOL01' }).first().click()
    await expect(page.getByRole('heading', { name: 'Live session' })).toBeVisible()
}
