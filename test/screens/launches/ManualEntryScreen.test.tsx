import { act, fireEvent, screen } from '@testing-library/react-native'

import { DOUBLE_TAP_INTERVAL_MS } from '@ripline/hooks/useSingleSubmit'
import { selectSessions } from '@ripline/store/launches/launchSelectors'

import { buildSessionRecords } from '../../factories/launchSessions'
import { createSignedInPhone } from '../../support/phones'
import { advanceTime, press } from '../../support/renderApp'
import { listStoredSpeeds, openLaunchLog } from './launchScreens'

let phone: Awaited<ReturnType<typeof createSignedInPhone>>
let pickDate: (date: Date) => void

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 9, 18) })
    phone = await createSignedInPhone()
    phone.DatePicker = ({ onDateChange }) => {
        pickDate = onDateChange
        return null
    }
})

afterEach(() => jest.restoreAllMocks())

async function openManualEntry() {
    await openLaunchLog(phone)
    await press('Manual entry')
}

const typeSpeed = (text: string) => fireEvent.changeText(screen.getByLabelText('Spin speed'), text)

const typeTechnique = (text: string) =>
    fireEvent.changeText(screen.getByLabelText('Technique (optional)'), text)

async function chooseTime(time: Date) {
    await press(/^Date and time:/)
    act(() => pickDate(time))
    await press('Done')
}

async function saveAndAddAnother(rpmText: string) {
    typeSpeed(rpmText)
    await press('Save and add another')
    await advanceTime(DOUBLE_TAP_INTERVAL_MS)
}

it('saves a launch and returns to the Launch Log', async () => {
    await openManualEntry()
    typeSpeed('8.500')

    await press('Save launch')

    expect(screen.getByLabelText('Mean · 1 launch: 8,500 RPM')).toBeOnTheScreen()
})

it('stores the cleaned technique and the chosen time', async () => {
    const time = new Date(2027, 0, 8, 12, 30)
    await openManualEntry()
    typeTechnique('  Hard   pull ')
    await chooseTime(time)

    await saveAndAddAnother('8500')

    expect(phone.select(selectSessions)).toMatchObject([
        { source: 'manual', technique: 'Hard pull', startedAt: time.toISOString() },
    ])
})

it.each([
    ['85.5', 'Enter a whole number, such as 8,500'],
    ['0', 'Enter a speed from 1 to 30,000 RPM'],
    ['30001', 'Enter a speed from 1 to 30,000 RPM'],
])('refuses the speed %s', async (rpmText, expectedMessage) => {
    await openManualEntry()

    await saveAndAddAnother(rpmText)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(listStoredSpeeds(phone)).toEqual([])
})

it('refuses a time in the future', async () => {
    await openManualEntry()
    await chooseTime(new Date(2027, 0, 9, 18, 5))

    await saveAndAddAnother('8500')

    expect(screen.getByText('Choose a time that is not in the future')).toBeOnTheScreen()
})

it('refuses a technique above 30 characters', async () => {
    await openManualEntry()
    typeTechnique('x'.repeat(31))

    await saveAndAddAnother('8500')

    expect(screen.getByText('Use at most 30 characters (1 too many)')).toBeOnTheScreen()
})

it('offers earlier techniques as chips', async () => {
    await phone.storeRecords(buildSessionRecords([8000], { technique: 'Tilted' }))
    await openManualEntry()

    await press('Tilted', 'checkbox')

    expect(screen.getByLabelText('Technique (optional)')).toHaveDisplayValue('Tilted')
})

it('forms one session per technique with "Save and add another"', async () => {
    await openManualEntry()

    await saveAndAddAnother('8000')
    await saveAndAddAnother('8100')
    typeTechnique('Flat')
    await saveAndAddAnother('9000')

    expect(listStoredSpeeds(phone)).toEqual([[9000], [8000, 8100]])
})

it('adds to the manual session of the same day and setup from an earlier visit', async () => {
    await phone.storeRecords(buildSessionRecords([8000], { source: 'manual', technique: 'Flat' }))
    await openManualEntry()
    typeTechnique('flat')

    await saveAndAddAnother('8100')

    expect(listStoredSpeeds(phone)).toEqual([[8000, 8100]])
})

it.each([{ source: 'sensor' }, { source: 'manual', isComboDeleted: true }])(
    'does not add to a session with %j',
    async fields => {
        await phone.storeRecords(buildSessionRecords([8000], fields))
        await openManualEntry()

        await saveAndAddAnother('8100')

        expect(listStoredSpeeds(phone)).toEqual([[8100], [8000]])
    },
)

it('forms another session for another day', async () => {
    await openManualEntry()

    await saveAndAddAnother('8000')
    await chooseTime(new Date(2027, 0, 2, 18))
    await saveAndAddAnother('7000')

    expect(listStoredSpeeds(phone)).toEqual([[8000], [7000]])
})

it('saves once per double tap', async () => {
    await openManualEntry()
    typeSpeed('8500')

    fireEvent.press(screen.getByRole('button', { name: 'Save launch' }))
    await press('Save launch')

    expect(listStoredSpeeds(phone)).toEqual([[8500]])
})

it('shows no error for the second tap on "Save and add another"', async () => {
    await openManualEntry()
    typeSpeed('8500')

    await press('Save and add another')
    await press('Save and add another')

    expect(screen.queryByText(/Enter a speed/)).toBeNull()
})

it('keeps the typed speed when storage fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    await openManualEntry()
    phone.keyValueStore.isWriteFailing = true

    await saveAndAddAnother('8500')

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Spin speed')).toHaveDisplayValue('8500')
})

it('asks before a typed speed is discarded', async () => {
    await openManualEntry()
    typeSpeed('8500')

    await press('Close')

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

it('closes without a prompt after "Save and add another"', async () => {
    await openManualEntry()
    typeTechnique('Flat')
    await saveAndAddAnother('8500')

    await press('Close')

    expect(screen.getByRole('heading', { name: 'Launch Log' })).toBeOnTheScreen()
})
