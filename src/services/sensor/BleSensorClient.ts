import { Mutex } from 'async-mutex'
import EventEmitter from 'eventemitter3'
import noop from 'lodash/noop'
import once from 'lodash/once'
import { type BleError, type Device, ScanMode } from 'react-native-ble-plx'

import type {
    SensorAvailability,
    SensorClient,
    SensorDevice,
    SensorEvents,
} from '@ripline/types/sensor'

import { waitForAdapterAvailability } from './adapterAvailability'
import type { BluetoothPermissions, SensorBleManager } from './bleTypes'
import { LaunchDecoder } from './LaunchDecoder'
import { getScanFailureReason, hasDeviceChanged, parseSensorDevice } from './scanResults'
import { SensorConnection } from './SensorConnection'

/** The state that lasts from `connect` to `disconnect`, across dropped links. */
interface SensorSession {
    deviceId: string
    decoder: LaunchDecoder
    connection?: SensorConnection
}

/** The phone's `SensorClient`, on react-native-ble-plx. */
export class BleSensorClient implements SensorClient {
    private readonly emitter = new EventEmitter<SensorEvents>()
    /** A cancelled attempt disconnects the device as it ends, so the next one must wait for it. */
    private readonly attemptMutex = new Mutex()
    private readonly scannedDevicesById = new Map<string, SensorDevice>()
    private readonly getManager: () => SensorBleManager
    private isScanning = false
    private session: SensorSession | null = null

    /** `createManager` is called on first use, because it shows the permission prompt on iOS. */
    constructor(
        createManager: () => SensorBleManager,
        private readonly permissions: BluetoothPermissions,
    ) {
        this.getManager = once(createManager)
    }

    async requestAccess(): Promise<SensorAvailability> {
        return this.getAvailability(await this.permissions.request())
    }

    async checkAccess(): Promise<SensorAvailability> {
        return this.getAvailability(await this.permissions.check())
    }

    startScan(): void {
        // A second `startDeviceScan` would leak the first listener.
        this.stopScan()
        this.isScanning = true
        // No service filter: the sensor is not known to advertise its service UUID.
        this.getManager()
            .startDeviceScan(
                null,
                { scanMode: ScanMode.LowLatency, allowDuplicates: true },
                (error, device) => this.handleScanResult(error, device),
            )
            .catch((error: BleError) => this.handleScanResult(error, null))
    }

    stopScan(): void {
        if (this.isScanning) {
            this.isScanning = false
            this.scannedDevicesById.clear()
            // Rejects only when the adapter cannot scan, and then no scan is running.
            this.getManager().stopDeviceScan().catch(noop)
        }
    }

    async connect(deviceId: string): Promise<void> {
        const previousConnection = this.session?.connection
        this.session = { deviceId, decoder: new LaunchDecoder(), connection: previousConnection }
        await this.replaceConnection(this.session)
    }

    async reconnect(): Promise<void> {
        if (!this.session) {
            throw new Error('reconnect requires an earlier connect without a disconnect')
        }
        await this.replaceConnection(this.session)
    }

    async disconnect(): Promise<void> {
        const connection = this.session?.connection
        this.session = null
        await connection?.close()
    }

    addListener<EventName extends keyof SensorEvents>(
        eventName: EventName,
        listener: SensorEvents[EventName],
    ): () => void {
        // eventemitter3's types cannot relate a generic event name to its listener.
        const eventListener = listener as EventEmitter.EventListener<SensorEvents, EventName>
        this.emitter.on(eventName, eventListener)
        return () => {
            this.emitter.off(eventName, eventListener)
        }
    }

    private async getAvailability(isPermissionGranted: boolean): Promise<SensorAvailability> {
        return isPermissionGranted
            ? waitForAdapterAvailability(this.getManager())
            : 'permissionDenied'
    }

    private handleScanResult(error: BleError | null, scannedDevice: Device | null): void {
        if (!this.isScanning) {
            return
        }
        if (error) {
            this.stopScan()
            this.emitter.emit('scanFailed', getScanFailureReason(error))
            return
        }

        const device = scannedDevice && parseSensorDevice(scannedDevice)
        if (!device) {
            return
        }
        const previousDevice = this.scannedDevicesById.get(device.id)
        if (!previousDevice || hasDeviceChanged(previousDevice, device)) {
            this.scannedDevicesById.set(device.id, device)
            this.emitter.emit('deviceFound', device)
        }
    }

    private async replaceConnection(session: SensorSession): Promise<void> {
        const previousClosure = session.connection?.close()
        const connection = new SensorConnection(
            this.getManager(),
            session.deviceId,
            session.decoder,
            {
                reading: rpm => this.emitter.emit('reading', rpm),
                battery: percent => this.emitter.emit('battery', percent),
                connectionLost: () => this.emitter.emit('connectionLost'),
            },
        )
        session.connection = connection
        await this.attemptMutex.runExclusive(async () => {
            await previousClosure
            await connection.open()
        })
    }
}
