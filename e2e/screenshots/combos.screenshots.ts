import { buildMatches } from '../../test/factories/matchRecords'
import { comboFactory, ownedPartFactory } from '../../test/factories/records'
import { pressButton } from '../accountForms'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

test('combos list', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await expect(page.getByRole('button', { name: /^Phoenix Rush/ })).toBeVisible()
    await capture('list')
    await pressButton(page, 'Sort')
    await expect(page.getByRole('radio', { name: 'Best' })).toBeVisible()
    await capture('sort')
    await pressButton(page, 'Close Sort')
    await page.getByRole('searchbox').fill('zzz')
    await expect(page.getByText('Nothing found')).toBeVisible()
    await capture('no-results')
})

test('combos while loading', async ({ account, phone, page, capture }) => {
    await phone.injectRequestFault('GET /sync', 'hang')
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await capture('loading')
})

test('combos without the server', async ({ account, phone, page, capture }) => {
    await phone.injectRequestFault('GET /sync', 'unreachable')
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await expect(page.getByText('may not be on this phone yet')).toBeVisible()
    await capture('sync-error')
})

test('new combo', async ({ account, phone, page, capture }) => {
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await expect(page.getByText('No combos yet')).toBeVisible()
    await capture('empty')
    await pressButton(page, 'New combo')
    await pressButton(page, 'Save combo')
    await expect(page.getByText('At least 2 parts')).toBeVisible()
    await capture('editor-errors')
})

test('combo editor', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await pressButton(page, /^Phoenix Rush/)
    await expect(page.getByText('Total weight')).toBeVisible()
    await capture('editor')
    await pressButton(page, 'Delete combo')
    await expect(page.getByText('Delete this combo?')).toBeVisible()
    await capture('delete')
    await pressButton(page, 'Cancel')
    await pressButton(page, /^Bit: /)
    await page.getByRole('searchbox', { name: 'Search by name or code' }).fill('ru')
    await expect(page.getByText('Add from the Catalogue')).toBeVisible()
    await capture('slot-picker')
    await page.getByRole('searchbox', { name: 'Search by name or code' }).fill('Prototype')
    await capture('slot-picker-custom')
    await page.getByRole('searchbox', { name: 'Search by name or code' }).fill('lr')
    await pressButton(page, /^Add Low Rush/)
    await pressButton(page, 'Save combo')
    await expect(page.getByText('Different parts')).toBeVisible()
    await capture('save-as-new')
})

test('combo record', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await pressButton(page, /^Phoenix Rush/)
    await page
        .getByText('Average RPM')
        .last()
        .evaluate(element => element.scrollIntoView())
    await capture('editor-record')
    await pressButton(page, 'Full record')
    await expect(page.getByText('How it wins')).toBeVisible()
    await capture('record')
    await page
        .getByRole('heading', { name: 'Against each blade' })
        .evaluate(element => element.scrollIntoView())
    await capture('record-blades')
})

test('unsynced combos with long names', async ({ account, phone, page, capture }) => {
    const ownedParts = (['blade', 'ratchet', 'bit', 'other'] as const).map(customType =>
        ownedPartFactory.build({
            customType,
            customName: `Tournament prize ${customType} with a gold finish`,
        }),
    )
    const partIds = ownedParts.map(part => part.id)
    const fullCombo = comboFactory.build({
        name: 'Regional Qualifier anti-stamina build v2',
        partIds,
    })
    await account.seedRecords({
        ownedParts,
        combos: [
            fullCombo,
            comboFactory.build({
                name: 'Opener',
                partIds: partIds.slice(0, 1),
                isIncomplete: true,
            }),
        ],
        matches: buildMatches('WW', { myComboId: fullCombo.id }),
    })
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    await phone.injectRequestFault('PUT /sync', 'rejectRecords')
    await page.getByRole('checkbox', { name: 'Favourite Opener' }).click()
    await expect(page.getByRole('button', { name: /^Opener.*Could not sync/ })).toBeVisible()
    await phone.setOffline(true)
    await page.getByRole('checkbox', { name: 'Favourite Regional' }).click()
    await capture('offline')
    await pressButton(page, /^Opener/)
    await expect(page.getByText('Total weight')).toBeVisible()
    await capture('editor-incomplete')
    await pressButton(page, 'Full record')
    await capture('record-empty')
})
