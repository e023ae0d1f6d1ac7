import { screen } from '@testing-library/react-native'

import { press } from '../../support/renderApp'
import { TEST_ACCOUNT } from '../../support/TestPhone'
import { openSignIn, renderWelcome } from './authActions'

beforeEach(() => jest.useFakeTimers())

it('accepts the e-mail address in capitals and between spaces', async () => {
    await renderWelcome()
    await openSignIn(' Mika@Example.com ')

    await press('Sign in')

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen()
})

it('shows wrong credentials as an error of the password field', async () => {
    await renderWelcome()
    await openSignIn(TEST_ACCOUNT.email, 'not my password')

    await press('Sign in')

    expect(screen.getByHintText('Wrong e-mail or password')).toBe(screen.getByLabelText('Password'))
})

it.each([
    ['unreachable', 'No connection. Check your network and try again.'],
    ['timeout', 'No connection. Check your network and try again.'],
    ['rateLimited', 'Too many attempts. Try again in 30 seconds.'],
    ['serverError', 'The server had a problem. Try again in a moment.'],
] as const)('explains the failure %s', async (failure, expectedMessage) => {
    const apiClient = await renderWelcome()
    await openSignIn()
    apiClient.failNextRequest('signIn', failure)

    await press('Sign in')

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
})

it('signs in on a retry without retyping', async () => {
    const apiClient = await renderWelcome()
    await openSignIn()
    apiClient.failNextRequest('signIn', 'unreachable')
    await press('Sign in')

    await press('Sign in')

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen()
})
