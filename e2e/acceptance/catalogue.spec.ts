import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

test.beforeEach(async ({ account, phone, page }) => {
    await phone.launch(account)
    await openFromMenu(page, 'Catalogue')
    await expect(page.getByText('1,301 parts')).toBeVisible()
})

test('lists only blades with attack 8 or more under those filters', async ({ account, page }) => {
    const expectedParts = (await account.listCatalogParts()).filter(
        part => part.type === 'blade' && part.attack >= 8,
    )

    await page.getByRole('button', { name: 'Filters' }).click()
    await page.getByRole('checkbox', { name: 'Blade', exact: true }).click()
    const slider = page.getByRole('slider', { name: 'Minimum attack' })
    const { width, height } = (await slider.boundingBox())!
    await slider.click({ position: { x: width * 0.8, y: height / 2 } })
    await page.getByRole('button', { name: `Show ${expectedParts.length} parts` }).click()
    await expect(page.getByRole('button', { name: 'Remove Attack 8+' })).toBeVisible()

    // The list is virtualized, so the rows are collected while it scrolls.
    const rows = page.getByRole('button', { name: /, Attack \d+, Defense/ })
    const rowLabels = new Set<string>()
    await page.mouse.move(195, 500)
    await expect(async () => {
        const labels = await rows.evaluateAll(elements =>
            elements.map(({ ariaLabel }) => ariaLabel!),
        )
        labels.forEach(label => rowLabels.add(label))
        await page.mouse.wheel(0, 400)
        expect(rowLabels.size).toBe(expectedParts.length)
    }).toPass({ intervals: [50] })
    for (const label of rowLabels) {
        expect(label).toMatch(/, Blade\b.*, Attack (8|9|10),/)
    }
})

test('refuses a fourth part to compare', async ({ page }) => {
    const checkboxes = page.getByRole('checkbox', { name: /^Compare / })

    for (const index of [0, 1, 2, 3]) {
        await checkboxes.nth(index).click()
    }

    await expect(page.getByText('Compare up to 3')).toBeVisible()
    await expect(checkboxes.nth(3)).not.toBeChecked()
    await expect(page.getByRole('button', { name: 'Compare 3 parts' })).toBeVisible()
})

test('finds parts of the whole catalogue by name, alias and code', async ({ page }) => {
    const rows = page.getByRole('button', { name: /, Attack \d+, Defense/ })
    for (const [query, expectedName] of [
        ['dransword', 'Dran Sword'],
        ['9-60', '9-60'],
        ['SWORD DRAN', 'Dran Sword'],
        ['lf', 'Low Flat'],
        ['ドランソード', 'Dran Sword'],
    ] as const) {
        await page.getByRole('searchbox').fill(query)
        await expect(
            rows.filter({ has: page.getByText(expectedName, { exact: true }) }).first(),
        ).toBeInViewport()
    }
})

test('stays virtualized and scrolled while a part is open', async ({ page }) => {
    await page.getByRole('button', { name: /^Bear Scratch,/ }).hover()
    await page.mouse.wheel(0, 1000)
    const row = page.getByRole('button', { name: /^Captain America,/ })
    await row.click({ trial: true })
    const rowBox = await row.boundingBox()

    await row.click()
    await page.getByRole('button', { name: 'Back', exact: true }).click()

    await expect.poll(() => row.boundingBox()).toEqual(rowBox)
    expect(await page.getByRole('checkbox', { name: /^Compare / }).count()).toBeLessThan(50)
})
