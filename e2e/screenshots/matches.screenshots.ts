import type { Page } from '@playwright/test'

import { comboFactory, matchFactory, opponentFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'
import { addOpponent, getButton, getRadio, pickScore, saveMatch } from '../matchEntry'
import { openFromMenu } from '../navigation'

const LONG_OPPONENT_NAME = 'Maximilian Alexander Featherstonehaugh I'
const LONG_COMBO_NAME = 'Cobalt Dragoon Left-Spin Equaliser 5-60E'

async function openNewMatch(page: Page) {
    await openFromMenu(page, 'Matches')
    await getButton(page, 'Log match').click()
    await expect(page.getByRole('heading', { name: 'New match' })).toBeVisible()
}

async function pickBattleCombos(page: Page, myCombo: string, theirCombo: string) {
    await getButton(page, /^My combo:/).click()
    await page.getByRole('dialog').getByRole('radio', { name: myCombo }).click()
    await getButton(page, /^Their combo:/).click()
    await page.getByRole('dialog').getByRole('button', { name: theirCombo }).first().click()
}

test('list', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Matches')
    await expect(page.getByRole('heading', { name: /Regional Qualifier/ })).toBeAttached()
    await capture('list')

    await getButton(page, 'Filter by event').click()
    await capture('event-picker')
    await getButton(page, /^Regional Qualifier/).click()
    await getButton(page, 'Filter by combo').click()
    await page.getByRole('radio', { name: 'Rod Wall' }).click()
    await capture('list-filtered')

    await getButton(page, 'Search matches').click()
    await page.getByRole('searchbox').fill('umbrella')
    await expect(page.getByText('No matches found')).toBeVisible()
    await capture('list-no-results')

    await getButton(page, 'Clear filters').click()
    await getButton(page, 'Search matches').click()
    await page.getByRole('searchbox').fill('launch')
    await capture('list-search')
})

test('first match', async ({ account, phone, page, capture }) => {
    const resumePull = await phone.injectRequestFault('GET /sync', 'hang')
    await phone.launch(account)
    await openFromMenu(page, 'Matches')
    await expect(page.getByLabel('Loading matches')).toBeVisible()
    await capture('list-loading')
    resumePull()
    await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible()
    await capture('list-empty')

    await getButton(page, 'Log match').click()
    await capture('editor-empty')
    await getButton(page, 'Save match').click()
    await expect(page.getByText('Choose an opponent')).toBeVisible()
    await capture('editor-errors')

    await phone.setOffline(true)
    await addOpponent(page, 'Jordan')
    await pickScore(page, 4, 1)
    await saveMatch(page)
    await capture('list-offline')
})

test('failed first sync', async ({ account, phone, page, capture }) => {
    await phone.injectRequestFault('GET /sync', 'unreachable')
    await phone.launch(account)
    await openFromMenu(page, 'Matches')
    await expect(getButton(page, 'Retry')).toBeVisible()
    await capture('list-error')
})

test('editor', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openNewMatch(page)
    await page.getByRole('textbox', { name: 'Event' }).fill('Winter Open')
    await getButton(page, 'Find an opponent').click()
    await page.getByRole('searchbox').fill('Le')
    await capture('opponent-picker')

    await getButton(page, /^Leo Martins/).click()
    await getRadio(page, 'Phoenix Rush').click()
    await capture('editor-suggestions')
    await getButton(page, 'Use Dran Buster 1-60LF').click()
    await pickScore(page, 4, 1)
    await capture('editor')

    await getRadio(page, 'Mika Tanaka').click()
    await getButton(page, 'Your notes').click()
    await capture('editor-analysis')
    await getButton(page, 'Close Notes on Mika Tanaka').click()
    await getRadio(page, 'Leo Martins').click()

    await page.getByRole('textbox', { name: "Opponent's combo" }).fill('wiz')
    await getRadio(page, 'Loss').click()
    await capture('editor-contradiction')

    await getButton(page, 'Close').click()
    await capture('editor-leave')
    await getButton(page, 'Finish later').click()
    await capture('list-unfinished')
    await getButton(page, 'Log match').click()
    await capture('editor-resume')
})

test('battles', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openNewMatch(page)
    await getRadio(page, 'Leo Martins').click()
    await getButton(page, 'Score battle by battle').click()
    await capture('battles-start')

    await pickBattleCombos(page, 'Phoenix Rush', 'Dran Buster')
    await getButton(page, 'Spin finish for me').click()
    await pickBattleCombos(page, 'Rod Wall', 'Shark Edge')
    await getButton(page, 'Over finish for Leo Martins').click()
    await getButton(page, 'Burst finish for me').click()
    await capture('battles')

    await getButton(page, 'First to 4').click()
    await capture('battles-target')
    await getRadio(page, 'First to 5').click()
    await getButton(page, /^Their combo:/).click()
    await page.getByRole('searchbox').fill('dran')
    await capture('battles-their-combo')
    await getButton(page, /^Dran Sword X/).click()
    await getButton(page, 'Xtreme finish for me').click()
    await capture('battles-decided')

    await getButton(page, /Over finish/).click()
    await capture('battles-correction')
    await getButton(page, 'Done').click()
    await getButton(page, 'Finish match').click()
    await capture('editor-3-on-3')
})

test('long names and a rejected match', async ({ account, phone, page, capture }) => {
    const opponent = opponentFactory.build({ name: LONG_OPPONENT_NAME })
    const combo = comboFactory.build({ name: LONG_COMBO_NAME })
    const match = matchFactory.build({
        opponentId: opponent.id,
        myComboId: combo.id,
        eventName: 'North-West Regional Championship Qualifier, second day',
        opponentComboText: 'Wizard Rod 9-60B with the worn tip',
    })
    const orphanedMatch = matchFactory.build({ isComboDeleted: true, result: 'loss', myPoints: 0 })
    await account.seedRecords({
        opponents: [opponent],
        combos: [combo],
        matches: [match, orphanedMatch],
    })
    await phone.launch(account)
    await openFromMenu(page, 'Matches')
    await phone.injectRequestFault('PUT /sync', 'rejectRecords')
    await page.getByText(LONG_OPPONENT_NAME).click()
    await pickScore(page, 4, 3)
    await saveMatch(page)
    await expect(page.getByRole('img', { name: 'Could not sync' })).toBeVisible()
    await capture('list-long-names')

    await page.getByText(LONG_OPPONENT_NAME).click()
    await capture('editor-rejected')
    await getButton(page, 'Delete match').click()
    await capture('editor-delete')
    await getButton(page, 'Cancel').click()
    await getButton(page, /^Date:/).click()
    await capture('editor-date')
    await getButton(page, 'Done').click()
    await getButton(page, 'Score battle by battle').click()
    await capture('battles-long-names')
})
