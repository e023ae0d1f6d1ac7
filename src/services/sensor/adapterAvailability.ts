import { State } from 'react-native-ble-plx'

import type { SensorAvailability } from '@ripline/types/sensor'

import type { SensorBleManager } from './bleTypes'

/** `Unknown` and `Resetting` are transient, so they have no entry. */
const AVAILABILITY_BY_STATE: Partial<Record<State, SensorAvailability>> = {
    [State.PoweredOn]: 'ready',
    [State.PoweredOff]: 'bluetoothOff',
    [State.Unauthorized]: 'permissionDenied',
    [State.Unsupported]: 'unsupported',
}

/** Has no timeout: on iOS the state stays `Unknown` while the permission prompt is open. */
export function waitForAdapterAvailability(manager: SensorBleManager): Promise<SensorAvailability> {
    return new Promise(resolve => {
        const handleState = (state: State) => {
            const availability = AVAILABILITY_BY_STATE[state]
            if (availability) {
                subscription.remove()
                resolve(availability)
            }
        }
        // The `emitCurrentState` option would leave a failed read as an unhandled rejection.
        const subscription = manager.onStateChange(handleState)
        manager.state().then(handleState, () => handleState(State.PoweredOff))
    })
}
