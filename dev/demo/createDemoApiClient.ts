import { FakeApiClient } from '../FakeApiClient'
import { createCatalogParts, SAMPLE_CATALOG_PARTS } from '../sampleCatalogue'
import demoParts from './demoParts.json'
import { seedDemoAccount } from './seedDemoAccount'

/** Returns an in-memory server with the demo account. Seeding ends before the next macrotask. */
export function createDemoApiClient(): FakeApiClient {
    const apiClient = new FakeApiClient()
    apiClient.catalogParts = [...SAMPLE_CATALOG_PARTS, ...createCatalogParts(demoParts)]
    void seedDemoAccount(apiClient)
    return apiClient
}
