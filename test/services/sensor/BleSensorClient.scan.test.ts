import { BleErrorCode, State } from 'react-native-ble-plx'

import { SERVICE_UUID } from '../../fakes/FakeBleManager'
import { createTestClient } from './createTestClient'

describe('access', () => {
    it('does not create the manager, which prompts on iOS, before access is requested', async () => {
        const { client, createManager } = createTestClient()
        client.stopScan()
        await client.disconnect()
        expect(createManager).not.toHaveBeenCalled()
    })

    it('reports a denied runtime permission', async () => {
        const { client } = createTestClient({ isPermissionGranted: false })
        expect(await client.requestAccess()).toBe('permissionDenied')
    })

    it.each([
        [State.PoweredOn, 'ready'],
        [State.PoweredOff, 'bluetoothOff'],
        [State.Unauthorized, 'permissionDenied'],
        [State.Unsupported, 'unsupported'],
    ])('reports the adapter state %s as %s', async (state, expectedAvailability) => {
        const { client, manager } = createTestClient()
        manager.adapterState = state
        expect(await client.requestAccess()).toBe(expectedAvailability)
        expect(manager.listenerCount).toBe(0)
    })

    it('waits without a timeout while the adapter state is transient', async () => {
        jest.useFakeTimers()
        const { client, manager } = createTestClient()
        manager.adapterState = State.Unknown
        const availability = client.requestAccess()
        await jest.advanceTimersByTimeAsync(600_000)
        manager.setAdapterState(State.Resetting)
        manager.setAdapterState(State.PoweredOn)
        expect(await availability).toBe('ready')
    })

    it('reports Bluetooth as off when the adapter state cannot be read', async () => {
        const { client, manager } = createTestClient()
        jest.spyOn(manager, 'state').mockRejectedValue(new Error('State read failed'))
        expect(await client.requestAccess()).toBe('bluetoothOff')
    })

    it('checks access without a prompt', async () => {
        const { client, permissions } = createTestClient()
        expect(await client.checkAccess()).toBe('ready')
        expect(permissions.request).not.toHaveBeenCalled()
    })
})

describe('scanning', () => {
    it.each([
        ['its local name', { localName: 'BEYBLADE_TOOL01' }, 'BEYBLADE_TOOL01'],
        ['its name', { name: 'BEYBLADE_TOOL01' }, 'BEYBLADE_TOOL01'],
        ['its service when renamed', { name: 'Meter', serviceUUIDs: [SERVICE_UUID] }, 'Meter'],
        ['its service when unnamed', { serviceUUIDs: [SERVICE_UUID] }, 'Launcher sensor'],
    ])('finds a sensor by %s', (_, advertisement, expectedName) => {
        const { client, manager, events } = createTestClient()
        client.startScan()
        manager.advertise(advertisement)
        expect(events.deviceFound).toEqual([{ id: 'sensor-1', name: expectedName, rssi: -60 }])
    })

    it('ignores other devices', () => {
        const { client, manager, events } = createTestClient()
        client.startScan()
        manager.advertise({ name: 'Headphones' })
        expect(events.deviceFound).toEqual([])
    })

    it('reports a sensor again only when its measured signal changes by 4 dB', () => {
        const { client, manager, events } = createTestClient()
        client.startScan()
        for (const rssi of [-60, -61, 127, null, -63, -64]) {
            manager.advertise({ name: 'BEYBLADE_TOOL01', rssi })
        }
        expect(events.deviceFound.map(device => device.rssi)).toEqual([-60, -64])
    })

    it('reports a sensor in each scan', () => {
        const { client, manager, events } = createTestClient()
        client.startScan()
        manager.advertise({ name: 'BEYBLADE_TOOL01' })
        client.startScan()
        manager.advertise({ name: 'BEYBLADE_TOOL01' })
        expect(events.deviceFound).toHaveLength(2)
    })

    it('leaves no listener after a restarted scan stops', () => {
        const { client, manager } = createTestClient()
        client.startScan()
        client.startScan()
        client.stopScan()
        expect(manager.listenerCount).toBe(0)
    })

    it.each([
        [BleErrorCode.BluetoothUnauthorized, 'permissionDenied'],
        [BleErrorCode.BluetoothPoweredOff, 'bluetoothOff'],
        [BleErrorCode.LocationServicesDisabled, 'locationOff'],
        [BleErrorCode.ScanStartFailed, 'failed'],
    ])('stops on error %i and reports %s', (errorCode, expectedReason) => {
        const { client, manager, events } = createTestClient()
        client.startScan()
        manager.failScan(errorCode)
        expect(events.scanFailed).toEqual([expectedReason])
        expect(manager.listenerCount).toBe(0)
    })
})
