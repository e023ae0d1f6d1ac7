import { TestServer } from '../test/support/TestServer'
import { expect, test } from './fixtures'

test('records a console error as a problem', async ({ phone, page }) => {
    await page.evaluate(() => console.error('provoked'))

    await expect.poll(() => phone.monitor.listProblems()).toEqual(['Console error: provoked'])
    phone.monitor.allowProblem(/provoked/)
})

test('records a request to another host as a problem', async ({ phone, page }) => {
    const otherServer = await TestServer.create()
    await page.evaluate(url => fetch(url).catch(() => null), `${otherServer.url}/health`)
    await otherServer.dispose()

    expect(phone.monitor.listProblems()).toContain(
        `Request to another host: ${otherServer.url}/health`,
    )
    phone.monitor.allowProblem(/another host|Failed to load resource/)
})
