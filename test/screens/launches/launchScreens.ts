import { fireEvent, screen } from '@testing-library/react-native'

import { selectSessionLaunches, selectSessions } from '@ripline/store/launches/launchSelectors'
import type { ApiClient } from '@ripline/types/api'

import { openFromMenu, press, renderApp } from '../../support/renderApp'
import type { TestPhone } from '../../support/TestPhone'

export async function openLaunchLog(phone: TestPhone<ApiClient>) {
    await renderApp(phone)
    await openFromMenu('Launch Log')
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
