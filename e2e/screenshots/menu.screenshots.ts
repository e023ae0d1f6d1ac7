import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

test('menu', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Collection')
    await page.getByRole('button', { name: 'Open menu' }).click()
    await expect(page.getByRole('tab', { name: 'Matches' })).toContainText('66')
    await capture('open')
})
