import { getField, pressButton } from '../accountForms'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'
import { connectSensor } from '../sensor'

test('sections and sheets', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await pressButton(page, 'Connect sensor')
    await connectSensor(page)
    await phone.launch()
    await openFromMenu(page, 'Settings')
    await expect(page.getByRole('button', { name: 'Forget' })).toBeVisible()
    await capture('top')

    await page.getByText('unofficial, fan-made').scrollIntoViewIfNeeded()
    await capture('bottom')

    await pressButton(page, /^Privacy/)
    await expect(page.getByText('What is stored')).toBeVisible()
    await capture('privacy')
    await pressButton(page, 'Close Privacy')

    await pressButton(page, /^Credits/)
    await expect(page.getByText('Trademarks')).toBeAttached()
    await capture('credits')
    await pressButton(page, 'Close Credits and licences')

    await pressButton(page, 'Sign out')
    await expect(page.getByText('Sign out?')).toBeVisible()
    await capture('sign-out')
})

test('unsynced changes', async ({ account, phone, page, capture }) => {
    await phone.launch(account)
    await openFromMenu(page, 'Settings')
    await pressButton(page, /^Edit display name/)
    await getField(page, 'Display name').fill('Maximiliana Wolfeschlegelsteinhausen')
    await pressButton(page, 'Save')
    await expect(page.getByText('Use at most 30')).toBeVisible()
    await capture('display-name-error')

    await phone.setOffline(true)
    await getField(page, 'Display name').fill('Maximiliana Wolfeschlegelstein')
    await pressButton(page, 'Save')
    await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible()
    await capture('offline-pending')

    await pressButton(page, 'Sign out')
    await expect(page.getByText('1 change not synced')).toBeVisible()
    await capture('sign-out-warning')
    await pressButton(page, 'Cancel')

    const endRejections = await phone.injectRequestFault('PUT /sync', 'rejectRecords')
    await page.getByRole('button', { name: 'Edit display name' }).scrollIntoViewIfNeeded()
    await phone.setOffline(false)
    await expect(page.getByText('The server refused 1 change')).toBeVisible()
    await capture('rejected')

    await pressButton(page, /^1 change could not sync/)
    await expect(page.getByText('The server did not accept')).toBeVisible()
    await capture('rejected-list')

    endRejections()
    await pressButton(page, 'Send again unchanged')
    await expect(page.getByText('Nothing to fix')).toBeVisible()
    await capture('rejected-list-empty')
})

test('account deletion', async ({ account, phone, page, capture }) => {
    await phone.launch(account)
    await openFromMenu(page, 'Settings')
    const endFault = await phone.injectRequestFault('DELETE /account', 'unreachable')
    await pressButton(page, 'Delete account')
    await pressButton(page, 'Delete permanently')
    await expect(page.getByText('No connection')).toBeVisible()
    await capture('delete-account-error')

    endFault()
    await pressButton(page, 'Delete permanently')
    await expect(page.getByText('have been deleted')).toBeVisible()
    await capture('account-deleted')
})
