import { type Permission, PermissionsAndroid, Platform } from 'react-native'

import type { BluetoothPermissions } from './bleTypes'

const ANDROID_12_API_LEVEL = 31

function listAndroidPermissions(apiLevel: number): Permission[] {
    return apiLevel >= ANDROID_12_API_LEVEL
        ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
        : ['android.permission.ACCESS_FINE_LOCATION']
}

export function createBluetoothPermissions(): BluetoothPermissions {
    if (Platform.OS !== 'android') {
        // iOS prompts when the manager is created and reports a denial as the adapter's state.
        return { request: async () => true, check: async () => true }
    }

    const permissions = listAndroidPermissions(Platform.Version)
    return {
        async request() {
            const statuses = await PermissionsAndroid.requestMultiple(permissions)
            return permissions.every(permission => statuses[permission] === 'granted')
        },
        async check() {
            const results = await Promise.all(
                permissions.map(permission => PermissionsAndroid.check(permission)),
            )
            return results.every(isGranted => isGranted)
        },
    }
}
