import { act, fireEvent, screen } from '@testing-library/react-native'

import { DOUBLE_TAP_INTERVAL_MS } from '@ripline/hooks/useSingleSubmit'
import { selectSessionLaunches, selectSessions } from '@ripline/store/launches/launchSelectors'
import type { ApiClient } from '@ripline/types/api'

import { advanceTime, openFromMenu, press, renderApp } from '../../support/renderApp'
import type { TestPhone } from '../../support/TestPhone'

export async function openLaunchLog(phone: TestPhone<ApiClient>) {
    await renderApp(phone)
    await openFromMenu('Launch Log')
}

export async function startSearch(phone: TestPhone<ApiClient>) {
    await openLaunchLog(phone)
    await press('Connect sensor')
}

export async function startSession(phone: TestPhone<ApiClient>) {
    await startSearch(phone)
    await press(/BEYBLADE_TOOL01/)
}

export async function sendReadings(phone: TestPhone<ApiClient>, ...rpmValues: number[]) {
    act(() => rpmValues.forEach(rpm => phone.sensorClient.sendReading(rpm)))
    await advanceTime()
}

export async function endSession() {
    await press('End session')
    await advanceTime(DOUBLE_TAP_INTERVAL_MS)
}

export async function changeTechnique(technique: string) {
    await press(/^Technique:/)
    fireEvent.changeText(screen.getByLabelText('Technique (optional)'), technique)
    await press('Done')
}

/** Returns the speeds of each stored session: sessions newest first, speeds oldest first. */
export function listStoredSpeeds(phone: TestPhone<ApiClient>) {
    return phone.select(state =>
        selectSessions(state).map(({ id }) =>
            selectSessionLaunches(state, id).map(launch => launch.rpm),
        ),
    )
}

export function listLaunchRowLabels() {
    return screen.queryAllByLabelText(/^Launch \d+:/).map(row => row.props['aria-label'])
}
