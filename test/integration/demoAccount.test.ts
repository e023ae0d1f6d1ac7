import { createHttpApiClient } from '@ripline/services/network/httpApiClient'
import type { ApiClient } from '@ripline/types/api'

import { DEMO_ACCOUNT } from '../../dev/demo/demoAccount'
import { seedDemoAccount } from '../../dev/demo/seedDemoAccount'
import { pullAllRecords } from '../support/pullAllRecords'
import { TestServer } from '../support/TestServer'

describe('seedDemoAccount', () => {
    let server: TestServer
    let apiClient: ApiClient

    const pullDemoRecords = async () =>
        pullAllRecords(apiClient, await apiClient.signIn(DEMO_ACCOUNT))

    beforeAll(async () => {
        server = await TestServer.create()
        apiClient = createHttpApiClient(server.url)
        await seedDemoAccount(apiClient)
    })

    afterAll(() => server.dispose())

    it('uploads a season that the server accepts', async () => {
        const { ownedParts, combos, matches, launches } = await pullDemoRecords()

        expect(ownedParts).toHaveLength(41)
        expect(combos).toHaveLength(6)
        expect(matches).toHaveLength(66)
        expect(launches.length).toBeGreaterThan(1200)
    })

    it('leaves an existing account unchanged after a restart', async () => {
        const expectedRecords = await pullDemoRecords()
        await server.stop()
        await server.start()

        await seedDemoAccount(apiClient)

        expect(await pullDemoRecords()).toEqual(expectedRecords)
    })
})
