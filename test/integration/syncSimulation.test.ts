import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import range from 'lodash/range'
import sortBy from 'lodash/sortBy'

import { listAllRecords } from '@ripline/domain/records/recordTables'
import { createHttpApiClient } from '@ripline/services/network/httpApiClient'
import { listSyncedRecords } from '@ripline/services/sync/recordSets'
import { selectTables } from '@ripline/store/userData/userDataSelectors'

import { TestServer } from '../support/TestServer'
import { runSimulation } from './simulation/runSimulation'

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5)

const sortRecords = typedRecords =>
    sortBy(
        typedRecords.map(({ record }) => record),
        'id',
    )

describe.each(range(1, SEED_COUNT + 1))('three phones with faults, seed %i', seed => {
    let phones, storedWrites, serverRecords

    beforeAll(async () => {
        const server = await TestServer.create()
        try {
            const apiClient = createHttpApiClient(server.url)
            ;({ phones, storedWrites } = await runSimulation(apiClient, seed))
            const page = await apiClient.pullRecords(phones[0].tokenStore.tokens, null)
            serverRecords = sortRecords(listSyncedRecords(page))
        } finally {
            await server.dispose()
        }
    })

    it("leaves every phone with exactly the server's records, none of them pending", () => {
        for (const phone of phones) {
            expect(sortRecords(listAllRecords(phone.select(selectTables)))).toEqual(serverRecords)
        }
    })

    it('keeps a write with the greatest updatedAt of every record', () => {
        expect(storedWrites.length).toBeGreaterThan(50)
        for (const [id, writes] of Object.entries(groupBy(storedWrites, 'id'))) {
            const { updatedAt } = maxBy(writes, 'updatedAt')
            const latestWrites = writes.filter(write => write.updatedAt === updatedAt)
            const serverRecord = serverRecords.find(record => record.id === id)
            expect(latestWrites).toContainEqual({ ...serverRecord, synced: false })
        }
    })
})
