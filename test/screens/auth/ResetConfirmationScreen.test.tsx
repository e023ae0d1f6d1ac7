import { screen } from '@testing-library/react-native'

import { press } from '../../support/renderApp'
import { TEST_ACCOUNT } from '../../support/TestPhone'
import { fillFields, openSignIn, renderWelcome } from './authActions'

beforeEach(() => jest.useFakeTimers())

async function requestCode() {
    const apiClient = await renderWelcome()
    await openSignIn()
    await press('Forgot your password?')
    await press('Send code')
    return apiClient
}

async function submitCode(code: string) {
    fillFields({ Code: code, 'New password': 'a new password' })
    await press('Set password and sign in')
}

it('signs the player in after the reset', async () => {
    const apiClient = await requestCode()

    await submitCode(apiClient.auth.lastResetCode!)

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen()
})

it('refuses the earlier code after a resend', async () => {
    const apiClient = await requestCode()
    const earlierCode = apiClient.auth.lastResetCode!
    await press('Send a new code')

    await submitCode(earlierCode)

    expect(screen.getByText('This code is wrong or has expired')).toBeOnTheScreen()
})

it('explains a failed resend', async () => {
    const apiClient = await requestCode()
    apiClient.failNextRequest('requestPasswordReset', 'rateLimited')

    await press('Send a new code')

    expect(screen.getByText('Too many attempts. Try again in 30 seconds.')).toBeOnTheScreen()
})

it('returns to sign-in when the password changed but the sign-in failed', async () => {
    const apiClient = await requestCode()
    apiClient.failNextRequest('signIn', 'unreachable')

    await submitCode(apiClient.auth.lastResetCode!)

    expect(screen.getByText('Password changed. Sign in with your new password.')).toBeOnTheScreen()
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_ACCOUNT.email)
})
