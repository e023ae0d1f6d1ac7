import { buildMatches } from '../../test/factories/matchRecords'
import { opponentFactory } from '../../test/factories/records'
import { pressButton } from '../accountForms'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

test('first opponent', async ({ account, phone, page, capture }) => {
    await phone.launch(account)
    await openFromMenu(page, 'Opponents')
    await expect(page.getByText('No opponents yet')).toBeVisible()
    await capture('empty')
    await phone.setOffline(true)
    await pressButton(page, 'Add opponent')
    await pressButton(page, 'Add')
    await capture('add-error')
    await page.getByRole('textbox', { name: 'Name' }).fill('Noor')
    await pressButton(page, 'Add')
    await expect(page.getByRole('button', { name: 'Log match against Noor' })).toBeVisible()
    await capture('detail-scouted')
})

test('opponent analysis', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Opponents')
    await expect(page.getByRole('button', { name: /^Mika Tanaka/ })).toBeVisible()
    await capture('list')
    await pressButton(page, /^Mika Tanaka/)
    await expect(page.getByText('Head to head')).toBeVisible()
    await capture('detail')
    await page.getByText('How Mika Tanaka scores').evaluate(element => element.scrollIntoView())
    await capture('detail-matches')
    await pressButton(page, 'Edit analysis')
    await capture('analysis-editor')
})

test('opponent actions', async ({ account, phone, page, capture }) => {
    const opponent = opponentFactory.build({
        name: 'Maximiliano Fernández de la Cruz-Okamoto',
        analysis: 'Launches soft and waits in the centre. '.repeat(30).trim(),
    })
    const duplicate = opponentFactory.build({
        name: 'Max',
        analysis: 'Switches to attack when behind. '.repeat(30).trim(),
    })
    await account.seedRecords({
        opponents: [opponent, duplicate],
        matches: buildMatches('WLL', {
            opponentId: opponent.id,
            opponentComboText: 'Green stamina top',
        }),
    })
    await phone.launch(account)
    await openFromMenu(page, 'Opponents')
    await pressButton(page, /^Maximiliano/)
    await capture('detail-long-name')
    await pressButton(page, 'More actions')
    await capture('menu')
    await pressButton(page, 'Delete')
    await capture('delete')
    await pressButton(page, 'Cancel')
    await pressButton(page, 'More actions')
    await pressButton(page, /^Merge/)
    await capture('merge-picker')
    await pressButton(page, 'Close Merge with')
    await pressButton(page, 'More actions')
    await pressButton(page, 'Rename')
    await page.getByRole('textbox', { name: 'Name' }).fill('max')
    await capture('rename-to-existing')
    await pressButton(page, 'Merge the two')
    await pressButton(page, 'Merge')
    await expect(page.getByText('too many')).toBeVisible()
    await capture('merge')
})
