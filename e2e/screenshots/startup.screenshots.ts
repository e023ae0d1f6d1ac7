import { expect, test } from '../fixtures'

test('loading', async ({ phone, page, capture }) => {
    await phone.setStorageFault('read', 'hang')
    await phone.launch()
    await expect(page.getByRole('img', { name: 'Ripline' })).toBeVisible()
    await capture('loading')
})

test('unreadable storage', async ({ phone, page, capture }) => {
    await phone.setStorageFault('read', 'fail')
    await phone.launch()
    await expect(page.getByText('Could not open your data')).toBeVisible()
    await capture('unreadable-storage')
})
