import type { Page } from '@playwright/test'

import type { SignInRequest, SignUpRequest } from '@ripline/types/api'

import { expect } from './fixtures'

/** Finds a field of the top screen. The screens beneath it stay in the page, hidden. */
export function getField(page: Page, label: string) {
    return page.getByRole('textbox', { name: label, exact: true })
}

export function pressButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).click()
}

/** Starts on Welcome and ends on Profile. */
export async function signUp(page: Page, { displayName, email, password }: SignUpRequest) {
    await pressButton(page, 'Create account')
    await getField(page, 'Display name').fill(displayName)
    await getField(page, 'E-mail').fill(email)
    await getField(page, 'Password').fill(password)
    await pressButton(page, 'Create account')
    await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible()
}

/** Starts on Welcome. It does not wait for the outcome. */
export async function submitSignIn(page: Page, { email, password }: SignInRequest) {
    await pressButton(page, 'Sign in')
    await getField(page, 'E-mail').fill(email)
    await getField(page, 'Password').fill(password)
    await pressButton(page, 'Sign in')
}
