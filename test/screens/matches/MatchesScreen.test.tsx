import { fireEvent, screen, within } from '@testing-library/react-native'

import { matchFactory } from '../../factories/records'
import { advanceTime, press, typeText } from '../../support/renderApp'
import { jordan, openMatches, phoenix, rod, sam } from './matchScreenSetup'

jest.useFakeTimers()

const matches = [
    matchFactory.build({ opponentId: jordan.id, myComboId: phoenix.id, notes: 'Soft launch' }),
    matchFactory.build({ opponentId: jordan.id, myComboId: rod.id, result: 'loss' }),
    matchFactory.build({ opponentId: sam.id, myComboId: phoenix.id, eventName: 'Winter Open' }),
]

it('summarises all matches', async () => {
    await openMatches(matches)

    expect(screen.getByLabelText('Win rate: 67%')).toBeOnTheScreen()
    expect(screen.getByLabelText('Record: 2–1')).toBeOnTheScreen()
})

it.each([
    ['opponent', /^Jordan/, 'button', '1–1'],
    ['combo', /Rod Wall/, 'radio', '0–1'],
    ['event', /Winter Open/, 'button', '1–0'],
])('follows the %s filter with its summary', async (filterName, option, role, expectedRecord) => {
    await openMatches(matches)

    await press(`Filter by ${filterName}`)
    fireEvent.press(within(screen.getByLabelText(/^Choose an? /)).getByRole(role, { name: option }))
    await advanceTime()

    expect(screen.getByLabelText(`Record: ${expectedRecord}`)).toBeOnTheScreen()
})

it('shows the notes that a search finds', async () => {
    await openMatches(matches)

    await press('Search matches')
    await typeText('Search notes and names', 'soft')

    expect(screen.getByText('Soft launch')).toBeOnTheScreen()
    expect(screen.getByLabelText('Record: 1–0')).toBeOnTheScreen()
})

it('clears a filter and a search that find nothing', async () => {
    await openMatches(matches)
    await press('Filter by combo')
    await press(/Rod Wall/, 'radio')
    await press('Search matches')
    await typeText('Search notes and names', 'soft')

    await press('Clear filters')

    expect(screen.getByLabelText('Record: 2–1')).toBeOnTheScreen()
})

it('names what a match lacks', async () => {
    await openMatches([
        matchFactory.build({ opponentId: jordan.id }),
        matchFactory.build({ isComboDeleted: true }),
    ])

    expect(screen.getByRole('button', { name: /Jordan/ })).toHaveTextContent(/No combo/)
    expect(screen.getByRole('button', { name: /Deleted opponent/ })).toHaveTextContent(
        /Deleted combo/,
    )
})
