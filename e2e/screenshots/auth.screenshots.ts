import { getField, pressButton, submitSignIn } from '../accountForms'
import { expect, test } from '../fixtures'

test('welcome and sign-up', async ({ phone, page, capture }) => {
    await phone.launch()
    await expect(page.getByText('unofficial, fan-made')).toBeVisible()
    await capture('welcome')

    await pressButton(page, 'Create account')
    await expect(getField(page, 'Display name')).toBeVisible()
    await capture('sign-up')

    await getField(page, 'E-mail').fill('mika@example')
    await getField(page, 'Password').fill('ドランソード'.repeat(5))
    await pressButton(page, 'Create account')
    await expect(page.getByText('Enter a display name')).toBeVisible()
    await capture('sign-up-errors')
})

test('sign-in', async ({ account, phone, page, capture }) => {
    await phone.launch()
    await submitSignIn(page, { email: account.email, password: 'not my password' })
    await expect(page.getByText('Wrong e-mail or password')).toBeVisible()
    await capture('sign-in-refused')

    await phone.setOffline(true)
    await pressButton(page, 'Sign in')
    await expect(page.getByText('No connection')).toBeVisible()
    await capture('sign-in-offline')
})

test('password reset', async ({ account, phone, page, capture }) => {
    await phone.launch()
    await pressButton(page, 'Sign in')
    await getField(page, 'E-mail').fill(account.email)
    await pressButton(page, 'Forgot your password?')
    await expect(page.getByRole('heading', { name: 'Reset password' })).toBeVisible()
    await capture('reset-request')

    await pressButton(page, 'Send code')
    await getField(page, 'Code').fill('0000 0000')
    await getField(page, 'New password').fill('a new password')
    await pressButton(page, 'Set password and sign in')
    await expect(page.getByText('This code is wrong')).toBeVisible()
    await capture('reset-confirmation')
})

test('expired sign-in', async ({ account, phone, page, capture }) => {
    await phone.launch(account)
    await expect(page.getByText('First steps')).toBeVisible()
    await account.apiClient.deleteAccount(account.context)
    await expect(page.getByText('Your sign-in has expired')).toBeVisible()
    await capture('welcome-expired')
})
