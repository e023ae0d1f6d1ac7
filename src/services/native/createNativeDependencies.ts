import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Image } from 'react-native'
import { BleManager } from 'react-native-ble-plx'

import { BleSensorClient } from '@ripline/services/sensor/BleSensorClient'
import { createBluetoothPermissions } from '@ripline/services/sensor/bluetoothPermissions'
import type { ApiClient } from '@ripline/types/api'
import type { AppDependencies } from '@ripline/types/dependencies'

import { connectivityMonitor } from './connectivityMonitor'
import { fileSharer } from './fileSharer'
import { foregroundMonitor } from './foregroundMonitor'
import { haptics } from './haptics'
import InlineDatePicker from './InlineDatePicker'
import { keepAwake } from './keepAwake'
import { keychainTokenStore } from './keychainTokenStore'
import { systemSettings } from './systemSettings'

/** Assembles the phone's dependencies. It is separate from index.js so that it is type-checked. */
export function createNativeDependencies(apiClient: ApiClient): AppDependencies {
    return {
        apiClient,
        tokenStore: keychainTokenStore,
        keyValueStore: createAsyncStorage('ripline'),
        connectivity: connectivityMonitor,
        foreground: foregroundMonitor,
        sensorClient: new BleSensorClient(() => new BleManager(), createBluetoothPermissions()),
        haptics,
        keepAwake,
        fileSharer,
        systemSettings,
        prefetchImage: url => Image.prefetch(url),
        DatePicker: InlineDatePicker,
    }
}
