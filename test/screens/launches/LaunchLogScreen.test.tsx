import { fireEvent, screen } from '@testing-library/react-native'
import dayjs from 'dayjs'

import { selectSessions } from '@ripline/store/launches/launchSelectors'
import { saveUserValues } from '@ripline/store/userData/userDataThunks'

import { buildSessionRecords } from '../../factories/launchSessions'
import { comboFactory } from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'
import { confirmDialog, press } from '../../support/renderApp'
import { changeTechnique, listStoredSpeeds, openLaunchLog } from './launchScreens'

const combo = comboFactory.build({ name: 'Rod Wall' })

let phone: Awaited<ReturnType<typeof createSignedInPhone>>

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 9, 18) })
    phone = await createSignedInPhone()
    await phone.storeRecords({ combos: [combo] })
})

function storeSession(rpmValues: number[], daysAgo = 0, fields = {}) {
    const startedAt = dayjs().subtract(daysAgo, 'day').hour(12).toISOString()
    return phone.storeRecords(buildSessionRecords(rpmValues, { startedAt, ...fields }))
}

describe('Launch Log', () => {
    it('limits the statistics to the chosen period', async () => {
        await storeSession([9000])
        await storeSession([7000], 20)
        await openLaunchLog(phone)
        expect(screen.getByLabelText('Mean · 2 launches: 8,000 RPM')).toBeOnTheScreen()

        await press('7 days', 'radio')

        expect(screen.getByLabelText('Mean · 1 launch: 9,000 RPM')).toBeOnTheScreen()
    })

    it('limits the statistics to the chosen combo', async () => {
        await storeSession([9000])
        await storeSession([7000], 0, { comboId: combo.id })
        await openLaunchLog(phone)

        await press('Combo: All combos')
        await press(/Rod Wall/, 'radio')

        expect(screen.getByLabelText('Personal best: 7,000')).toBeOnTheScreen()
    })

    it('clears a combo filter without results', async () => {
        await storeSession([9000])
        await openLaunchLog(phone)
        await press('Combo: All combos')
        await press(/Rod Wall/, 'radio')

        await press('Clear filters')

        expect(screen.getByLabelText('Personal best: 9,000')).toBeOnTheScreen()
    })

    it('shows the change from the previous period', async () => {
        await storeSession([9000])
        await storeSession([10000], 40)

        await openLaunchLog(phone)

        expect(screen.getByLabelText('Down 10% on previous 30 days')).toBeOnTheScreen()
    })

    it('lists a session that is older than every period', async () => {
        await storeSession([9000, 9100], 200, { isComboDeleted: true })

        await openLaunchLog(phone)

        expect(screen.getByText('No launches in the last 30 days')).toBeOnTheScreen()
        expect(screen.getByText('Deleted combo · 2 launches')).toBeOnTheScreen()
    })

    it('says that launches may be missing when the first pull fails', async () => {
        await phone.dispatch(saveUserValues({ lastSyncedAt: null }))
        phone.apiClient.failure = 'serverError'

        await openLaunchLog(phone)

        expect(screen.getByText(/records may not be on this phone yet/)).toBeOnTheScreen()
    })

    it('reads out the point nearest to a touch', async () => {
        await storeSession([7000], 10)
        await storeSession([8000], 1)
        await storeSession([9000])
        await openLaunchLog(phone)
        const touchArea = screen.getByTestId('trend-touch-area')
        fireEvent(touchArea, 'layout', { nativeEvent: { layout: { width: 300 } } })

        fireEvent(touchArea, 'responderGrant', { nativeEvent: { locationX: 200 } })

        expect(screen.getByLabelText('Yesterday, 12:00: 8,000 RPM')).toBeOnTheScreen()
    })
})

describe('session detail', () => {
    beforeEach(async () => {
        await storeSession([8000, 9000], 0, { isComboDeleted: true })
        await openLaunchLog(phone)
        await press(/Today, 12:00/)
    })

    it('changes the combo', async () => {
        await press('Combo: Deleted combo')
        await press(/Rod Wall/, 'radio')

        expect(phone.select(selectSessions)).toMatchObject([
            { comboId: combo.id, isComboDeleted: false },
        ])
    })

    it('changes the technique', async () => {
        await changeTechnique(' Flat ')

        expect(phone.select(selectSessions)).toMatchObject([
            { technique: 'Flat', isComboDeleted: true },
        ])
    })

    it('deletes a launch and restores it on Undo', async () => {
        await press('Delete launch 1')
        expect(listStoredSpeeds(phone)).toEqual([[9000]])

        await press('Undo')

        expect(listStoredSpeeds(phone)).toEqual([[8000, 9000]])
    })

    it('deletes the session after a confirmation', async () => {
        await press('Delete session')
        await confirmDialog('Delete')

        expect(screen.getByRole('heading', { name: 'No launches yet' })).toBeOnTheScreen()
    })
})
