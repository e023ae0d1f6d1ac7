import { PermissionsAndroid, Platform } from 'react-native'

import { createBluetoothPermissions } from '@ripline/services/sensor/bluetoothPermissions'

const SCAN = 'android.permission.BLUETOOTH_SCAN'
const CONNECT = 'android.permission.BLUETOOTH_CONNECT'
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION'

function createAndroidPermissions(apiLevel, statuses) {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(statuses)
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(
        async permission => statuses[permission] === 'granted',
    )
    return createBluetoothPermissions()
}

afterEach(() => jest.restoreAllMocks())

it.each([
    [31, { [SCAN]: 'granted', [CONNECT]: 'granted' }],
    [30, { [LOCATION]: 'granted' }],
])('requests only the permissions of API level %i', async (apiLevel, statuses) => {
    expect(await createAndroidPermissions(apiLevel, statuses).request()).toBe(true)
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(Object.keys(statuses))
})

it.each(['request', 'check'])('%s is false when one permission is denied', async methodName => {
    const statuses = { [SCAN]: 'granted', [CONNECT]: 'never_ask_again' }
    expect(await createAndroidPermissions(34, statuses)[methodName]()).toBe(false)
})

it('leaves the prompt to the manager on iOS', async () => {
    expect(await createBluetoothPermissions().request()).toBe(true)
})
