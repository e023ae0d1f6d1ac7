import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { DOUBLE_TAP_INTERVAL_MS } from '@ripline/hooks/useSingleSubmit'
import { signOut } from '@ripline/store/account/accountThunks'
import { selectSessions, selectSessionSummaries } from '@ripline/store/launches/launchSelectors'
import { saveUserValues } from '@ripline/store/userData/userDataThunks'

import { buildSessionRecords } from '../../factories/launchSessions'
import { comboFactory } from '../../factories/records'
import { FAKE_SENSOR_DEVICE } from '../../fakes/FakeSensorClient'
import { createSignedInPhone } from '../../support/phones'
import { advanceTime, press } from '../../support/renderApp'
import {
    changeTechnique,
    listLaunchRowLabels,
    listStoredSpeeds,
    openLaunchLog,
} from './launchScreens'

let phone: Awaited<ReturnType<typeof createSignedInPhone>>

beforeEach(async () => {
    jest.useFakeTimers()
    phone = await createSignedInPhone()
})

afterEach(() => jest.restoreAllMocks())

async function startSearch() {
    await openLaunchLog(phone)
    await press('Connect sensor')
}

async function startSession() {
    await startSearch()
    await press(/BEYBLADE_TOOL01/)
}

async function sendReadings(...rpmValues: number[]) {
    act(() => rpmValues.forEach(rpm => phone.sensorClient.sendReading(rpm)))
    await advanceTime()
}

async function endSession() {
    await press('End session')
    await advanceTime(DOUBLE_TAP_INTERVAL_MS)
}

describe('search', () => {
    it.each([
        ['permissionDenied', 'Allow Bluetooth access'],
        ['bluetoothOff', 'Turn on Bluetooth'],
        ['locationOff', 'Turn on Location'],
        ['unsupported', 'Bluetooth is not available'],
    ] as const)('explains %s and offers manual entry', async (availability, expectedTitle) => {
        phone.sensorClient.setAvailability(availability)

        await startSearch()

        expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Manual entry' })).toBeOnTheScreen()
    })

    it('links to the system settings when the permission is denied', async () => {
        phone.sensorClient.setAvailability('permissionDenied')
        await startSearch()

        await press('Open settings')

        expect(phone.openedSettingsCount).toBe(1)
    })

    it('scans when the permission prompt passes through the background', async () => {
        const closePrompt = phone.sensorClient.holdPermissionPrompt()
        await startSearch()

        act(() => phone.foreground.setValue(false))
        act(() => phone.foreground.setValue(true))
        closePrompt()
        await advanceTime()

        expect(phone.sensorClient.isScanning).toBe(true)
        expect(listStoredSpeeds(phone)).toEqual([])
    })

    it('offers Retry when no sensor is found', async () => {
        phone.sensorClient.setNearbyDevices([])
        await startSearch()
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

        await startSearch()

        expect(screen.getAllByRole('button', { name: /BEYBLADE/ })[0]).toHaveTextContent(
            /BEYBLADE_TOOL02Last used/,
        )
    })

    it('retries a failed connection', async () => {
        phone.sensorClient.setShouldFailConnections(true)
        await startSession()
        expect(screen.getByRole('heading', { name: 'Could not connect' })).toBeOnTheScreen()
        phone.sensorClient.setShouldFailConnections(false)

        await press('Retry')

        expect(screen.getByLabelText('Sensor battery: 96%')).toBeOnTheScreen()
    })

    it('searches again when the player cancels a connection', async () => {
        phone.sensorClient.hangNextConnection()
        await startSession()

        await press('Cancel')

        expect(screen.getByRole('heading', { name: 'Searching…' })).toBeOnTheScreen()
    })

    it('explains a scan that fails', async () => {
        await startSearch()

        act(() => phone.sensorClient.failScan())

        expect(screen.getByRole('heading', { name: 'Could not search' })).toBeOnTheScreen()
    })

    it('stops the scan when the player leaves for manual entry', async () => {
        await startSearch()

        await press('Manual entry')

        expect(phone.sensorClient.isScanning).toBe(false)
    })
})

describe('live session', () => {
    it('marks each new best except the first launch ever', async () => {
        await startSession()

        await sendReadings(2000, 2100, 2050)

        expect(listLaunchRowLabels()).toEqual([
            'Launch 3: 2,050 RPM',
            'Launch 2: 2,100 RPM, new best',
            'Launch 1: 2,000 RPM',
        ])
    })

    it('ticks for each launch and not for an ignored reading', async () => {
        await startSession()

        await sendReadings(8000, 0, 45000, 8100)

        expect(phone.hapticTickCount).toBe(2)
        expect(screen.getByText('2 ignored readings')).toBeOnTheScreen()
    })

    it('corrects the statistics when a misread launch is deleted', async () => {
        await startSession()
        await sendReadings(9000, 9100, 8900, 9050, 8950, 21000)
        expect(screen.getByLabelText('Mean: 11,000')).toBeOnTheScreen()
        expect(screen.getByLabelText('Consistency: 59')).toBeOnTheScreen()

        await press('Delete launch 6')

        expect(screen.getByLabelText('Mean: 9,000')).toBeOnTheScreen()
        expect(screen.getByLabelText('Consistency: 99')).toBeOnTheScreen()
        expect(screen.getByLabelText('Best: 9,100')).toBeOnTheScreen()
    })

    it('does not count a deleted launch as the best', async () => {
        await startSession()
        await sendReadings(9000, 21000)
        await press('Delete launch 2')

        await sendReadings(9100)

        expect(screen.getByLabelText('Latest launch: 9,100 RPM, new best')).toBeOnTheScreen()
    })

    it('starts a new session on the same link when the combo changes', async () => {
        const combo = comboFactory.build({ name: 'Rod Wall' })
        await phone.storeRecords({ combos: [combo] })
        await startSession()
        await sendReadings(9000)

        await press('Combo: No combo')
        await press(/Rod Wall/, 'radio')
        await sendReadings(8000)

        expect(listStoredSpeeds(phone)).toEqual([[8000], [9000]])
        expect(phone.select(selectSessions)[0]?.comboId).toBe(combo.id)
    })

    it('counts launches that sync in after the connection towards the all-time best', async () => {
        await startSession()
        await act(() => phone.storeRecords(buildSessionRecords([9000])))

        await sendReadings(8000, 8500)

        expect(listLaunchRowLabels()).toEqual(['Launch 2: 8,500 RPM', 'Launch 1: 8,000 RPM'])
    })

    it('continues when a double tap on the technique sheet reaches "End session"', async () => {
        await startSession()

        await changeTechnique('Flat')
        await press('End session')

        expect(phone.sensorClient.isConnected).toBe(true)
    })

    it('keeps the all-time best when the technique changes', async () => {
        await startSession()
        await sendReadings(9000)

        await changeTechnique('Flat')
        await sendReadings(8000, 8500)

        expect(listLaunchRowLabels()).toEqual(['Launch 2: 8,500 RPM', 'Launch 1: 8,000 RPM'])
    })

    it('does not summarise the account for a reading', async () => {
        await phone.storeRecords(buildSessionRecords([9000]))
        await startSession()
        const recomputationCount = selectSessionSummaries.recomputations()

        await sendReadings(9100, 9200)

        expect(selectSessionSummaries.recomputations()).toBe(recomputationCount)
    })

    it('reports a reading that cannot be stored and saves it on Retry', async () => {
        jest.spyOn(console, 'warn').mockImplementation()
        await startSession()
        phone.keyValueStore.isWriteFailing = true
        await sendReadings(9000)
        expect(screen.getByText(/Could not save 1 launch/)).toBeOnTheScreen()
        phone.keyValueStore.isWriteFailing = false

        await press('Retry')

        expect(listStoredSpeeds(phone)).toEqual([[9000]])
        expect(screen.queryByText(/Could not save/)).toBeNull()
    })

    it('shows a banner while it reconnects', async () => {
        await startSession()

        act(() => phone.sensorClient.dropLink())
        expect(screen.getByText(/Reconnecting \(1 of 3\).*Hold the sensor/)).toBeOnTheScreen()
        await advanceTime(2000)

        expect(screen.queryByText(/Reconnecting/)).toBeNull()
    })
})

describe('end of a session', () => {
    it('disconnects and shows a summary', async () => {
        await startSession()
        await sendReadings(2000, 2100, 2050, 2200, 1950)

        await press('End session')

        expect(phone.sensorClient.isConnected).toBe(false)
        expect(screen.getByLabelText('Mean · 5 launches: 2,060 RPM')).toBeOnTheScreen()
    })

    it('returns to the Launch Log on "Done"', async () => {
        await startSession()
        await endSession()

        await press('Done')

        expect(screen.getByRole('heading', { name: 'Launch Log' })).toBeOnTheScreen()
    })

    it.each(['Done', 'Connect again'])(
        'keeps the summary when a double tap on "End session" reaches "%s"',
        async label => {
            await startSession()

            await press('End session')
            await press(label)

            expect(screen.getByRole('heading', { name: 'Session ended' })).toBeOnTheScreen()
        },
    )

    it('keeps searching when a double tap on "Connect again" reaches "Manual entry"', async () => {
        await startSession()
        await endSession()

        await press('Connect again')
        await press('Manual entry')

        expect(phone.sensorClient.isScanning).toBe(true)
    })

    it('lists the launches and the reason after the link is lost', async () => {
        await startSession()
        await sendReadings(8000)
        phone.sensorClient.setShouldFailConnections(true)

        act(() => phone.sensorClient.dropLink())
        await advanceTime(6000)

        expect(screen.getByText(/connection to the sensor was lost/)).toBeOnTheScreen()
        expect(listLaunchRowLabels()).toEqual(['Launch 1: 8,000 RPM'])
    })

    it('starts an empty session on "Connect again"', async () => {
        await startSession()
        await sendReadings(8000)
        await endSession()

        await press('Connect again')
        await press(/BEYBLADE_TOOL01/)
        await sendReadings(7000)

        expect(listStoredSpeeds(phone)).toEqual([[7000], [8000]])
    })

    it('keeps the technique on "Connect again"', async () => {
        await startSession()
        await changeTechnique('Flat')
        await advanceTime(DOUBLE_TAP_INTERVAL_MS)
        await endSession()

        await press('Connect again')
        await press(/BEYBLADE_TOOL01/)

        expect(screen.getByRole('button', { name: 'Technique: Flat' })).toBeOnTheScreen()
    })

    it("ends on Android's back button", async () => {
        const addBackListener = jest.spyOn(BackHandler, 'addEventListener')
        await startSession()

        act(() => addBackListener.mock.calls.findLast(([, listener]) => listener()))

        expect(phone.sensorClient.isConnected).toBe(false)
        expect(screen.getByRole('heading', { name: 'Session ended' })).toBeOnTheScreen()
    })

    it('disconnects when another screen covers it', async () => {
        await startSession()
        phone.apiClient.findRejection = () => ({ field: 'rpm', message: 'is invalid' })
        await sendReadings(8000)
        await act(() => phone.sync())

        await press('Review')

        expect(phone.sensorClient.isConnected).toBe(false)
    })

    it('disconnects when the account is left', async () => {
        await startSession()

        await act(() => phone.dispatch(signOut()))

        expect(phone.sensorClient.isConnected).toBe(false)
        expect(phone.isScreenKeptAwake).toBe(false)
    })
})
