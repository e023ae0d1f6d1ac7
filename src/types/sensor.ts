/** A launcher sensor found by a scan. */
export interface SensorDevice {
    id: string
    name: string
    /** Signal strength in dBm. */
    rssi: number
}

export type SensorAvailability =
    | 'ready'
    | 'permissionDenied'
    | 'bluetoothOff'
    | 'locationOff'
    | 'unsupported'

export interface SensorEvents {
    deviceFound: (device: SensorDevice) => void
    /** The scan stopped by itself. The reason is `failed` when no availability explains it. */
    scanFailed: (reason: Exclude<SensorAvailability, 'ready'> | 'failed') => void
    /** One event per launch. `rpm` is the sensor's value and may be out of the valid range. */
    reading: (rpm: number) => void
    battery: (percent: number) => void
    /** The link dropped. `disconnect` and a failed `connect` do not emit it. */
    connectionLost: () => void
}

/** The launcher sensor. Scan duration and reconnect policy belong to the caller. */
export interface SensorClient {
    /** Shows the system's permission prompt if it is due, then reports whether a scan can start. */
    requestAccess(): Promise<SensorAvailability>
    /** Reports whether a scan can start, without a prompt. Valid after `requestAccess`. */
    checkAccess(): Promise<SensorAvailability>
    startScan(): void
    stopScan(): void
    /** Connects. Launches that the sensor stored earlier are not reported. */
    connect(deviceId: string): Promise<void>
    /** Connects again after `connectionLost` and reports the launches missed in between. */
    reconnect(): Promise<void>
    /** Ends the connection or the attempt in progress. Never rejects. */
    disconnect(): Promise<void>
    /** Returns a function that removes the listener. */
    addListener<EventName extends keyof SensorEvents>(
        eventName: EventName,
        listener: SensorEvents[EventName],
    ): () => void
}
