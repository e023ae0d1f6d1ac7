import { fireEvent, screen } from '@testing-library/react-native'

import { buildMatches } from '../../factories/matchRecords'
import { battleFactory, comboFactory, launchFactory, sessionFactory } from '../../factories/records'
import { press } from '../../support/renderApp'
import { blade, openCombos, rush, wallCombo } from './comboFixtures'

beforeEach(() => jest.useFakeTimers())

const rushCombo = comboFactory.build({ name: 'Opener', partIds: [blade.id, rush.id] })

const listComboNames = () =>
    screen
        .getAllByRole('checkbox', { name: /^Favourite / })
        .map(star => star.props.accessibilityLabel.replace('Favourite ', ''))

it('offers to create a combo when there is none', async () => {
    await openCombos()
    expect(screen.getByText('No combos yet')).toBeOnTheScreen()

    await press('New combo')

    expect(screen.getByRole('button', { name: 'Save combo' })).toBeOnTheScreen()
})

it('shows the notation, win rate, record, launch count and weight', async () => {
    const session = sessionFactory.build({ comboId: wallCombo.id })
    await openCombos({
        combos: [wallCombo],
        matches: buildMatches('WWLD', { myComboId: wallCombo.id }),
        sessions: [session],
        launches: launchFactory.buildList(3, { sessionId: session.id }),
    })

    expect(screen.getByRole('button', { name: /^The Wall/ })).toHaveTextContent(
        'The WallFew matchesWizard Rod 9-60B2–1–1 · 3 launches · 43.2 g67%win rate',
    )
})

it('does not say "No matches" of a combo that fought only in 3-on-3', async () => {
    const battles = [wallCombo, rushCombo].map(({ id }) => battleFactory.build({ myComboId: id }))

    await openCombos({ combos: [wallCombo], matches: buildMatches('W', { battles }) })

    expect(screen.getByRole('button', { name: /^The Wall/ })).toHaveTextContent(/3-on-3 only/)
})

it('does not repeat a name that is the notation', async () => {
    await openCombos({ combos: [{ ...wallCombo, name: 'Wizard Rod 9-60B' }] })

    expect(screen.getAllByText('Wizard Rod 9-60B')).toHaveLength(1)
})

it('lists favourites first', async () => {
    await openCombos({ combos: [{ ...wallCombo, isFavorite: true }, rushCombo] })

    expect(listComboNames()).toEqual(['The Wall', 'Opener'])
})

it('toggles a favourite from the list', async () => {
    await openCombos({ combos: [wallCombo] })

    await press('Favourite The Wall', 'checkbox')

    expect(screen.getByRole('checkbox', { name: 'Favourite The Wall' })).toBeChecked()
})

it('finds a combo by the name of a part', async () => {
    await openCombos({ combos: [wallCombo, rushCombo] })

    fireEvent.changeText(screen.getByRole('searchbox'), 'rush')

    expect(listComboNames()).toEqual(['Opener'])
})

it('finds a renamed combo by its notation', async () => {
    await openCombos({ combos: [wallCombo, rushCombo] })

    fireEvent.changeText(screen.getByRole('searchbox'), 'rod 9-60B')

    expect(listComboNames()).toEqual(['The Wall'])
})

it('offers to clear a search without results', async () => {
    await openCombos({ combos: [wallCombo] })
    fireEvent.changeText(screen.getByRole('searchbox'), 'zzz')

    await press('Clear filters')

    expect(listComboNames()).toEqual(['The Wall'])
})

it('marks a combo that names a missing part as incomplete', async () => {
    await openCombos({ combos: [wallCombo], ownedParts: [blade] })

    expect(screen.getByText('Incomplete')).toBeOnTheScreen()
})
