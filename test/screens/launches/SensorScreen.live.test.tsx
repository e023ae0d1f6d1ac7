import { act, screen } from '@testing-library/react-native'

import { selectSessions, selectSessionSummaries } from '@ripline/store/launches/launchSelectors'

import { buildSessionRecords } from '../../factories/launchSessions'
import { comboFactory } from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'
import { advanceTime, press } from '../../support/renderApp'
import {
    changeTechnique,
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

it('marks each new best except the first launch ever', async () => {
    await startSession(phone)

    await sendReadings(phone, 2000, 2100, 2050)

    expect(listLaunchRowLabels()).toEqual([
        'Launch 3: 2,050 RPM',
        'Launch 2: 2,100 RPM, new best',
        'Launch 1: 2,000 RPM',
    ])
})

it('ticks for each launch and not for an ignored reading', async () => {
    await startSession(phone)

    await sendReadings(phone, 8000, 0, 45000, 8100)

    expect(phone.hapticTickCount).toBe(2)
    expect(screen.getByText('2 ignored readings')).toBeOnTheScreen()
})

it('corrects the statistics when a misread launch is deleted', async () => {
    await startSession(phone)
    await sendReadings(phone, 9000, 9100, 8900, 9050, 8950, 21000)
    expect(screen.getByLabelText('Mean: 11,000')).toBeOnTheScreen()
    expect(screen.getByLabelText('Consistency: 59')).toBeOnTheScreen()

    await press('Delete launch 6')

    expect(screen.getByLabelText('Mean: 9,000')).toBeOnTheScreen()
    expect(screen.getByLabelText('Consistency: 99')).toBeOnTheScreen()
    expect(screen.getByLabelText('Best: 9,100')).toBeOnTheScreen()
})

it('does not count a deleted launch as the best', async () => {
    await startSession(phone)
    await sendReadings(phone, 9000, 21000)
    await press('Delete launch 2')

    await sendReadings(phone, 9100)

    expect(screen.getByLabelText('Latest launch: 9,100 RPM, new best')).toBeOnTheScreen()
})

it('starts a new session on the same link when the combo changes', async () => {
    const combo = comboFactory.build({ name: 'Rod Wall' })
    await phone.storeRecords({ combos: [combo] })
    await startSession(phone)
    await sendReadings(phone, 9000)

    await press('Combo: No combo')
    await press(/Rod Wall/, 'radio')
    await sendReadings(phone, 8000)

    expect(listStoredSpeeds(phone)).toEqual([[8000], [9000]])
    expect(phone.select(selectSessions)[0]?.comboId).toBe(combo.id)
})

it('counts launches that sync in after the connection towards the all-time best', async () => {
    await startSession(phone)
    await act(() => phone.storeRecords(buildSessionRecords([9000])))

    await sendReadings(phone, 8000, 8500)

    expect(listLaunchRowLabels()).toEqual(['Launch 2: 8,500 RPM', 'Launch 1: 8,000 RPM'])
})

it('continues when a double tap on the technique sheet reaches "End session"', async () => {
    await startSession(phone)

    await changeTechnique('Flat')
    await press('End session')

    expect(phone.sensorClient.isConnected).toBe(true)
})

it('keeps the all-time best when the technique changes', async () => {
    await startSession(phone)
    await sendReadings(phone, 9000)

    await changeTechnique('Flat')
    await sendReadings(phone, 8000, 8500)

    expect(listLaunchRowLabels()).toEqual(['Launch 2: 8,500 RPM', 'Launch 1: 8,000 RPM'])
})

it('does not summarise the account for a reading', async () => {
    await phone.storeRecords(buildSessionRecords([9000]))
    await startSession(phone)
    const recomputationCount = selectSessionSummaries.recomputations()

    await sendReadings(phone, 9100, 9200)

    expect(selectSessionSummaries.recomputations()).toBe(recomputationCount)
})

it('reports a reading that cannot be stored and saves it on Retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    await startSession(phone)
    phone.keyValueStore.isWriteFailing = true
    await sendReadings(phone, 9000)
    expect(screen.getByText(/Could not save 1 launch/)).toBeOnTheScreen()
    phone.keyValueStore.isWriteFailing = false

    await press('Retry')

    expect(listStoredSpeeds(phone)).toEqual([[9000]])
    expect(screen.queryByText(/Could not save/)).toBeNull()
})

it('shows a banner while it reconnects', async () => {
    await startSession(phone)

    act(() => phone.sensorClient.dropLink())
    expect(screen.getByText(/Reconnecting \(1 of 3\).*Hold the sensor/)).toBeOnTheScreen()
    await advanceTime(2000)

    expect(screen.queryByText(/Reconnecting/)).toBeNull()
})
