import { expect, type Page } from '@playwright/test'

/** Opens a screen of the drawer, and waits until it shows and the drawer has closed. */
export async function openFromMenu(page: Page, name: string) {
    await page.getByRole('button', { name: 'Open menu' }).click()
    await page.getByRole('tablist', { name: 'Menu' }).getByRole('tab', { name }).click()
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
    await expect(page.locator('[aria-label="Menu"]')).not.toBeInViewport()
}
