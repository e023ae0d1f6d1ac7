import { comboFactory, matchFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'

test('season', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await expect(page.getByText('Most-used combos')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Sync status: Everything' })).toBeVisible()
    await capture('filled')
})

test('new account', async ({ account, phone, page, capture }) => {
    const resumePull = await phone.injectRequestFault('GET /sync', 'hang')
    await phone.launch(account)
    await expect(page.getByRole('progressbar', { name: 'Loading your record' })).toBeVisible()
    await capture('loading')

    resumePull()
    await expect(page.getByText('First steps')).toBeVisible()
    await capture('empty')
})

test('failed first pull', async ({ account, phone, page, capture }) => {
    await phone.injectRequestFault('GET /sync', 'serverError')
    await phone.launch(account)
    await expect(page.getByText('Could not load your records')).toBeVisible()
    await capture('error')
})

test('long names offline', async ({ createAccount, phone, page, capture }) => {
    const account = await createAccount({ displayName: 'Maximiliana Wolfeschlegelstein' })
    const combo = comboFactory.build({ name: 'Whale Wave Wizard Rod tournament deck v2' })
    const matches = matchFactory.buildList(1200, { myComboId: combo.id })
    await account.seedRecords({ combos: [combo], matches })
    await phone.launch(account)
    await expect(page.getByText('First steps')).toBeVisible()
    await phone.setOffline(true)
    await expect(page.getByText('Offline. Changes')).toBeVisible()
    await capture('long-names-offline')
})
