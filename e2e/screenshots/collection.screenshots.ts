import type { Page } from '@playwright/test'

import { ownedPartFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'
import { swipeLeft } from '../support/swipeLeft'

const findButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first()

const clickButton = (page: Page, name: string | RegExp) => findButton(page, name).click()

test('empty', async ({ account, phone, page, capture }) => {
    const endFault = await phone.injectRequestFault('GET /sync', 'hang')
    await phone.launch(account)
    await openFromMenu(page, 'Collection')
    await expect(page.getByLabel('Loading your parts')).toBeVisible()
    await capture('loading')
    await endFault()
    await phone.launch()
    await openFromMenu(page, 'Collection')
    await expect(page.getByText('No parts yet')).toBeVisible()
    await phone.setOffline(true)
    await capture('empty-offline')
})

test('without the server', async ({ account, phone, page, capture }) => {
    await phone.injectRequestFault('GET /sync', 'unreachable')
    await phone.launch(account)
    await openFromMenu(page, 'Collection')
    await expect(page.getByText('may not be on this phone yet')).toBeVisible()
    await capture('sync-error')
})

test('without the catalogue', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.injectRequestFault('GET /catalogue', 'unreachable')
    await phone.launch(account)
    await openFromMenu(page, 'Collection')
    await expect(page.getByText('Part names appear once')).toBeVisible()
    await capture('catalogue-missing')
})

test('part deleted on another phone', async ({ account, phone, page, capture }) => {
    const ownedPart = ownedPartFactory.build({ customName: 'Prototype' })
    await account.seedRecords({ ownedParts: [ownedPart] })
    await phone.launch(account)
    await openFromMenu(page, 'Collection')
    await clickButton(page, /^Prototype/)
    const deletedAt = new Date().toISOString()
    await account.seedRecords({ ownedParts: [{ ...ownedPart, updatedAt: deletedAt, deletedAt }] })
    await expect(page.getByText('This part was deleted.')).toBeVisible()
    await capture('editor-deleted')
})

test('custom part', async ({ account, phone, page, capture }) => {
    await account.seedRecords({
        ownedParts: [ownedPartFactory.build({ customName: 'Prototype', customType: 'bit' })],
    })
    await phone.injectRequestFault('PUT /sync', 'rejectRecords')
    await phone.launch(account)
    await openFromMenu(page, 'Collection')
    await clickButton(page, 'Add parts')
    await clickButton(page, /^Add custom part/)
    await page.getByLabel('Weight (optional)').fill('heavy')
    await clickButton(page, 'Add to collection')
    await capture('custom-errors')
    await page.getByLabel('Name').fill('Cobalt Drake Metal Coat Championship Gold')
    await page.getByLabel('Weight (optional)').fill('38,15')
    await clickButton(page, 'Add to collection')
    await expect(page.getByLabel('Could not sync').first()).toBeVisible()
    await phone.setOffline(true)
    await clickButton(page, /^Prototype/)
    await clickButton(page, 'Increase quantity')
    await clickButton(page, 'Save')
    await expect(page.getByLabel('Waiting to sync').first()).toBeVisible()
    await capture('sync-marks')
    await clickButton(page, /^Cobalt Drake/)
    await capture('editor-custom-rejected')
})

test.describe('with parts', () => {
    test.beforeEach(async ({ account, phone, page }) => {
        await account.seedDemoSeason()
        await phone.launch(account)
        await openFromMenu(page, 'Collection')
        await expect(page.getByText(/of 117 Basic Line parts/)).toBeVisible()
    })

    test('list', async ({ page, capture }) => {
        await capture('list')
        await clickButton(page, 'Sort')
        await capture('sort')
        await page.getByRole('radio', { name: 'Most used' }).click()
        await page.getByRole('searchbox').fill('no such part')
        await capture('no-results')
    })

    test('deletion', async ({ page, capture }) => {
        await swipeLeft(findButton(page, /^Cobalt Dragoon/))
        await capture('swiped')
        await clickButton(page, 'Delete Cobalt Dragoon')
        await capture('delete-warning')
        await clickButton(page, 'Delete part')
        await expect(page.getByText('Cobalt Dragoon deleted')).toBeVisible()
        await capture('undo')
    })

    test('editor', async ({ page, capture }) => {
        await page.getByRole('searchbox').fill('Phoenix')
        await clickButton(page, /^Phoenix Wing/)
        await expect(page.getByText('Your record with this part')).toBeVisible()
        await capture('editor')
        await clickButton(page, 'Increase quantity')
        await clickButton(page, 'Back')
        await capture('editor-discard')
    })

    test('product', async ({ page, capture }) => {
        await clickButton(page, 'Add parts')
        await capture('add-parts')
        await clickButton(page, /^By product/)
        await capture('products')
        await page.getByLabel('Code or name').fill('bx 16')
        await capture('product-booster')
        await clickButton(page, /^Viper Tail 5-80O/)
        await page.getByRole('switch').click()
        await capture('product-contents')
        await clickButton(page, 'Close Inside BX-16')
        await page.getByLabel('Code or name').fill('BX-21')
        await clickButton(page, /Hells Chain Deck Set/)
        await capture('product-set')
    })

    test('series', async ({ page, capture }) => {
        await clickButton(page, /Basic Line parts/)
        await expect(page.getByText('X generation')).toBeVisible()
        await capture('series')
        await clickButton(page, /Unique Line/)
        await clickButton(page, 'Add Aero Pegasus')
        await expect(page.getByText('Aero Pegasus added')).toBeVisible()
        await capture('series-missing')
    })
})
