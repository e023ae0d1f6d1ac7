import { listUnsyncedRecords } from '@ripline/domain/records/recordTables'
import type { LocalDatabase } from '@ripline/services/local/LocalDatabase'
import type { RequestAuthorizer } from '@ripline/services/network/RequestAuthorizer'
import type { ApiClient } from '@ripline/types/api'

import { planFullUpload, planPulledRecords, planPushResult } from './mergeRules'
import { buildRecordSet, listSyncedRecords, splitIntoBatches } from './recordSets'

type StepOutcome = 'completed' | 'epochChanged'

/** Exchanges records between the local database and the server. Runs must not overlap. */
export class SyncEngine {
    constructor(
        private readonly apiClient: ApiClient,
        private readonly authorizer: RequestAuthorizer,
        private readonly database: LocalDatabase,
        private readonly getCurrentTime: () => number,
    ) {}

    /** Pushes the records that are pending now, then pulls. A failed run can be repeated. */
    async run(): Promise<void> {
        if ((await this.push()) === 'epochChanged' || (await this.pull()) === 'epochChanged') {
            return this.run()
        }
        const lastSyncedAt = new Date(this.getCurrentTime()).toISOString()
        await this.database.writeValues({ lastSyncedAt })
    }

    private async push(): Promise<StepOutcome> {
        const pendingRecords = listUnsyncedRecords(this.database.data.tables).filter(
            ({ record }) => !record.rejection,
        )
        for (const batch of splitIntoBatches(pendingRecords)) {
            const result = await this.authorizer.send(context =>
                this.apiClient.pushRecords(context, buildRecordSet(batch)),
            )
            if (await this.adoptEpoch(result.epoch)) {
                return 'epochChanged'
            }
            await this.database.write(({ tables }) => ({
                records: planPushResult(tables, batch, result),
            }))
        }
        return 'completed'
    }

    private async pull(): Promise<StepOutcome> {
        let hasMore = true
        while (hasMore) {
            const cursor = this.database.data.values.syncPosition?.cursor ?? null
            const page = await this.authorizer.send(context =>
                this.apiClient.pullRecords(context, cursor),
            )
            if (await this.adoptEpoch(page.epoch)) {
                return 'epochChanged'
            }
            await this.database.write(({ tables }) => ({
                records: planPulledRecords(tables, listSyncedRecords(page)),
                values: { syncPosition: { epoch: page.epoch, cursor: page.cursor } },
            }))
            hasMore = page.hasMore
        }
        return 'completed'
    }

    /**
     * Stores the epoch of a response. Returns true when it replaced another one: the server was
     * restored from a backup, so everything is uploaded and pulled again.
     */
    private async adoptEpoch(epoch: string): Promise<boolean> {
        const storedEpoch = this.database.data.values.syncPosition?.epoch
        if (storedEpoch === epoch) {
            return false
        }
        await this.database.write(({ tables }) => ({
            records: planFullUpload(tables),
            values: { syncPosition: { epoch, cursor: null } },
        }))
        return storedEpoch !== undefined
    }
}
