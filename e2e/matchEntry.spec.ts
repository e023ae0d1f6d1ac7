import type { Locator, Page } from '@playwright/test'

import { getCalendarDate } from '@ripline/domain/dates'

import { comboFactory, matchFactory, opponentFactory } from '../test/factories/records'
import { expect, test } from './fixtures'
import { getButton, getRadio, pickScore, saveMatch } from './matchEntry'
import { openFromMenu } from './navigation'
import { Phone } from './support/Phone'

const jordan = opponentFactory.build({ name: 'Jordan' })

test('a repeat match at an event takes five taps from Profile', async ({
    account,
    phone,
    page,
}) => {
    const combo = comboFactory.build()
    const repeatedFields = {
        date: getCalendarDate(Date.now()),
        eventName: 'Winter Open',
        opponentId: jordan.id,
        myComboId: combo.id,
    }
    const previousMatch = matchFactory.build(repeatedFields)
    await account.seedRecords({ opponents: [jordan], combos: [combo], matches: [previousMatch] })
    await phone.launch(account)
    await expect(page.getByText(combo.name)).toBeVisible()
    let tapCount = 0
    const tap = async (control: Locator) => {
        // Playwright would otherwise scroll to the control, which is one more gesture.
        await expect(control).toBeInViewport({ ratio: 1 })
        await control.click()
        tapCount += 1
    }

    await tap(getButton(page, 'Log match'))
    await tap(getRadio(page, 'Jordan'))
    await tap(getRadio(page, 'My score: 3 points'))
    await tap(getRadio(page, 'Their score: 5 points'))
    await tap(getButton(page, 'Save match'))

    await expect
        .poll(async () => (await account.getRecords()).matches)
        .toContainEqual(
            expect.objectContaining({
                ...repeatedFields,
                result: 'loss',
                myPoints: 3,
                theirPoints: 5,
            }),
        )
    expect(tapCount).toBeLessThanOrEqual(5)
})

test('battle scoring survives a restart without a network', async ({ account, phone, page }) => {
    await account.seedRecords({ opponents: [jordan] })
    await phone.launch(account)
    await openFromMenu(page, 'Matches')
    await getButton(page, 'Log match').click()
    await getRadio(page, 'Jordan').click()
    await phone.setOffline(true)
    await getButton(page, 'Open scoreboard').click()
    await getButton(page, 'Xtreme finish for me').click()
    await getButton(page, 'Spin finish for Jordan').click()
    await expect(page.getByRole('heading', { name: 'Battle 3' })).toBeVisible()

    await phone.launch()
    await openFromMenu(page, 'Matches')
    await getButton(page, /Resume match/).click()
    await getButton(page, 'Over finish for me').click()
    await getButton(page, 'Finish match').click()
    await saveMatch(page)
    await phone.setOffline(false)

    await expect
        .poll(async () => (await account.getRecords()).matches)
        .toMatchObject([
            {
                myPoints: 5,
                theirPoints: 1,
                targetPoints: 4,
                battles: [{ finish: 'xtreme' }, { finish: 'spin' }, { finish: 'over' }],
            },
        ])
})

test('matches keep their calendar date in every time zone', async ({
    account,
    server,
    browser,
}) => {
    /** Opens Matches on a new phone in `timezoneId` whose clock reads `time`. */
    async function openMatches(timezoneId: string, time: string): Promise<Page> {
        const context = await browser.newContext({ timezoneId })
        await context.clock.setSystemTime(time)
        const phone = await Phone.create(await context.newPage(), server.url)
        await phone.launch(account)
        await openFromMenu(phone.page, 'Matches')
        return phone.page
    }
    await account.seedRecords({ opponents: [jordan] })

    const entries = [
        ['America/Los_Angeles', '2027-01-09T21:30:00-08:00'],
        ['Asia/Tokyo', '2027-01-09T07:00:00+09:00'],
    ] as const
    for (const [index, [timezoneId, time]] of entries.entries()) {
        const page = await openMatches(timezoneId, time)
        await getButton(page, 'Log match').click()
        await getRadio(page, 'Jordan').click()
        await pickScore(page, 4, 0)
        await saveMatch(page)
        await expect.poll(async () => (await account.getRecords()).matches).toHaveLength(index + 1)
        await page.context().close()
    }

    for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
        const page = await openMatches(timezoneId, '2027-02-01T12:00:00Z')
        await expect(getButton(page, /Jordan/)).toHaveCount(2)
        await expect(page.getByRole('heading', { name: /Jan/ })).toHaveText(['Sat 9 Jan'])
        await getButton(page, /Jordan/)
            .first()
            .click()
        await expect(getButton(page, 'Date: Sat 9 Jan')).toBeVisible()
        await page.context().close()
    }
})
