import EventEmitter from 'eventemitter3'
import { Base64 } from 'js-base64'
import { BleErrorCode, State } from 'react-native-ble-plx'

import { buildHistoryFrames, buildLaunchFrames, buildStatusFrame } from '../factories/sensorFrames'

export const SERVICE_UUID = '55c40000-f8eb-11ec-b939-0242ac120002'
export const WRITE_UUID = '55c4f001-f8eb-11ec-b939-0242ac120002'
export const NOTIFY_UUID = '55c4f002-f8eb-11ec-b939-0242ac120002'

type Listener = (...parameters: unknown[]) => void

/** react-native-ble-plx's manager with one sensor in range, and its behaviour on disconnection. */
export class FakeBleManager {
    adapterState = State.PoweredOn
    characteristicUuids = [WRITE_UUID, NOTIFY_UUID]
    /** Every launch that the sensor has stored. */
    rpms: number[] = []
    isConnected = false
    isReplying = true
    shouldFailConnections = false
    /** `connectToDevice` completes after this promise. */
    connectionDelay = Promise.resolve()
    readonly writes: { characteristicUuid: string; bytes: number[] }[] = []

    private readonly emitter = new EventEmitter()

    get listenerCount() {
        return this.emitter.eventNames().flatMap(name => this.emitter.listeners(name)).length
    }

    async state() {
        return this.adapterState
    }

    onStateChange(listener: Listener) {
        return this.subscribe('state', listener)
    }

    async startDeviceScan(_serviceUuids: unknown, _options: unknown, listener: Listener) {
        this.emitter.on('scan', listener)
    }

    /** Like the library, it removes only the most recent scan listener. */
    async stopDeviceScan() {
        const listener = this.emitter.listeners('scan').at(-1)
        if (listener) {
            this.emitter.off('scan', listener)
        }
    }

    async connectToDevice() {
        await this.connectionDelay
        if (this.shouldFailConnections) {
            this.emitter.emit('disconnection', null)
            throw new Error('Device connection failed')
        }
        this.isConnected = true
    }

    async discoverAllServicesAndCharacteristicsForDevice() {
        this.assertConnected()
    }

    async characteristicsForDevice(_deviceId: string, serviceUuid: string) {
        if (serviceUuid !== SERVICE_UUID || this.characteristicUuids.length === 0) {
            throw new Error(`Service ${serviceUuid} not found`)
        }
        return this.characteristicUuids.map(uuid => ({ uuid }))
    }

    monitorCharacteristicForDevice(
        _id: string,
        _service: string,
        uuid: string,
        listener: Listener,
    ) {
        const subscription = this.subscribe(uuid, listener)
        return {
            remove() {
                subscription.remove()
                listener({ errorCode: BleErrorCode.OperationCancelled }, null)
            },
        }
    }

    async writeCharacteristicWithoutResponseForDevice(
        _deviceId: string,
        _serviceUuid: string,
        characteristicUuid: string,
        value: string,
    ) {
        this.assertConnected()
        const bytes = [...Base64.toUint8Array(value)]
        this.writes.push({ characteristicUuid, bytes })
        await Promise.resolve()
        if (this.isReplying && bytes[0] === 0x74) {
            this.sendFrames(buildHistoryFrames({ rpms: this.rpms }))
        } else if (this.isReplying && bytes[0] === 0x51) {
            this.sendFrames([buildStatusFrame(this.rpms.length, 204)])
        }
    }

    onDeviceDisconnected(_deviceId: string, listener: Listener) {
        return this.subscribe('disconnection', listener)
    }

    async cancelDeviceConnection() {
        this.assertConnected()
        this.dropLink()
    }

    setAdapterState(state: State) {
        this.adapterState = state
        this.emitter.emit('state', state)
    }

    advertise(device: object) {
        const defaults = { id: 'sensor-1', name: null, localName: null, serviceUUIDs: null }
        this.emitter.emit('scan', null, { ...defaults, rssi: -60, ...device })
    }

    failScan(errorCode: BleErrorCode) {
        this.emitter.emit('scan', { errorCode }, null)
    }

    failMonitor(errorCode: BleErrorCode) {
        this.emitter.emit(NOTIFY_UUID, { errorCode }, null)
    }

    sendFrames(frames: Uint8Array[]) {
        for (const frame of this.isConnected ? frames : []) {
            this.emitter.emit(NOTIFY_UUID, null, { value: Base64.fromUint8Array(frame) })
        }
    }

    /** Stores a launch and, when connected, sends its frames. */
    recordLaunch(rpm: number) {
        this.rpms.push(rpm)
        this.sendFrames(buildLaunchFrames({ rpms: this.rpms }))
    }

    dropLink() {
        this.isConnected = false
        this.failMonitor(BleErrorCode.DeviceDisconnected)
        this.failMonitor(BleErrorCode.OperationCancelled)
        this.emitter.emit('disconnection', null)
    }

    private assertConnected() {
        if (!this.isConnected) {
            throw new Error('Device is not connected')
        }
    }

    private subscribe(eventName: string, listener: Listener) {
        this.emitter.on(eventName, listener)
        return { remove: () => this.emitter.off(eventName, listener) }
    }
}
