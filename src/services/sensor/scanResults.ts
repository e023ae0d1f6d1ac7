import { type BleError, BleErrorCode, type Device } from 'react-native-ble-plx'

import type { SensorDevice, SensorEvents } from '@ripline/types/sensor'

import { DEVICE_NAME_PREFIX, SERVICE_UUID } from './protocol'

type ScanFailureReason = Parameters<SensorEvents['scanFailed']>[0]

const UNNAMED_SENSOR_NAME = 'Launcher sensor'
const MIN_RSSI_CHANGE_DB = 4

const FAILURE_REASON_BY_ERROR_CODE: Partial<Record<BleErrorCode, ScanFailureReason>> = {
    [BleErrorCode.BluetoothUnsupported]: 'unsupported',
    [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
    [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
    [BleErrorCode.LocationServicesDisabled]: 'locationOff',
}

export function getScanFailureReason(error: BleError): ScanFailureReason {
    return FAILURE_REASON_BY_ERROR_CODE[error.errorCode] ?? 'failed'
}

/** Returns null unless `device` is a launcher sensor with a measured signal strength. */
export function parseSensorDevice(device: Device): SensorDevice | null {
    const { id, localName, name, rssi, serviceUUIDs } = device
    const isSensor =
        [localName, name].some(candidate => candidate?.startsWith(DEVICE_NAME_PREFIX)) ||
        serviceUUIDs?.some(uuid => uuid.toLowerCase() === SERVICE_UUID)
    // iOS reports 127 when it has no measurement.
    if (!isSensor || rssi === null || rssi > 0) {
        return null
    }
    return { id, name: localName || name || UNNAMED_SENSOR_NAME, rssi }
}

/** A sensor advertises many times a second; only a visible change is worth a render. */
export function hasDeviceChanged(previous: SensorDevice, current: SensorDevice): boolean {
    return (
        previous.name !== current.name ||
        Math.abs(previous.rssi - current.rssi) >= MIN_RSSI_CHANGE_DB
    )
}
