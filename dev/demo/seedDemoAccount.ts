import { chunk } from 'lodash'

import { ApiError } from '@ripline/services/network/ApiError'
import type { ApiClient, RecordSet, RequestContext } from '@ripline/types/api'

import { createRecordSet, listRecordEntries } from '../FakeRecordDatabase'
import { createDemoSeason } from './createDemoSeason'
import { DEMO_ACCOUNT } from './demoAccount'

const BATCH_RECORD_COUNT = 500

/** Uploads any number of records, and throws when the server rejects one. */
export async function pushAllRecords(
    apiClient: ApiClient,
    context: RequestContext,
    recordSet: RecordSet,
): Promise<void> {
    for (const entries of chunk(listRecordEntries(recordSet), BATCH_RECORD_COUNT)) {
        const { rejected } = await apiClient.pushRecords(context, createRecordSet(entries))
        if (rejected.length > 0) {
            throw new Error(`The server rejected seed records: ${JSON.stringify(rejected)}`)
        }
    }
}

/** Creates the demo account with its season. An existing account is left as it is. */
export async function seedDemoAccount(apiClient: ApiClient): Promise<void> {
    try {
        const { accessToken } = await apiClient.signUp(DEMO_ACCOUNT)
        const catalogParts = await apiClient.listCatalogParts({ accessToken }, null)
        await pushAllRecords(apiClient, { accessToken }, createDemoSeason(catalogParts, new Date()))
    } catch (error) {
        if (!(error instanceof ApiError && error.code === 'email_taken')) {
            throw error
        }
    }
}
