import type { BleManager } from 'react-native-ble-plx'

/** The part of react-native-ble-plx's manager that the app uses. */
export type SensorBleManager = Pick<
    BleManager,
    | 'state'
    | 'onStateChange'
    | 'startDeviceScan'
    | 'stopDeviceScan'
    | 'connectToDevice'
    | 'discoverAllServicesAndCharacteristicsForDevice'
    | 'characteristicsForDevice'
    | 'monitorCharacteristicForDevice'
    | 'writeCharacteristicWithoutResponseForDevice'
    | 'onDeviceDisconnected'
    | 'cancelDeviceConnection'
>

/** The runtime permissions that react-native-ble-plx does not request itself. */
export interface BluetoothPermissions {
    /** Shows the system's prompt if it is due. Resolves with whether all are granted. */
    request(): Promise<boolean>
    /** Resolves with whether all are granted, without a prompt. */
    check(): Promise<boolean>
}
