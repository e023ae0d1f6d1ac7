import { act, fireEvent, screen } from '@testing-library/react-native'

import { selectThemePreference } from '@ripline/store/settings/settingsSlice'
import { selectUserValues } from '@ripline/store/userData/userDataSelectors'
import { saveUserValues } from '@ripline/store/userData/userDataThunks'

import { matchFactory } from '../../factories/records'
import { createSignedInPhone, goOffline } from '../../support/phones'
import { confirmDialog, advanceTime, openFromMenu, press, renderApp } from '../../support/renderApp'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.restoreAllMocks())

async function renderSettings() {
    const phone = await createSignedInPhone()
    await renderApp(phone)
    await openFromMenu('Settings')
    return phone
}

async function saveDisplayName(displayName: string) {
    await press(/^Edit display name/)
    fireEvent.changeText(screen.getByLabelText('Display name'), displayName)
    await press('Save')
}

describe('display name', () => {
    it('is saved offline and waits for upload', async () => {
        const phone = await renderSettings()
        act(() => goOffline(phone))

        await saveDisplayName('  Mika  B ')

        expect(screen.getByLabelText(/^Edit display name: Mika B,/)).toBeOnTheScreen()
        expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen()
    })

    it('tells the player that the save failed and keeps the text when storage fails', async () => {
        jest.spyOn(console, 'warn').mockImplementation()
        const phone = await renderSettings()
        phone.keyValueStore.isWriteFailing = true

        await saveDisplayName('Mika B')

        expect(screen.getByRole('alert', { name: /^Could not save/ })).toBeOnTheScreen()
        expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mika B')
    })

    it('asks before discarding an edit', async () => {
        await renderSettings()
        await press(/^Edit display name/)
        fireEvent.changeText(screen.getByLabelText('Display name'), 'Mika B')

        await press('Back')

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    })
})

describe('Sync now', () => {
    it('uploads a pending change', async () => {
        const phone = await renderSettings()
        await saveDisplayName('Mika B')

        await press('Sync now')

        expect(phone.apiClient.pushedRecordSets).toMatchObject([
            { profile: { displayName: 'Mika B' } },
        ])
    })

    it('reports an unreachable server', async () => {
        const phone = await renderSettings()
        phone.apiClient.failure = 'unreachable'

        await press('Sync now')

        expect(screen.getByText('Cannot reach the server')).toBeOnTheScreen()
    })
})

it('keeps the chosen theme after a restart', async () => {
    const phone = await renderSettings()

    await press('Light', 'radio')
    screen.unmount()
    await phone.restart()

    expect(phone.select(selectThemePreference)).toBe('light')
})

it('forgets the remembered sensor', async () => {
    const phone = await renderSettings()
    await act(() => phone.dispatch(saveUserValues({ lastSensor: { id: 'a1', name: 'Sensor A' } })))

    await press('Forget')

    expect(phone.select(selectUserValues).lastSensor).toBeNull()
})

describe('export', () => {
    it('shares a dated CSV file', async () => {
        jest.setSystemTime(new Date('2027-01-09T12:00:00'))
        const phone = await renderSettings()
        await act(() => phone.storeRecords({ matches: [matchFactory.build()] }))

        await press(/Export matches/)

        expect(phone.sharedFiles).toMatchObject([
            { fileName: 'ripline-matches-2027-01-09.csv', mimeType: 'text/csv' },
        ])
    })

    it('reports a failure of the share sheet', async () => {
        jest.spyOn(console, 'warn').mockImplementation()
        const phone = await renderSettings()
        await act(() => phone.storeRecords({ matches: [matchFactory.build()] }))
        jest.spyOn(phone.fileSharer, 'shareFile').mockRejectedValue(new Error('disk full'))

        await press(/Export matches/)

        expect(screen.getByRole('alert', { name: /^Could not export/ })).toBeOnTheScreen()
    })
})

describe('sign-out', () => {
    it('returns to Welcome', async () => {
        await renderSettings()
        await press('Sign out')

        fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!)
        await advanceTime()

        expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen()
    })

    it('warns about a pending change', async () => {
        const phone = await renderSettings()
        act(() => goOffline(phone))
        await saveDisplayName('Mika B')

        await press('Sign out')

        expect(screen.getByRole('heading', { name: '1 change not synced' })).toBeOnTheScreen()
    })
})

describe('account deletion', () => {
    it('says that it needs a connection while offline', async () => {
        const phone = await renderSettings()
        act(() => goOffline(phone))

        await press(/Delete account/)

        expect(screen.getByText('Deleting your account needs a connection.')).toBeOnTheScreen()
    })

    it('sends no request when it is cancelled', async () => {
        const phone = await renderSettings()
        await press('Delete account')

        await press('Cancel')

        expect(phone.apiClient.requestedRoutes).not.toContain('deleteAccount')
    })

    it('sends no request when a double tap on the row reaches the confirmation', async () => {
        const phone = await renderSettings()

        await press('Delete account')
        await press('Delete permanently')

        expect(phone.apiClient.requestedRoutes).not.toContain('deleteAccount')
    })

    it('shows a failed request in the dialog', async () => {
        const phone = await renderSettings()
        phone.apiClient.failNextRequest('deleteAccount', 'timeout')
        await press('Delete account')

        await confirmDialog('Delete permanently')

        expect(screen.getByRole('alert', { name: /^No connection/ })).toBeOnTheScreen()
    })
})
