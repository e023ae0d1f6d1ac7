import { comboFactory, ownedPartFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'
import { swipeLeft } from '../support/swipeLeft'

test('marks a combo incomplete when one of its parts is deleted', async ({
    account,
    phone,
    page,
}) => {
    const blade = ownedPartFactory.build({
        catalogPartId: (await account.findCatalogPart('Dran Sword')).id,
    })
    const bit = ownedPartFactory.build({
        catalogPartId: (await account.findCatalogPart('Ball')).id,
    })
    const combo = comboFactory.build({ name: 'Opener', partIds: [blade.id, bit.id] })
    await account.seedRecords({ ownedParts: [blade, bit], combos: [combo] })
    await phone.launch(account)
    await openFromMenu(page, 'Collection')

    await swipeLeft(page.getByRole('button', { name: /^Ball/ }))
    await page.getByRole('button', { name: 'Delete Ball' }).click()
    await expect(page.getByText('“Opener” uses this part.')).toBeVisible()
    await page.getByRole('button', { name: 'Delete part' }).click()
    await openFromMenu(page, 'Combos')

    await expect(page.getByRole('button', { name: /^Opener/ })).toContainText(/incomplete/i)
    await expect
        .poll(async () => (await account.getRecords()).combos)
        .toMatchObject([{ partIds: [blade.id], isIncomplete: true }])
})

for (const [code, topName, partNames] of [
    ['BX-23', 'Phoenix Wing 9-60GF', ['Phoenix Wing', '9-60', 'Gear Flat']],
    ['BX-16', 'Viper Tail 5-80O', ['Viper Tail', '5-80', 'Orb']],
] as const) {
    test(`adds the parts of ${code} in four taps and the search text`, async ({
        account,
        phone,
        page,
    }) => {
        await account.seedRecords({
            ownedParts: [ownedPartFactory.build({ customName: 'Prototype' })],
        })
        await phone.launch(account)
        await openFromMenu(page, 'Collection')
        const tapCounter = await page.evaluateHandle(() => {
            const counter = { tapCount: 0 }
            document.addEventListener('pointerdown', () => (counter.tapCount += 1), true)
            return counter
        })

        await page.getByRole('button', { name: 'Add parts' }).click()
        await page.getByRole('button', { name: /^By product/ }).click()
        await expect(page.getByLabel('Code or name')).toBeFocused()
        await page.keyboard.type(code)
        await page.getByRole('button', { name: topName }).click()
        await page.getByRole('button', { name: 'Add 3 parts' }).click()

        for (const partName of partNames) {
            await expect(
                page.getByRole('button', { name: new RegExp(`^${partName}.*×1`) }),
            ).toBeVisible()
        }
        expect(await tapCounter.jsonValue()).toEqual({ tapCount: 4 })
    })
}
