import { fireEvent, screen } from '@testing-library/react-native'

import type { FakeApiClient } from '../../../dev/FakeApiClient'
import { createPhone } from '../../support/phones'
import { press, renderApp } from '../../support/renderApp'
import { TEST_ACCOUNT } from '../../support/TestPhone'

/** Shows Welcome on a new phone. The server already has `TEST_ACCOUNT`. */
export async function renderWelcome(): Promise<FakeApiClient> {
    const phone = createPhone()
    await phone.apiClient.signUp(TEST_ACCOUNT)
    await renderApp(phone)
    return phone.apiClient
}

export function fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) {
        fireEvent.changeText(screen.getByLabelText(label), text)
    }
}

export async function openSignIn(email = TEST_ACCOUNT.email, password = TEST_ACCOUNT.password) {
    await press('Sign in')
    fillFields({ 'E-mail': email, Password: password })
}
