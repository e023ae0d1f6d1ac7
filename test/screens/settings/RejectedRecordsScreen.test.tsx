import { act, fireEvent, screen } from '@testing-library/react-native'

import { saveDisplayName } from '@ripline/store/profile/profileThunks'
import { selectProfile } from '@ripline/store/userData/userDataSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import {
    comboFactory,
    launchFactory,
    matchFactory,
    opponentFactory,
    ownedPartFactory,
    sessionFactory,
} from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'
import { advanceTime, press, renderApp } from '../../support/renderApp'

beforeEach(() => jest.useFakeTimers())

/** Shows Profile just after the server has rejected a new display name. */
async function renderRejection() {
    const phone = await createSignedInPhone()
    await renderApp(phone)
    phone.apiClient.findRejection = () => ({ field: 'displayName', message: 'is invalid' })
    await act(() => phone.dispatch(saveDisplayName(phone.select(selectProfile)!, 'Mika B')))
    await act(() => phone.sync())
    phone.apiClient.findRejection = () => null
    return phone
}

it('announces a rejection with a toast', async () => {
    await renderRejection()

    expect(screen.getByRole('alert', { name: 'The server refused 1 change' })).toBeOnTheScreen()
})

it('does not announce an earlier rejection after a restart', async () => {
    const phone = await renderRejection()
    await advanceTime(10_000)
    screen.unmount()

    await renderApp(phone)

    expect(screen.getByLabelText('Sync status: 1 change could not sync')).toBeOnTheScreen()
    expect(screen.queryByRole('alert')).toBeNull()
})

it('leads from the toast to the record and its reason', async () => {
    await renderRejection()

    await press('Review')

    expect(screen.getByRole('button', { name: /Mika B/ })).toHaveTextContent(
        /The server did not accept the name\./,
    )
})

it('removes a record from the list once it is corrected', async () => {
    await renderRejection()
    await press('Review')
    await press(/Mika B/)

    fireEvent.changeText(screen.getByLabelText('Display name'), 'Mika C')
    await press('Save')

    expect(screen.getByRole('heading', { name: 'Nothing to fix' })).toBeOnTheScreen()
})

it('sends a record again without changing it', async () => {
    const phone = await renderRejection()
    await press('Review')

    await press('Send again unchanged')

    const [firstPush, secondPush] = phone.apiClient.pushedRecordSets
    expect(secondPush).toEqual(firstPush)
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen()
})

describe('editors', () => {
    const session = sessionFactory.build()
    const records = {
        ownedParts: ownedPartFactory.build({ customName: 'Proto Blade', notes: 'Chipped' }),
        combos: comboFactory.build({ name: 'Phoenix Rush' }),
        opponents: opponentFactory.build({ name: 'Jordan' }),
        matches: matchFactory.build(),
        sessions: session,
        launches: launchFactory.build({ sessionId: session.id, rpm: 9000 }),
    }

    it.each([
        ['ownedParts', /Proto Blade/, 'Delete from collection'],
        ['combos', /Phoenix Rush/, 'Delete combo'],
        ['opponents', /Jordan/, 'Log match against Jordan'],
        ['matches', /Deleted opponent/, 'Delete match'],
        ['sessions', /Launch session/, 'Delete session'],
        ['launches', /9,000 RPM/, 'Delete session'],
    ] as const)('opens the editor of rejected %s', async (type, rowName, expectedButtonName) => {
        const phone = await createSignedInPhone()
        await phone.storeRecords({ sessions: [session], launches: [records.launches] })
        await renderApp(phone)
        phone.apiClient.findRejection = () => ({ field: 'notes', message: 'is invalid' })
        await act(() =>
            phone.dispatch(saveRecords(transaction => transaction.update(type, records[type]))),
        )
        await act(() => phone.sync())
        await press('Review')

        await press(rowName)

        expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen()
    })
})
