import { act, fireEvent, render, screen, within } from '@testing-library/react-native'

import App from '@ripline/App'
import { DOUBLE_TAP_INTERVAL_MS } from '@ripline/hooks/useSingleSubmit'
import type { ApiClient } from '@ripline/types/api'

import type { TestPhone } from './TestPhone'

/** Runs the timers and promises that are due within `durationMs`. It requires fake timers. */
export function advanceTime(durationMs = 0) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Starts the whole app on what `phone` has stored. It requires fake timers. */
export async function renderApp(phone: TestPhone<ApiClient>) {
    await phone.resetStore()
    render(<App dependencies={phone} store={phone.store} />)
    await advanceTime()
}

/** Presses a control and lets the resulting saves and navigation finish. */
export async function press(name: string | RegExp, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }))
    await advanceTime()
}

/** Presses the destructive button of a prompt, which ignores the double tap that opened it. */
export async function confirmDialog(name: string | RegExp) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS)
    await press(name)
}

export async function typeText(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await advanceTime()
}

export async function openFromMenu(name: string) {
    await press('Open menu')
    // Animated props do not update under Jest, so the drawer always counts as hidden.
    const hidden = { includeHiddenElements: true }
    fireEvent.press(within(screen.getByLabelText('Menu', hidden)).getByLabelText(name, hidden))
    await advanceTime()
}
