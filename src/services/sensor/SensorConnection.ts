import { Base64 } from 'js-base64'
import noop from 'lodash/noop'
import {
    type BleError,
    BleErrorCode,
    type Characteristic,
    type Subscription,
} from 'react-native-ble-plx'

import type { SensorEvents } from '@ripline/types/sensor'

import type { SensorBleManager } from './bleTypes'
import { HistoryRequester } from './HistoryRequester'
import type { DecoderEvent, LaunchDecoder } from './LaunchDecoder'
import {
    COMMAND_BYTES,
    type CommandName,
    NOTIFY_CHARACTERISTIC_UUID,
    SERVICE_UUID,
    WRITE_CHARACTERISTIC_UUID,
} from './protocol'

// Without a timeout, iOS waits indefinitely.
const CONNECTION_TIMEOUT_MS = 8000

/** The monitor receives these on every disconnection, which `onDeviceDisconnected` reports. */
const DISCONNECTION_ERROR_CODES = [BleErrorCode.DeviceDisconnected, BleErrorCode.OperationCancelled]

type ConnectionListeners = Pick<SensorEvents, 'reading' | 'battery' | 'connectionLost'>

/** One link to a sensor, with its subscriptions and timers. It cannot be reopened. */
export class SensorConnection {
    private readonly historyRequester = new HistoryRequester(() => this.sendCommand('readHistory'))
    private subscriptions: Subscription[] = []
    private commandCharacteristicUuid = WRITE_CHARACTERISTIC_UUID
    private hasRequestedStatus = false
    private isClosed = false

    constructor(
        private readonly manager: SensorBleManager,
        private readonly deviceId: string,
        private readonly decoder: LaunchDecoder,
        private readonly listeners: ConnectionListeners,
    ) {}

    /** Rejects when the attempt fails or `close` interrupts it, and then leaves no link open. */
    async open(): Promise<void> {
        try {
            this.assertNotClosed()
            await this.manager.connectToDevice(this.deviceId, { timeout: CONNECTION_TIMEOUT_MS })
            this.assertNotClosed()
            this.commandCharacteristicUuid = await this.discoverCommandCharacteristic()
            this.assertNotClosed()
            this.subscribe()
        } catch (error) {
            await this.close()
            throw error
        }
        this.historyRequester.requestNow()
    }

    /** Never rejects. No listener is called afterwards. */
    async close(): Promise<void> {
        this.isClosed = true
        this.historyRequester.reset()
        this.subscriptions.forEach(subscription => subscription.remove())
        this.subscriptions = []
        // Rejects when the device is already disconnected.
        await this.manager.cancelDeviceConnection(this.deviceId).catch(noop)
    }

    private assertNotClosed(): void {
        if (this.isClosed) {
            throw new Error(`Connection to deviceId ${this.deviceId} was cancelled`)
        }
    }

    /** Some compatible meters have no write characteristic and take commands on the notify one. */
    private async discoverCommandCharacteristic(): Promise<string> {
        await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.deviceId)
        const characteristics = await this.manager.characteristicsForDevice(
            this.deviceId,
            SERVICE_UUID,
        )
        return characteristics.some(({ uuid }) => uuid === WRITE_CHARACTERISTIC_UUID)
            ? WRITE_CHARACTERISTIC_UUID
            : NOTIFY_CHARACTERISTIC_UUID
    }

    /** Runs after the attempt, because `onDeviceDisconnected` also fires for a failed one. */
    private subscribe(): void {
        this.decoder.startConnection()
        this.subscriptions.push(
            this.manager.onDeviceDisconnected(this.deviceId, () => this.handleLinkLoss()),
            this.manager.monitorCharacteristicForDevice(
                this.deviceId,
                SERVICE_UUID,
                NOTIFY_CHARACTERISTIC_UUID,
                (error, characteristic) => this.handleNotification(error, characteristic),
            ),
        )
    }

    private handleNotification(error: BleError | null, characteristic: Characteristic | null) {
        if (error && !DISCONNECTION_ERROR_CODES.includes(error.errorCode)) {
            // The monitor has ended, so this link can deliver no more launches.
            this.handleLinkLoss()
        } else if (characteristic?.value && !this.isClosed) {
            const frame = Base64.toUint8Array(characteristic.value)
            this.decoder.decodeFrame(frame).forEach(event => this.handleDecoderEvent(event))
        }
    }

    private handleDecoderEvent(event: DecoderEvent): void {
        // A listener may have closed the connection during an earlier event of the same frame.
        if (this.isClosed) {
            return
        }
        switch (event.type) {
            case 'launch':
                return this.listeners.reading(event.rpm)
            case 'battery':
                return this.listeners.battery(event.percent)
            case 'historyOutdated':
                return this.historyRequester.requestAfterTimeout()
            case 'historyRejected':
                return this.historyRequester.requestNow()
            case 'historyAccepted':
                this.historyRequester.reset()
                return this.requestStatusOnce()
        }
    }

    /** Follows the history, because a status frame before the first set resembles a live launch. */
    private requestStatusOnce(): void {
        if (!this.hasRequestedStatus) {
            this.hasRequestedStatus = true
            this.sendCommand('readStatus')
        }
    }

    private handleLinkLoss(): void {
        if (!this.isClosed) {
            void this.close()
            this.listeners.connectionLost()
        }
    }

    /** The only write to the sensor. A failed write is equivalent to a lost reply. */
    private sendCommand(commandName: CommandName): void {
        this.manager
            .writeCharacteristicWithoutResponseForDevice(
                this.deviceId,
                SERVICE_UUID,
                this.commandCharacteristicUuid,
                Base64.fromUint8Array(Uint8Array.of(COMMAND_BYTES[commandName])),
            )
            .catch(noop)
    }
}
