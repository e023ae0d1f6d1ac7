import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, press } from '../../support/renderApp'
import { TEST_ACCOUNT } from '../../support/TestPhone'
import { fillFields, renderWelcome } from './authActions'

const FIELDS = { 'Display name': ' Kai ', 'E-mail': 'kai@example.com', Password: 'let it rip' }

beforeEach(() => jest.useFakeTimers())

async function renderSignUp(fields = FIELDS) {
    const apiClient = await renderWelcome()
    await press('Create account')
    fillFields(fields)
    return apiClient
}

it('opens Profile with the display name after the return key', async () => {
    await renderSignUp()

    fireEvent(screen.getByLabelText('Password'), 'submitEditing')
    await advanceTime()

    expect(screen.getByRole('button', { name: /^Kai, Win rate/ })).toBeOnTheScreen()
})

it('shows the error of each invalid field', async () => {
    await renderSignUp({ 'Display name': '', 'E-mail': 'kai@', Password: 'short' })

    await press('Create account')

    expect(screen.getByText('Enter a display name')).toBeOnTheScreen()
    expect(screen.getByText('Enter an e-mail address like name@example.com')).toBeOnTheScreen()
    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen()
})

it('says that an e-mail address is taken', async () => {
    await renderSignUp({ ...FIELDS, 'E-mail': TEST_ACCOUNT.email })

    await press('Create account')

    expect(
        screen.getByText('This e-mail already has an account. Sign in instead'),
    ).toBeOnTheScreen()
})

it('sends one request for a double tap', async () => {
    const apiClient = await renderSignUp()
    apiClient.requestedRoutes.length = 0
    apiClient.pauseRoute('signUp')

    fireEvent.press(screen.getByRole('button', { name: 'Create account' }))
    await press('Create account')

    expect(apiClient.requestedRoutes).toEqual(['signUp'])
})

it('carries the e-mail address to sign-in', async () => {
    await renderSignUp()

    await press('I already have an account')

    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen()
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('kai@example.com')
})
