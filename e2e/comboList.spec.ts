import { buildMatches } from '../test/factories/matchRecords'
import { comboFactory } from '../test/factories/records'
import { expect, test } from './fixtures'
import { openFromMenu } from './navigation'

test('reorders the combos for a sort and for a favourite', async ({ account, phone, page }) => {
    const provenCombo = comboFactory.build({ name: 'Proven' })
    const luckyCombo = comboFactory.build({ name: 'Lucky' })
    await account.seedRecords({
        combos: [provenCombo, luckyCombo],
        matches: [
            ...buildMatches('W', { myComboId: luckyCombo.id }),
            ...buildMatches('W'.repeat(14) + 'L'.repeat(6), { myComboId: provenCombo.id }),
        ],
    })
    await phone.launch(account)
    await openFromMenu(page, 'Combos')
    const getStar = (name: string) => page.getByRole('checkbox', { name: `Favourite ${name}` })
    // The list recycles its rows, so only their positions show the order.
    const getTopComboName = async () => {
        const [provenBox, luckyBox] = await Promise.all([
            getStar('Proven').boundingBox(),
            getStar('Lucky').boundingBox(),
        ])
        return provenBox!.y < luckyBox!.y ? 'Proven' : 'Lucky'
    }
    await expect.poll(getTopComboName).toBe('Lucky')

    await page.getByRole('button', { name: 'Sort' }).click()
    await page.getByRole('radio', { name: 'Best' }).click()
    await expect.poll(getTopComboName).toBe('Proven')

    await getStar('Lucky').click()
    await expect.poll(getTopComboName).toBe('Lucky')
})
