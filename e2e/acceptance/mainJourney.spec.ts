import type { Page } from '@playwright/test'

import { getField, pressButton, signUp, submitSignIn } from '../accountForms'
import { expect, test } from '../fixtures'
import { addOpponent, getRadio, pickScore, saveMatch } from '../matchEntry'
import { openFromMenu } from '../navigation'

const PLAYER = { displayName: 'Mika', email: 'mika@example.com', password: 'let it rip' }
const COMBO_NAME = 'Dran Sword F'

async function addCataloguePart(page: Page, name: string) {
    await page.getByRole('searchbox', { name: 'Search by name or code' }).fill(name)
    // Older generations reuse some names, and the current one ranks first.
    await page
        .getByRole('button', { name: new RegExp(`^${name},`) })
        .first()
        .click()
    await pressButton(page, 'Add to collection')
    await pressButton(page, 'Add 1 part')
    await expect(page.getByText(`${name} added to your collection`)).toBeVisible()
    await pressButton(page, 'Back')
}

async function expectProfileFigures(page: Page) {
    for (const name of [
        'Mika, Win rate 100%, 1 win, 0 losses, 0 draws',
        'Total launches: 1 Average RPM: 8,500',
        `${COMBO_NAME} 1 match · 1 launch 100%`,
        'Sync status: Everything is synced',
    ]) {
        await expect(page.getByRole('button', { name })).toBeVisible()
    }
}

test('a new player records a combo, a match and a launch, and sees them on a second phone', async ({
    phone,
    secondPhone,
    page,
}) => {
    test.slow()
    await phone.launch()
    await signUp(page, PLAYER)

    await test.step('add parts from the catalogue', async () => {
        await pressButton(page, /^Add your parts/)
        await addCataloguePart(page, 'Dran Sword')
        await addCataloguePart(page, 'Flat')
    })

    await test.step('build a combo', async () => {
        await openFromMenu(page, 'Profile')
        await pressButton(page, /^Build a combo/)
        await pressButton(page, /^Blade: /)
        await page.getByRole('radio', { name: 'Dran Sword' }).click()
        await pressButton(page, /^Bit: /)
        await page.getByRole('radio', { name: 'Flat' }).click()
        await pressButton(page, 'Save combo')
    })

    await test.step('record a match', async () => {
        await pressButton(page, 'Log match')
        await addOpponent(page, 'Jordan')
        await getRadio(page, COMBO_NAME).click()
        await pickScore(page, 4, 2)
        await saveMatch(page)
    })

    await test.step('enter a launch by hand', async () => {
        await pressButton(page, /^Log a launch/)
        await pressButton(page, 'Manual entry')
        await getField(page, 'Spin speed').fill('8,500')
        await pressButton(page, /^Combo: /)
        await page.getByRole('radio', { name: COMBO_NAME }).click()
        await pressButton(page, 'Save launch')
    })

    await openFromMenu(page, 'Profile')
    await expectProfileFigures(page)

    await secondPhone.launch()
    await submitSignIn(secondPhone.page, PLAYER)
    await expectProfileFigures(secondPhone.page)
})
