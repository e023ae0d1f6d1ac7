import type { ApiClient, RecordSet, RequestContext } from '@ripline/types/api'

import { createRecordSet, listRecordEntries, type RecordEntry } from '../../dev/FakeRecordDatabase'

/** Returns every record that the server holds for a user. */
export async function pullAllRecords(
    apiClient: ApiClient,
    context: RequestContext,
    { includeDeleted = false } = {},
): Promise<Required<RecordSet>> {
    const entries: RecordEntry[] = []
    let page
    do {
        page = await apiClient.pullRecords(context, page?.cursor ?? null)
        entries.push(...listRecordEntries(page))
    } while (page.hasMore)
    const selectedEntries = entries.filter(({ record }) => includeDeleted || !record.deletedAt)
    return createRecordSet(selectedEntries) as Required<RecordSet>
}
