import { screen } from '@testing-library/react-native'

import { createSignedInPhone } from '../../support/phones'
import { renderApp } from '../../support/renderApp'
import { renderWelcome } from './authActions'

beforeEach(() => jest.useFakeTimers())

it('shows the disclaimer', async () => {
    await renderWelcome()

    expect(screen.getByText(/unofficial, fan-made tool with no affiliation/)).toBeOnTheScreen()
})

it('says that the sign-in expired', async () => {
    const phone = await createSignedInPhone()
    await phone.stop()
    phone.apiClient.auth.expireAccessTokens()
    phone.apiClient.auth.revokeRefreshTokens()

    await renderApp(phone)

    expect(screen.getByText(/^Your sign-in has expired/)).toBeOnTheScreen()
})
