import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { DOUBLE_TAP_INTERVAL_MS } from '@ripline/hooks/useSingleSubmit'
import { signOut } from '@ripline/store/account/accountThunks'

import { createSignedInPhone } from '../../support/phones'
import { advanceTime, press } from '../../support/renderApp'
import {
    changeTechnique,
    endSession,
    listLaunchRowLabels,
    listStoredSpeeds,
    sendReadings,
    startSession,
} from './launchScreens'

let phone: Awaited<ReturnType<typeof createSignedInPhone>>

beforeEach(async () => {
    jest.useFakeTimers()
    phone = await createSignedInPhone()
})

afterEach(() => jest.restoreAllMocks())

it('disconnects and shows a summary', async () => {
    await startSession(phone)
    await sendReadings(phone, 2000, 2100, 2050, 2200, 1950)

    await press('End session')

    expect(phone.sensorClient.isConnected).toBe(false)
    expect(screen.getByLabelText('Mean · 5 launches: 2,060 RPM')).toBeOnTheScreen()
})

it('returns to the Launch Log on "Done"', async () => {
    await startSession(phone)
    await endSession()

    await press('Done')

    expect(screen.getByRole('heading', { name: 'Launch Log' })).toBeOnTheScreen()
})

it.each(['Done', 'Connect again'])(
    'keeps the summary when a double tap on "End session" reaches "%s"',
    async label => {
        await startSession(phone)

        await press('End session')
        await press(label)

        expect(screen.getByRole('heading', { name: 'Session ended' })).toBeOnTheScreen()
    },
)

it('keeps searching when a double tap on "Connect again" reaches "Manual entry"', async () => {
    await startSession(phone)
    await endSession()

    await press('Connect again')
    await press('Manual entry')

    expect(phone.sensorClient.isScanning).toBe(true)
})

it('lists the launches and the reason after the link is lost', async () => {
    await startSession(phone)
    await sendReadings(phone, 8000)
    phone.sensorClient.setShouldFailConnections(true)

    act(() => phone.sensorClient.dropLink())
    await advanceTime(6000)

    expect(screen.getByText(/connection to the sensor was lost/)).toBeOnTheScreen()
    expect(listLaunchRowLabels()).toEqual(['Launch 1: 8,000 RPM'])
})

it('starts an empty session on "Connect again"', async () => {
    await startSession(phone)
    await sendReadings(phone, 8000)
    await endSession()

    await press('Connect again')
    await press(/BEYBLADE_TOOL01/)
    await sendReadings(phone, 7000)

    expect(listStoredSpeeds(phone)).toEqual([[7000], [8000]])
})

it('keeps the technique on "Connect again"', async () => {
    await startSession(phone)
    await changeTechnique('Flat')
    await advanceTime(DOUBLE_TAP_INTERVAL_MS)
    await endSession()

    await press('Connect again')
    await press(/BEYBLADE_TOOL01/)

    expect(screen.getByRole('button', { name: 'Technique: Flat' })).toBeOnTheScreen()
})

it("ends on Android's back button", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener')
    await startSession(phone)

    act(() => addBackListener.mock.calls.findLast(([, listener]) => listener()))

    expect(phone.sensorClient.isConnected).toBe(false)
    expect(screen.getByRole('heading', { name: 'Session ended' })).toBeOnTheScreen()
})

it('disconnects when another screen covers it', async () => {
    await startSession(phone)
    phone.apiClient.findRejection = () => ({ field: 'rpm', message: 'is invalid' })
    await sendReadings(phone, 8000)
    await act(() => phone.sync())

    await press('Review')

    expect(phone.sensorClient.isConnected).toBe(false)
})

it('disconnects when the account is left', async () => {
    await startSession(phone)

    await act(() => phone.dispatch(signOut()))

    expect(phone.sensorClient.isConnected).toBe(false)
    expect(phone.isScreenKeptAwake).toBe(false)
})
