import { expect, type Page } from '@playwright/test'

export const getButton = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true })

export const getRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })

export async function pickScore(page: Page, myPoints: number, theirPoints: number) {
    await page.getByRole('radio', { name: `My score: ${myPoints}` }).click()
    await page.getByRole('radio', { name: `Their score: ${theirPoints}` }).click()
}

export async function addOpponent(page: Page, name: string) {
    await getButton(page, 'Add an opponent').click()
    await page.getByRole('searchbox', { name: 'Search or add a name' }).fill(name)
    await getButton(page, `Add “${name}”`).click()
}

/** Saves the open editor and waits until it has closed. */
export async function saveMatch(page: Page) {
    await getButton(page, 'Save match').click()
    await expect(getButton(page, 'Save match')).toBeHidden()
}
