import type { SensorAvailability, SensorDevice } from '@ripline/types/sensor'

export const SCAN_DURATION_SECONDS = 10
export const RECONNECT_ATTEMPT_COUNT = 3
export const RECONNECT_INTERVAL_MS = 2000

export type ScanFailureReason = Exclude<SensorAvailability, 'ready'> | 'failed'

export type SessionEndReason = 'requested' | 'background' | 'connectionLost'

export type SensorState =
    /** The permission prompt may be open. */
    | { phase: 'checkingAccess' }
    /** The screen was hidden before a session began. The search resumes when it shows again. */
    | { phase: 'paused' }
    | { phase: 'unavailable'; reason: ScanFailureReason }
    | { phase: 'scanning'; devices: SensorDevice[]; remainingSeconds: number }
    | { phase: 'scanFinished'; devices: SensorDevice[] }
    | { phase: 'connecting'; device: SensorDevice }
    | { phase: 'connectionFailed'; device: SensorDevice }
    | { phase: 'connected' }
    | { phase: 'reconnecting'; attemptNumber: number }
    | { phase: 'ended'; reason: SessionEndReason }

export type SensorPhase = SensorState['phase']

export type SensorStateIn<Phase extends SensorPhase> = Extract<SensorState, { phase: Phase }>

export function isSessionLive(
    state: SensorState,
): state is SensorStateIn<'connected' | 'reconnecting'> {
    return state.phase === 'connected' || state.phase === 'reconnecting'
}

export function isBluetoothInUse(state: SensorState): boolean {
    return state.phase === 'scanning' || state.phase === 'connecting' || isSessionLive(state)
}

/** Keeps the order of discovery, so that no row moves under the player's finger. */
export function upsertDevice(devices: SensorDevice[], device: SensorDevice): SensorDevice[] {
    return devices.some(({ id }) => id === device.id)
        ? devices.map(listedDevice => (listedDevice.id === device.id ? device : listedDevice))
        : [...devices, device]
}
