import { pressButton, submitSignIn } from '../accountForms'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

test('a deleted account is refused at sign-in', async ({ account, phone, page }) => {
    await phone.launch()
    await submitSignIn(page, account)
    await openFromMenu(page, 'Settings')

    await pressButton(page, 'Delete account')
    await pressButton(page, 'Delete permanently')
    await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible()
    await submitSignIn(page, account)

    await expect(page.getByText('Wrong e-mail or password')).toBeVisible()
})
