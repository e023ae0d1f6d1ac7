import { createHttpApiClient } from '@ripline/services/network/httpApiClient'
import type {
    ApiClient,
    RecordSet,
    RequestContext,
    SignUpRequest,
    Tokens,
} from '@ripline/types/api'
import type { CatalogPart } from '@ripline/types/records'

import { createDemoSeason, type DemoSeason, findCatalogPart } from '../../dev/demo/createDemoSeason'
import { pushAllRecords } from '../../dev/demo/seedDemoAccount'
import { pullAllRecords } from '../../test/support/pullAllRecords'

/** An account on the test's server, reached through the public API. */
export class Account {
    private catalogParts?: Promise<CatalogPart[]>

    private constructor(
        readonly apiClient: ApiClient,
        readonly context: RequestContext,
        readonly userId: string,
        readonly email: string,
        readonly password: string,
    ) {}

    static async create(serverUrl: string, request: SignUpRequest): Promise<Account> {
        const apiClient = createHttpApiClient(serverUrl)
        const { accessToken, userId } = await apiClient.signUp(request)
        return new Account(apiClient, { accessToken }, userId, request.email, request.password)
    }

    signIn(): Promise<Tokens> {
        return this.apiClient.signIn({ email: this.email, password: this.password })
    }

    listCatalogParts(): Promise<CatalogPart[]> {
        this.catalogParts ??= this.apiClient.listCatalogParts(this.context, null)
        return this.catalogParts
    }

    /** Finds a part of the X generation by its exact name. */
    async findCatalogPart(name: string): Promise<CatalogPart> {
        return findCatalogPart(await this.listCatalogParts(), name)
    }

    seedRecords(recordSet: RecordSet): Promise<void> {
        return pushAllRecords(this.apiClient, this.context, recordSet)
    }

    async seedDemoSeason(): Promise<DemoSeason> {
        const season = createDemoSeason(await this.listCatalogParts(), new Date())
        await this.seedRecords(season)
        return season
    }

    /** Returns the records that the server holds now. */
    getRecords(options?: { includeDeleted: boolean }): Promise<Required<RecordSet>> {
        return pullAllRecords(this.apiClient, this.context, options)
    }
}
