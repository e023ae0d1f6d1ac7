import { getField, pressButton } from '../accountForms'
import { expect, test } from '../fixtures'

test('the mailed code sets a new password and signs the player in', async ({
    account,
    server,
    phone,
    page,
}) => {
    const { email } = account
    const password = 'a new password'
    await phone.launch()
    await pressButton(page, 'Sign in')
    await getField(page, 'E-mail').fill(email)
    await pressButton(page, 'Forgot your password?')
    await expect(page.getByRole('heading', { name: 'Reset password' })).toBeVisible()

    await pressButton(page, 'Send code')
    await getField(page, 'Code').fill(await server.readResetCode(email))
    await getField(page, 'New password').fill(password)
    await pressButton(page, 'Set password and sign in')

    await expect(page.getByRole('button', { name: /^Kai, Win rate/ })).toBeVisible()
    await expect(account.signIn()).rejects.toMatchObject({ code: 'invalid_credentials' })
})
