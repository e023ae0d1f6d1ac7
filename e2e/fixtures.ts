import { writeFile } from 'node:fs/promises'
import path from 'node:path'

import { test as base, expect, type Page } from '@playwright/test'

import type { SignUpRequest } from '@ripline/types/api'

import { DEMO_ACCOUNT } from '../dev/demo/demoAccount'
import { TestServer } from '../test/support/TestServer'
import { expectNoAccessibilityViolations } from './support/accessibility'
import { Account } from './support/Account'
import { captureScreen } from './support/captureScreen'
import { Phone } from './support/Phone'
import { PREVIEW_ORIGIN } from './support/previewFiles'

export { expect }
export type { Account, Phone }

interface Fixtures {
    server: TestServer
    createAccount: (request?: Partial<SignUpRequest>) => Promise<Account>
    account: Account
    phone: Phone
    secondPhone: Phone
    capture: (name: string) => Promise<void>
}

async function providePhone(
    page: Page,
    server: TestServer,
    provide: (phone: Phone) => Promise<void>,
) {
    const phone = await Phone.create(page, server.url)
    await provide(phone)
    expect(phone.monitor.listProblems(), 'console errors and requests to other hosts').toEqual([])
}

/** docs/testing.md describes each fixture. */
export const test = base.extend<Fixtures>({
    server: async ({}, provide, testInfo) => {
        const server = await TestServer.create({ RIPLINE_ALLOWED_ORIGINS: PREVIEW_ORIGIN })
        await provide(server)
        await server.dispose()
        await writeFile(testInfo.outputPath('server.log'), server.log)
    },
    createAccount: async ({ server }, provide) => {
        let accountCount = 0
        await provide(request => {
            accountCount += 1
            const email = `player${accountCount}@ripline.test`
            return Account.create(server.url, { ...DEMO_ACCOUNT, email, ...request })
        })
    },
    account: async ({ createAccount }, provide) => provide(await createAccount()),
    phone: [({ server, page }, provide) => providePhone(page, server, provide), { auto: true }],
    secondPhone: async ({ server, browser }, provide) => {
        const context = await browser.newContext()
        await providePhone(await context.newPage(), server, provide).finally(() => context.close())
    },
    capture: async ({ page }, provide, testInfo) => {
        const feature = path.basename(testInfo.file, '.screenshots.ts')
        await provide(name =>
            testInfo.project.name === 'screenshots'
                ? captureScreen(page, feature, name)
                : expectNoAccessibilityViolations(page, name),
        )
    },
})
