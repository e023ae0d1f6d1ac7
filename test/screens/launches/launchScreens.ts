import { screen } from '@testing-library/react-native'

import { selectSessionLaunches, selectSessions } from '@ripline/store/launches/launchSelectors'
import type { ApiClient } from '@ripline/types/api'

import { openFromMenu, renderApp } from '../../support/renderApp'
import type { TestPhone } from '../../support/TestPhone'

export async function openLaunchLog(phone: TestPhone<ApiClient>) {
    await renderApp(phone)
    await openFromMenu('Launch Log')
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
