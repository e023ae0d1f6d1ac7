import { AppState } from 'react-native'

import { foregroundMonitor } from '@ripline/services/native/foregroundMonitor'

function recordValues(appStates) {
    const values = []
    foregroundMonitor.subscribe(value => values.push(value))
    const [, handleChange] = AppState.addEventListener.mock.lastCall
    appStates.forEach(appState => handleChange(appState))
    return values
}

it('stays true while the app is inactive', () => {
    expect(recordValues(['inactive', 'active'])).toEqual([true])
})

it('reports each move to and from the background once', () => {
    expect(recordValues(['inactive', 'background', 'inactive', 'active'])).toEqual([
        true,
        false,
        true,
    ])
})
