import type { Page } from '@playwright/test'
import { times } from 'lodash'

import { buildSessionRecords } from '../../test/factories/launchSessions'
import { comboFactory } from '../../test/factories/records'
import { expect, test } from '../fixtures'
import { openFromMenu } from '../navigation'

const DAY_MS = 86_400_000

const click = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click()

const buildSpeeds = (count: number, meanRpm = 8600) =>
    times(count, index =>
        Math.round(meanRpm + 500 * Math.sin(index * 7) + 300 * Math.sin(index / 90)),
    )

const getTimestamp = (daysAgo: number) => new Date(Date.now() - daysAgo * DAY_MS).toISOString()

test('season', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Launch Log')
    await expect(page.getByText('Most consistent')).toBeVisible()
    await capture('log')

    await page.getByRole('radio', { name: '90 days' }).click()
    await page.getByRole('img', { name: 'Spin speed chart' }).hover()
    await page.mouse.down()
    await expect(page.getByText(/mean of \d+ launches/)).toBeVisible()
    await capture('log-readout')
    await page.mouse.up()

    await page.mouse.wheel(0, 560)
    await capture('log-sessions')

    await page
        .getByRole('button', { name: /\d+ launches/ })
        .first()
        .click()
    await expect(page.getByRole('button', { name: 'Delete session' })).toBeVisible()
    await capture('session')
    await click(page, /^Technique:/)
    await capture('session-technique')
    await click(page, 'Close Technique')
    await click(page, 'Delete session')
    await capture('session-delete')
})

test('first launches', async ({ account, phone, page, capture }) => {
    const resumeSync = await phone.injectRequestFault('GET /sync', 'hang')
    await phone.launch(account)
    await openFromMenu(page, 'Launch Log')
    await capture('log-loading')
    resumeSync()
    await expect(page.getByText('No launches yet')).toBeVisible()
    await capture('log-empty')

    await phone.setOffline(true)
    await click(page, 'Manual entry')
    await page.getByRole('textbox', { name: 'Spin speed' }).fill('8500')
    await click(page, 'Save launch')
    await expect(page.getByRole('img', { name: 'Spin speed chart' })).toBeVisible()
    await capture('log-one-launch-offline')

    await phone.injectRequestFault('PUT /sync', 'rejectRecords')
    await phone.setOffline(false)
    await page.getByRole('img', { name: 'Could not sync' }).click()
    await expect(page.getByRole('button', { name: 'Delete session' })).toBeVisible()
    await capture('session-rejected')
})

test('failed first pull', async ({ account, phone, page, capture }) => {
    await phone.injectRequestFault('GET /sync', 'serverError')
    await phone.launch(account)
    await openFromMenu(page, 'Launch Log')
    await expect(page.getByText('may not be on this phone yet')).toBeVisible()
    await capture('log-error')
})

test('few launches', async ({ account, phone, page, capture }) => {
    const combos = [
        comboFactory.build({ name: 'Phoenix Wing 9-60 Gear Flat tournament 2' }),
        comboFactory.build({ name: 'Unused' }),
    ]
    const session = buildSessionRecords([2000, 2100, 2050, 2200, 1950], {
        startedAt: getTimestamp(10),
        comboId: combos[0]!.id,
        technique: 'Tilted towards the Xtreme line',
    })
    await account.seedRecords({ combos, ...session })
    await phone.launch(account)
    await openFromMenu(page, 'Launch Log')
    await click(page, 'Combo: All combos')
    await page.getByRole('radio', { name: 'Phoenix Wing' }).click()
    await capture('log-five-launches')
    await page.getByRole('radio', { name: '7 days' }).click()
    await capture('log-empty-period')
    await click(page, '5 launches')
    await capture('session-long-names')
    await click(page, 'Back')
    await click(page, /^Combo:/)
    await page.getByRole('radio', { name: 'Unused' }).click()
    await capture('log-no-results')
})

test('one evening', async ({ account, phone, page, capture }) => {
    await account.seedRecords(
        buildSessionRecords(buildSpeeds(1300), { startedAt: getTimestamp(2), intervalMs: 8000 }),
    )
    await phone.launch(account)
    await openFromMenu(page, 'Launch Log')
    await expect(page.getByText('Mean · 1,300 launches')).toBeVisible()
    await capture('log-one-evening')
})

test('large account', async ({ account, phone, page, capture }) => {
    const records = times(500, index =>
        buildSessionRecords(buildSpeeds(100, 9400 - 2 * index + 300 * Math.sin(index / 20)), {
            startedAt: getTimestamp(0.1 + index / 6),
            technique: ['Flat', 'Tilted', ''][index % 3],
        }),
    )
    await account.seedRecords({
        sessions: records.flatMap(({ sessions }) => sessions),
        launches: records.flatMap(({ launches }) => launches),
    })
    await phone.launch(account)
    await openFromMenu(page, 'Launch Log')
    await page.getByRole('radio', { name: '90 days' }).click({ timeout: 120_000 })
    await expect(page.getByText('Mean · 50,000 launches')).toBeVisible({ timeout: 120_000 })
    await capture('log-large-account')
})

test('manual entry', async ({ account, phone, page, capture }) => {
    await account.seedDemoSeason()
    await phone.launch(account)
    await openFromMenu(page, 'Launch Log')
    await expect(page.getByText('Most consistent')).toBeVisible()
    await click(page, 'Manual entry')
    await page.getByRole('textbox', { name: 'Spin speed' }).fill('8500')
    await page.getByRole('checkbox', { name: 'Flat' }).click()
    await capture('manual')
    await page.getByRole('textbox', { name: 'Spin speed' }).fill('30001')
    await page
        .getByRole('textbox', { name: 'Technique' })
        .fill('Tilted towards the Xtreme line, hard')
    await click(page, 'Save launch')
    await expect(page.getByText('Enter a speed from 1 to 30,000 RPM')).toBeVisible()
    await capture('manual-errors')
    await click(page, /^Date and time/)
    await capture('manual-date')
})
