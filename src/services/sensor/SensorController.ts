import type { AppDependencies } from '@ripline/types/dependencies'
import type { SensorAvailability, SensorClient, SensorDevice } from '@ripline/types/sensor'

import {
    isBluetoothInUse,
    isSessionLive,
    RECONNECT_ATTEMPT_COUNT,
    RECONNECT_INTERVAL_MS,
    SCAN_DURATION_SECONDS,
    type SensorState,
    type SessionEndReason,
    upsertDevice,
} from './sensorState'

type SensorDependencies = Pick<AppDependencies, 'sensorClient' | 'foreground' | 'keepAwake'>

export interface SensorListeners {
    onStateChange: (state: SensorState) => void
    /** Called before the state becomes `connected`, and not for a reconnection. */
    onSessionStart: (device: SensorDevice) => void
    onReading: (rpm: number) => void
    onBattery: (percent: number) => void
}

/** The state machine of a sensor session, from the permission prompt to the disconnection. */
export class SensorController {
    private readonly client: SensorClient
    private state: SensorState = { phase: 'checkingAccess' }
    private timer?: ReturnType<typeof setTimeout>
    private unsubscribeFunctions: (() => void)[] = []
    private isForeground = true
    private isScreenFocused = true

    constructor(
        private readonly dependencies: SensorDependencies,
        private readonly listeners: SensorListeners,
    ) {
        this.client = dependencies.sensorClient
    }

    start(): void {
        this.unsubscribeFunctions = [
            this.client.addListener('deviceFound', device => this.handleDeviceFound(device)),
            this.client.addListener('scanFailed', reason => {
                this.enterState({ phase: 'unavailable', reason })
            }),
            this.client.addListener('reading', this.listeners.onReading),
            this.client.addListener('battery', this.listeners.onBattery),
            this.client.addListener('connectionLost', () => this.scheduleReconnect(1)),
            this.dependencies.foreground.subscribe(isForeground => {
                this.isForeground = isForeground
                this.handleVisibilityChange('background')
            }),
        ]
        this.startSearch()
    }

    /** Leaves no listener, timer, scan or link. */
    stop(): void {
        this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
        this.endSession()
    }

    setScreenFocused(isScreenFocused: boolean): void {
        this.isScreenFocused = isScreenFocused
        this.handleVisibilityChange('requested')
    }

    /** Shows the permission prompt if it is due, then scans. */
    startSearch(): void {
        void this.scanIfAvailable(() => this.client.requestAccess())
    }

    async connect(device: SensorDevice): Promise<void> {
        if (this.state.phase === 'connecting' || isSessionLive(this.state)) {
            return
        }
        const state = this.enterState({ phase: 'connecting', device })
        const isConnected = await isFulfilled(this.client.connect(device.id))
        if (this.state !== state) {
            return
        }
        if (isConnected) {
            this.listeners.onSessionStart(device)
            this.enterState({ phase: 'connected' })
        } else {
            await this.reportConnectionFailure(device)
        }
    }

    endSession(reason: SessionEndReason = 'requested'): void {
        this.enterState({ phase: 'ended', reason })
    }

    /**
     * Releases what the previous state held and the new one does not need. An asynchronous step
     * compares the returned state with the current one to detect that it was superseded.
     */
    private enterState(state: SensorState): SensorState {
        const previousState = this.state
        clearTimeout(this.timer)
        this.setState(state)
        if (previousState.phase === 'scanning') {
            this.client.stopScan()
        }
        if (isBluetoothInUse(state)) {
            this.dependencies.keepAwake.activate()
        } else if (isBluetoothInUse(previousState)) {
            this.dependencies.keepAwake.deactivate()
            void this.client.disconnect()
        }
        return state
    }

    private get isVisible(): boolean {
        return this.isForeground && this.isScreenFocused
    }

    private setState(state: SensorState): void {
        this.state = state
        this.listeners.onStateChange(state)
    }

    private async scanIfAvailable(getAvailability: () => Promise<SensorAvailability>) {
        const state = this.enterState({ phase: 'checkingAccess' })
        const availability = await getAvailability().catch(() => 'failed' as const)
        if (this.state !== state) {
            return
        }
        if (availability !== 'ready') {
            this.enterState({ phase: 'unavailable', reason: availability })
        } else if (!this.isVisible) {
            this.enterState({ phase: 'paused' })
        } else {
            const remainingSeconds = SCAN_DURATION_SECONDS
            this.enterState({ phase: 'scanning', devices: [], remainingSeconds })
            this.timer = setTimeout(() => this.advanceScanCountdown(), 1000)
            this.client.startScan()
        }
    }

    private advanceScanCountdown(): void {
        if (this.state.phase !== 'scanning') {
            return
        }
        const { devices, remainingSeconds } = this.state
        if (remainingSeconds === 1) {
            this.enterState({ phase: 'scanFinished', devices })
        } else {
            this.setState({ ...this.state, remainingSeconds: remainingSeconds - 1 })
            this.timer = setTimeout(() => this.advanceScanCountdown(), 1000)
        }
    }

    private handleDeviceFound(device: SensorDevice): void {
        if (this.state.phase === 'scanning') {
            this.setState({ ...this.state, devices: upsertDevice(this.state.devices, device) })
        }
    }

    /** Bluetooth may have been turned off since the scan, which is the more useful message. */
    private async reportConnectionFailure(device: SensorDevice): Promise<void> {
        const { state } = this
        const availability = await this.client.checkAccess().catch(() => 'ready' as const)
        if (this.state === state) {
            this.enterState(
                availability === 'ready'
                    ? { phase: 'connectionFailed', device }
                    : { phase: 'unavailable', reason: availability },
            )
        }
    }

    private scheduleReconnect(attemptNumber: number): void {
        if (attemptNumber > RECONNECT_ATTEMPT_COUNT) {
            this.endSession('connectionLost')
            return
        }
        const state = this.enterState({ phase: 'reconnecting', attemptNumber })
        this.timer = setTimeout(async () => {
            const isConnected = await isFulfilled(this.client.reconnect())
            if (this.state !== state) {
                return
            }
            if (isConnected) {
                this.enterState({ phase: 'connected' })
            } else {
                this.scheduleReconnect(attemptNumber + 1)
            }
        }, RECONNECT_INTERVAL_MS)
    }

    /** `checkingAccess` ignores the change: Android reports its permission prompt as background. */
    private handleVisibilityChange(endReason: SessionEndReason): void {
        const { state } = this
        if (this.isVisible) {
            if (state.phase === 'paused' || state.phase === 'unavailable') {
                // A request here would prompt again each time that the prompt closes.
                void this.scanIfAvailable(() => this.client.checkAccess())
            }
        } else if (isSessionLive(state)) {
            this.endSession(endReason)
        } else if (isBluetoothInUse(state)) {
            this.enterState({ phase: 'paused' })
        }
    }
}

function isFulfilled(promise: Promise<void>): Promise<boolean> {
    return promise.then(
        () => true,
        () => false,
    )
}
