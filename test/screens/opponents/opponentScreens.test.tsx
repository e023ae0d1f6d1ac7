import { act, screen } from '@testing-library/react-native'

import { selectMatches } from '@ripline/store/matches/matchSelectors'
import {
    selectOpponents,
    selectOpponentSummaries,
} from '@ripline/store/opponents/opponentSelectors'
import type { RecordSet } from '@ripline/types/api'

import { buildMatches } from '../../factories/matchRecords'
import { battleFactory, comboFactory, opponentFactory } from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'
import { confirmDialog, openFromMenu, press, renderApp, typeText } from '../../support/renderApp'

beforeEach(() => jest.useFakeTimers())

const combo = comboFactory.build({ name: 'The Wall' })
const jordan = opponentFactory.build({ name: 'Jordan', analysis: 'Launches soft.' })
const jordy = opponentFactory.build({ name: 'Jordy', analysis: 'Left-handed.' })
const matches = [
    ...buildMatches('WWD', {
        opponentId: jordan.id,
        myComboId: combo.id,
        opponentComboText: 'Wand Wizard',
    }),
    ...buildMatches('L', {
        opponentId: jordan.id,
        battles: battleFactory.buildList(2, { winner: 'opponent', finish: 'xtreme' }),
    }),
    ...buildMatches('L', { opponentId: jordy.id }),
]

async function openOpponents(records: RecordSet = {}) {
    const phone = await createSignedInPhone()
    await phone.storeRecords({ combos: [combo], opponents: [jordan, jordy], matches, ...records })
    await renderApp(phone)
    await openFromMenu('Opponents')
    return phone
}

async function openJordan(records?: RecordSet) {
    const phone = await openOpponents(records)
    await press(/Jordan/)
    return phone
}

async function chooseAction(name: string | RegExp) {
    await press('More actions')
    await press(name)
}

describe('the list', () => {
    it('shows the head-to-head record', async () => {
        await openOpponents()

        expect(screen.getByRole('button', { name: /Jordan/ })).toHaveTextContent(/4 matches2–1–1$/)
    })

    it('adds an opponent before any match', async () => {
        await openOpponents({ opponents: [], matches: [] })
        await press('Add opponent')
        await typeText('Name', ' Noor ')

        await press('Add')

        expect(screen.getByRole('button', { name: 'Log match against Noor' })).toBeOnTheScreen()
    })

    it('refuses a blank name', async () => {
        await openOpponents()
        await press('Add opponent')

        await press('Add')

        expect(screen.getByText(/^Enter the opponent.s name$/)).toBeOnTheScreen()
    })

    it('opens the existing opponent for a name that is taken', async () => {
        await openOpponents()
        await press('Add opponent')
        await typeText('Name', ' jordan ')

        await press('Open opponent')

        expect(screen.getByText('Launches soft.')).toBeOnTheScreen()
    })
})

describe('the detail', () => {
    it('analyses the matches against this opponent alone', async () => {
        await openJordan()

        expect(screen.getByLabelText('Head to head: 2 wins · 1 loss · 1 draw')).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: /Your best combo against Jordan/ }),
        ).toHaveTextContent(/^The Wall.*100%2–0–1$/)
        expect(screen.getByText('Wizard Rod')).toBeOnTheScreen()
        expect(screen.getByLabelText('Spin 0, Over 0, Burst 0, Xtreme 2')).toBeOnTheScreen()
    })

    it('shows the notes of past matches', async () => {
        await openJordan({
            matches: buildMatches('L', { opponentId: jordan.id, notes: 'Flew out' }),
        })

        expect(screen.getByText('Flew out')).toBeOnTheScreen()
    })

    it('changes the case of a name without offering a merge', async () => {
        await openJordan()
        await chooseAction('Rename')
        await typeText('Name', 'JORDAN')

        await press('Save name')

        expect(screen.getByRole('heading', { name: 'JORDAN' })).toBeOnTheScreen()
    })

    it('deletes the opponent after a confirmation and keeps the matches', async () => {
        const phone = await openJordan()
        await chooseAction('Delete')

        await confirmDialog('Delete opponent')

        expect(screen.getByRole('heading', { name: 'Opponents' })).toBeOnTheScreen()
        expect(phone.select(selectOpponents)).toMatchObject([{ name: 'Jordy' }])
        expect(phone.select(selectMatches)).toHaveLength(5)
    })

    it('says so when a sync deletes the opponent', async () => {
        const phone = await openJordan()

        await act(() =>
            phone.storeRecords({ opponents: [{ ...jordan, deletedAt: jordan.updatedAt }] }),
        )

        expect(screen.getByRole('heading', { name: 'Deleted opponent' })).toBeOnTheScreen()
    })
})

describe('the analysis notes', () => {
    it('show on the detail after a save', async () => {
        await openJordan()
        await press('Edit analysis')
        await typeText('Notes on Jordan', 'Attacks when behind.')

        await press('Save analysis')

        expect(screen.getByText('Attacks when behind.')).toBeOnTheScreen()
    })

    it('follow an edit from another phone until the player types', async () => {
        const phone = await openJordan()
        await press('Edit analysis')

        await act(() =>
            phone.storeRecords({ opponents: [{ ...jordan, analysis: 'Typed there.' }] }),
        )

        expect(screen.getByLabelText('Notes on Jordan')).toHaveDisplayValue('Typed there.')
    })

    it('can take in an edit from another phone without losing the typed text', async () => {
        const phone = await openJordan()
        await press('Edit analysis')
        await typeText('Notes on Jordan', 'Typed here.')
        await act(() =>
            phone.storeRecords({ opponents: [{ ...jordan, analysis: 'Typed there.' }] }),
        )

        await press('Add changes')

        expect(screen.getByLabelText('Notes on Jordan').props.value).toBe(
            'Typed here.\n\nTyped there.',
        )
    })
})

describe('a merge', () => {
    async function openMerge(records?: RecordSet) {
        const phone = await openJordan(records)
        await chooseAction(/^Merge/)
        await press(/Jordy/)
        return phone
    }

    it('keeps all matches and both notes', async () => {
        const phone = await openMerge()

        await press('Merge')

        expect(phone.select(selectOpponentSummaries)).toMatchObject([
            {
                opponent: { name: 'Jordan', analysis: 'Launches soft.\n\nLeft-handed.' },
                matchCount: 5,
            },
        ])
    })

    it('keeps the name that the player picks', async () => {
        await openMerge()
        await press(/^Jordy/, 'radio')

        await press('Merge')

        expect(screen.getByRole('button', { name: 'Log match against Jordy' })).toBeOnTheScreen()
    })

    it('is offered for a rename to an existing name', async () => {
        const phone = await openJordan()
        await chooseAction('Rename')
        await typeText('Name', 'jordy')

        await press('Merge the two')
        await press('Merge')

        expect(phone.select(selectOpponentSummaries)).toMatchObject([
            { opponent: { name: 'Jordy' }, matchCount: 5 },
        ])
    })

    it('changes nothing while the joined notes exceed 2,000 characters', async () => {
        const opponents = [
            { ...jordan, analysis: 'a'.repeat(1500) },
            { ...jordy, analysis: 'b'.repeat(1500) },
        ]
        const phone = await openMerge({ opponents })

        await press('Merge')

        expect(screen.getByText('Use at most 2,000 characters (1,002 too many)')).toBeOnTheScreen()
        expect(screen.getByLabelText('Joined notes').props.value).toHaveLength(3002)
        expect(phone.select(selectOpponents)).toMatchObject(opponents)
    })
})
