import { fireEvent, screen } from '@testing-library/react-native'

import { buildMatches } from '../../factories/matchRecords'
import { battleFactory } from '../../factories/records'
import { confirmDialog, press } from '../../support/renderApp'
import { openWallCombo, wallCombo } from './comboFixtures'

beforeEach(() => jest.useFakeTimers())

const matches = [
    ...buildMatches('WW', { myComboId: wallCombo.id, opponentComboText: 'sword dran 3-60F' }),
    ...buildMatches('L', {
        myComboId: wallCombo.id,
        opponentComboText: 'Knight Shield',
        battles: battleFactory.buildList(2, { winner: 'opponent', finish: 'burst' }),
    }),
]

it('summarises the best and the weakest matchup in the editor', async () => {
    await openWallCombo({ matches })

    expect(
        screen.getByText(
            'Few matches so far. Best against Dran Sword (2–0). Weakest against Knight Shield (0–1).',
        ),
    ).toBeOnTheScreen()
})

it('shows the win rate, form, finishes and opposing blades', async () => {
    await openWallCombo({ matches })

    await press('Full record')

    expect(screen.getByLabelText('Win rate: 67%')).toBeOnTheScreen()
    expect(screen.getByLabelText('Recent form: Win, Win, Loss')).toBeOnTheScreen()
    expect(screen.getByLabelText('Spin 0, Over 0, Burst 2, Xtreme 0')).toBeOnTheScreen()
    expect(screen.getByText('2 of 3 matches')).toBeOnTheScreen()
})

it.each([
    [/^Matches/, 'Matches'],
    [/^Launches/, 'Launch Log'],
])('leads from %s to %s', async (rowName, title) => {
    await openWallCombo({ matches })
    await press('Full record')

    await press(rowName)

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
})

it('returns to an edited form before a link discards it', async () => {
    await openWallCombo({ matches })
    fireEvent.changeText(screen.getByLabelText('Name'), 'Fortress')
    await press('Full record')

    await press(/^Matches/)
    await press('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fortress')
})

it('follows the link once the edit is discarded', async () => {
    await openWallCombo({ matches })
    fireEvent.changeText(screen.getByLabelText('Name'), 'Fortress')
    await press('Full record')

    await press(/^Matches/)
    await confirmDialog('Discard')

    expect(screen.getByRole('heading', { name: 'Matches' })).toBeOnTheScreen()
})
