import { signUp } from '../accountForms'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

test('a new account shows empty states and no launch average', async ({ phone, page }) => {
    await phone.launch()

    await signUp(page, { displayName: 'Mika', email: 'mika@example.com', password: 'let it rip' })

    await expect(page.getByRole('group', { name: 'Total launches: 0' })).toBeVisible()
    await expect(page.getByRole('group', { name: 'Average RPM: —' })).toBeVisible()
    await openFromMenu(page, 'Collection')
    await expect(page.getByRole('heading', { name: 'No parts yet' })).toBeVisible()
    await openFromMenu(page, 'Combos')
    await expect(page.getByRole('heading', { name: 'No combos yet' })).toBeVisible()
    await openFromMenu(page, 'Matches')
    await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible()
})
