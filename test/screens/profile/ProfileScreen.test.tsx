import { screen } from '@testing-library/react-native'

import type { RecordSet } from '@ripline/types/api'

import {
    comboFactory,
    launchFactory,
    matchFactory,
    ownedPartFactory,
    sessionFactory,
} from '../../factories/records'
import { createPhone, createSignedInPhone } from '../../support/phones'
import { press, renderApp } from '../../support/renderApp'
import { TEST_ACCOUNT } from '../../support/TestPhone'

beforeEach(() => jest.useFakeTimers())

async function renderProfile(recordSet: RecordSet = {}) {
    const phone = await createSignedInPhone()
    await phone.storeRecords(recordSet)
    await renderApp(phone)
}

function buildSession(speeds: number[], comboId: string | null = null) {
    const session = sessionFactory.build({ comboId })
    const launches = speeds.map(rpm => launchFactory.build({ sessionId: session.id, rpm }))
    return { sessions: [session], launches }
}

/** Returns a phone that has tokens but has never pulled. */
async function createUnsyncedPhone() {
    const phone = createPhone()
    await phone.tokenStore.save(await phone.apiClient.signUp(TEST_ACCOUNT))
    return phone
}

it('shows the record, with draws excluded from the win rate', async () => {
    const results = ['win', 'win', 'loss', 'draw'] as const
    await renderProfile({ matches: results.map(result => matchFactory.build({ result })) })

    expect(screen.getByLabelText('Mika, Win rate 67%, 2 wins, 1 loss, 1 draw')).toBeOnTheScreen()
})

it('shows the total, the average and the personal best of the launches', async () => {
    await renderProfile(buildSession([2000, 2100, 2050, 2200, 1950]))

    expect(screen.getByLabelText('Total launches: 5')).toBeOnTheScreen()
    expect(screen.getByLabelText('Average RPM: 2,060')).toBeOnTheScreen()
    expect(screen.getByLabelText('Personal best: 2,200 RPM')).toBeOnTheScreen()
})

it('ranks three combos by matches plus launches', async () => {
    const combos = ['A', 'B', 'C', 'D'].map(letter => comboFactory.build({ name: `Top ${letter}` }))
    const matchCounts = [1, 3, 2, 1]
    const matches = combos.flatMap((combo, index) =>
        matchFactory.buildList(matchCounts[index]!, { myComboId: combo.id }),
    )
    await renderProfile({ combos, matches, ...buildSession([1, 2, 3], combos[3]!.id) })

    const names = screen.getAllByText(/^Top [A-D]$/).map(title => title.props.children)

    expect(names).toEqual(['Top D', 'Top B', 'Top C'])
})

it.each([
    [/Win rate/, 'Matches'],
    [/Total launches/, 'Launch Log'],
    [/Add your parts/, 'Catalogue'],
    [/^Sync status/, 'Settings'],
])('leads from %s to %s', async (buttonName, expectedHeading) => {
    await renderProfile()

    await press(buttonName)

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
})

describe('first steps', () => {
    it('counts the steps that are done', async () => {
        await renderProfile({ ownedParts: [ownedPartFactory.build()] })

        expect(screen.getByText('1 of 3 done')).toBeOnTheScreen()
    })

    it('disappears when every step is done', async () => {
        const records = { ownedParts: [ownedPartFactory.build()], combos: [comboFactory.build()] }
        await renderProfile({ ...records, ...buildSession([9000]) })

        expect(screen.queryByText('First steps')).toBeNull()
    })
})

describe('first pull', () => {
    it('shows a skeleton in place of zeros while it runs', async () => {
        const phone = await createUnsyncedPhone()
        phone.apiClient.pauseRoute('pullRecords')

        await renderApp(phone)

        expect(screen.getByRole('progressbar', { name: 'Loading your record' })).toBeOnTheScreen()
        expect(screen.queryByText('Total launches')).toBeNull()
    })

    it('says that the records are missing while offline', async () => {
        const phone = await createUnsyncedPhone()
        phone.connectivity.setValue(false)

        await renderApp(phone)

        expect(screen.getByText('Could not load your records')).toBeOnTheScreen()
    })

    it('recovers from a failure through Retry', async () => {
        const phone = await createUnsyncedPhone()
        phone.apiClient.failure = 'serverError'
        await renderApp(phone)
        phone.apiClient.failure = null

        await press('Retry')

        expect(screen.getByLabelText('Total launches: 0')).toBeOnTheScreen()
    })
})
