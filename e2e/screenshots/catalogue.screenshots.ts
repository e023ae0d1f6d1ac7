import type { Page } from '@playwright/test'

import { ownedPartFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'
import { uploadPartPhoto } from '../support/uploadPartPhoto'

const clickButton = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name }).first().click()

const searchParts = (page: Page, text: string) => page.getByRole('searchbox').fill(text)

async function tickPart(page: Page, name: string) {
    await searchParts(page, name)
    await page
        .getByRole('checkbox', { name: `Compare ${name}`, exact: true })
        .first()
        .click()
}

test.describe('with a collection', () => {
    test.beforeEach(async ({ account, phone, page }) => {
        await account.seedDemoSeason()
        await phone.launch(account)
        await openFromMenu(page, 'Catalogue')
        await expect(page.getByText('1,301 parts')).toBeVisible()
    })

    test('list and search', async ({ phone, page, capture }) => {
        await capture('list')
        await searchParts(page, 'pegasis')
        await expect(page.getByText('Pegasis', { exact: true }).first()).toBeVisible()
        await capture('search')
        await searchParts(page, 'no such part')
        await expect(page.getByText('Nothing found')).toBeVisible()
        await capture('no-results')
        await searchParts(page, 'BX-23')
        await phone.setOffline(true)
        await capture('product-code-offline')
    })

    test('filters and sort', async ({ page, capture }) => {
        await clickButton(page, 'Filters')
        await capture('filters-open')
        await page.getByRole('checkbox', { name: 'Blade', exact: true }).click()
        await page.getByRole('checkbox', { name: 'X', exact: true }).click()
        await page.getByRole('slider', { name: 'Minimum attack' }).click()
        await capture('filters')
        await page.getByLabel('Lightest').fill('35')
        await page.getByLabel('Heaviest').fill('30')
        await page.getByText('Enter 35 g or more').scrollIntoViewIfNeeded()
        await capture('filters-error')
        await page.getByLabel('Heaviest').fill('')
        await clickButton(page, /^Show \d+ parts/)
        await clickButton(page, 'Sort')
        await capture('sort')
        await page.getByRole('radio', { name: 'Attack' }).click()
        await page.getByRole('checkbox', { name: 'Compare Dran Buster' }).click()
        await capture('filtered')
    })

    test('comparison', async ({ page, capture }) => {
        await tickPart(page, 'Phoenix Wing')
        await tickPart(page, 'Knight Shield')
        await tickPart(page, 'Wizard Rod')
        await tickPart(page, 'Dran Sword')
        await expect(page.getByText('Compare up to 3')).toBeVisible()
        await capture('compare-limit')
        await clickButton(page, 'Compare 3 parts')
        await capture('compare')
    })

    test('owned part detail', async ({ page, capture }) => {
        await searchParts(page, 'Phoenix Wing')
        await clickButton(page, /^Phoenix Wing,/)
        await expect(page.getByText('Your record with this part')).toBeVisible()
        await capture('detail')
        await clickButton(page, 'Add to collection')
        await clickButton(page, 'Increase quantity')
        await capture('add-sheet')
    })

    test('estimated part detail', async ({ page, capture }) => {
        await searchParts(page, 'Ball Sharp')
        await clickButton(page, /^Ball Sharp,/)
        await expect(page.getByText('Estimated ratings')).toBeVisible()
        await capture('detail-estimated')
        await clickButton(page, 'Compare with another part')
        await capture('compare-picker')
        await page.getByRole('dialog').getByRole('searchbox').fill('Cosmo Pegasus')
        await clickButton(page, /^Cosmo Pegasus/)
        await expect(page.getByText('Add a third part')).toBeVisible()
        await capture('compare-mixed')
    })
})

test('photo', async ({ account, server, phone, page, capture }) => {
    await uploadPartPhoto(page, server.url, (await account.findCatalogPart('AFC Brave')).id)
    await phone.launch(account)
    await openFromMenu(page, 'Catalogue')
    await expect(page.locator('img[src$=".jpeg"]')).toBeAttached()
    await capture('photo')
    await clickButton(page, /^AFC Brave,/)
    await capture('photo-detail')
})

test('retired part', async ({ account, server, phone, page, capture }) => {
    const part = await account.findCatalogPart('Dran Sword')
    await account.seedRecords({ ownedParts: [ownedPartFactory.build({ catalogPartId: part.id })] })
    await page.route(`${server.url}/catalogue`, route =>
        route.fulfill({ json: [{ ...part, retiredAt: part.updatedAt }] }),
    )
    await phone.launch(account)
    await openFromMenu(page, 'Collection')
    await clickButton(page, /^Dran Sword/)
    await clickButton(page, 'Dran Sword, open in the Catalogue')
    await expect(page.getByText('No longer listed')).toBeVisible()
    await capture('detail-retired')
})

for (const [fault, name, label] of [
    ['hang', 'loading', 'Loading the Catalogue'],
    ['unreachable', 'needs-connection', 'Catalogue needs a connection once'],
    ['serverError', 'error', 'Could not load the Catalogue'],
] as const) {
    test(`without a cache: ${name}`, async ({ account, phone, page, capture }) => {
        await phone.injectRequestFault('GET /catalogue', fault)
        await phone.launch(account)
        await openFromMenu(page, 'Catalogue')
        await expect(page.getByText(label).or(page.getByLabel(label))).toBeVisible()
        await capture(name)
    })
}
