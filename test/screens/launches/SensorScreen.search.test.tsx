import { act, screen } from '@testing-library/react-native'

import { saveUserValues } from '@ripline/store/userData/userDataThunks'

import { FAKE_SENSOR_DEVICE } from '../../fakes/FakeSensorClient'
import { createSignedInPhone } from '../../support/phones'
import { advanceTime, press } from '../../support/renderApp'
import { listStoredSpeeds, startSearch, startSession } from './launchScreens'

let phone: Awaited<ReturnType<typeof createSignedInPhone>>

beforeEach(async () => {
    jest.useFakeTimers()
    phone = await createSignedInPhone()
})

it.each([
    ['permissionDenied', 'Allow Bluetooth access'],
    ['bluetoothOff', 'Turn on Bluetooth'],
    ['locationOff', 'Turn on Location'],
    ['unsupported', 'Bluetooth is not available'],
] as const)('explains %s and offers manual entry', async (availability, expectedTitle) => {
    phone.sensorClient.setAvailability(availability)

    await startSearch(phone)

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Manual entry' })).toBeOnTheScreen()
})

it('links to the system settings when the permission is denied', async () => {
    phone.sensorClient.setAvailability('permissionDenied')
    await startSearch(phone)

    await press('Open settings')

    expect(phone.openedSettingsCount).toBe(1)
})

it('scans when the permission prompt passes through the background', async () => {
    const closePrompt = phone.sensorClient.holdPermissionPrompt()
    await startSearch(phone)

    act(() => phone.foreground.setValue(false))
    act(() => phone.foreground.setValue(true))
    closePrompt()
    await advanceTime()

    expect(phone.sensorClient.isScanning).toBe(true)
    expect(listStoredSpeeds(phone)).toEqual([])
})

it('offers Retry when no sensor is found', async () => {
    phone.sensorClient.setNearbyDevices([])
    await startSearch(phone)
    await advanceTime(10_000)
    expect(screen.getByRole('heading', { name: 'No sensor found' })).toBeOnTheScreen()
    phone.sensorClient.setNearbyDevices([FAKE_SENSOR_DEVICE])

    await press('Retry')

    expect(screen.getByText('Strong signal · −52 dBm')).toBeOnTheScreen()
})

it('lists the remembered sensor first', async () => {
    const lastSensor = { id: 'mine', name: 'BEYBLADE_TOOL02' }
    await phone.dispatch(saveUserValues({ lastSensor }))
    phone.sensorClient.setNearbyDevices([FAKE_SENSOR_DEVICE, { ...lastSensor, rssi: -90 }])

    await startSearch(phone)

    expect(screen.getAllByRole('button', { name: /BEYBLADE/ })[0]).toHaveTextContent(
        /BEYBLADE_TOOL02Last used/,
    )
})

it('retries a failed connection', async () => {
    phone.sensorClient.setShouldFailConnections(true)
    await startSession(phone)
    expect(screen.getByRole('heading', { name: 'Could not connect' })).toBeOnTheScreen()
    phone.sensorClient.setShouldFailConnections(false)

    await press('Retry')

    expect(screen.getByLabelText('Sensor battery: 96%')).toBeOnTheScreen()
})

it('searches again when the player cancels a connection', async () => {
    phone.sensorClient.hangNextConnection()
    await startSession(phone)

    await press('Cancel')

    expect(screen.getByRole('heading', { name: 'Searching…' })).toBeOnTheScreen()
})

it('explains a scan that fails', async () => {
    await startSearch(phone)

    act(() => phone.sensorClient.failScan())

    expect(screen.getByRole('heading', { name: 'Could not search' })).toBeOnTheScreen()
})

it('stops the scan when the player leaves for manual entry', async () => {
    await startSearch(phone)

    await press('Manual entry')

    expect(phone.sensorClient.isScanning).toBe(false)
})
