import type { Page } from '@playwright/test'

import { ownedPartFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

async function pickPart(page: Page, slotName: string, partName: string) {
    await page.getByRole('button', { name: `${slotName}: ` }).click()
    await page.getByRole('radio', { name: partName }).click()
}

test.beforeEach(async ({ account, phone, page }) => {
    const catalogParts = await Promise.all(
        ['Dran Sword', 'Flat'].map(name => account.findCatalogPart(name)),
    )
    await account.seedRecords({
        ownedParts: catalogParts.map(part => ownedPartFactory.build({ catalogPartId: part.id })),
    })
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await page.getByRole('button', { name: 'New combo' }).click()
    await pickPart(page, 'Blade', 'Dran Sword')
})

test('blocks a combo of only a blade until it has a second part', async ({ account, page }) => {
    await page.getByRole('button', { name: 'Save combo' }).click()
    await expect(page.getByText('At least 2 parts')).toBeVisible()

    await pickPart(page, 'Bit', 'Flat')
    await expect(page.getByText('At least 2 parts')).toBeHidden()
    await page.getByRole('button', { name: 'Save combo' }).click()

    await expect
        .poll(async () => (await account.getRecords()).combos)
        .toMatchObject([{ name: 'Dran Sword F' }])
})

test('syncs a combo name of 40 emoji', async ({ account, page }) => {
    const name = '🌀'.repeat(40)
    await pickPart(page, 'Bit', 'Flat')
    await page.getByRole('textbox', { name: 'Name' }).fill(name)

    await page.getByRole('button', { name: 'Save combo' }).click()

    await expect.poll(async () => (await account.getRecords()).combos).toMatchObject([{ name }])
})
