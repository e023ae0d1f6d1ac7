import type { Faker } from '@faker-js/faker'

import { ApiError } from '@ripline/services/network/ApiError'
import type { ApiClient, RequestContext } from '@ripline/types/api'

import { TestPhone } from '../../support/TestPhone'

const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'serverError'] as const

/** A phone on an unreliable network whose process can be killed between two storage writes. */
export class SimulatedPhone extends TestPhone<ApiClient> {
    isOffline = false
    faultProbability = 0
    /** The number of storage writes that succeed before the process is killed. */
    remainingWriteCount = Infinity

    private readonly expiredAccessTokens = new Set<string>()

    constructor(server: ApiClient, private readonly random: Faker) {
        super({ ...server })
        // The simulation starts every sync itself, so that no timer decides the order of events.
        this.connectivity.setValue(false)
        Object.assign(this.apiClient, {
            listCatalogParts: async () => [],
            listProducts: async () => [],
            refreshTokens: token => this.sendRequest(() => server.refreshTokens(token)),
            pushRecords: (context, recordSet) =>
                this.sendRequest(() => server.pushRecords(this.applyExpiry(context), recordSet)),
            pullRecords: (context, cursor) =>
                this.sendRequest(() => server.pullRecords(this.applyExpiry(context), cursor)),
        } satisfies Partial<ApiClient>)
        this.keyValueStore.setMany = this.countWrites(
            this.keyValueStore.setMany.bind(this.keyValueStore),
        )
        this.tokenStore.save = this.countWrites(this.tokenStore.save.bind(this.tokenStore))
    }

    get isKilled() {
        return this.remainingWriteCount <= 0
    }

    expireAccessToken() {
        this.expiredAccessTokens.add(this.tokenStore.tokens!.accessToken)
    }

    async restart() {
        await this.stop()
        this.remainingWriteCount = Infinity
        await super.restart()
    }

    private countWrites<Argument>(write: (argument: Argument) => Promise<void>) {
        return async (argument: Argument) => {
            if (this.isKilled) {
                throw new ProcessKilledError()
            }
            this.remainingWriteCount -= 1
            await write(argument)
        }
    }

    /** The server refuses an expired token once here, because a refresh may issue an equal one. */
    private applyExpiry(context: RequestContext): RequestContext {
        const isExpired = this.expiredAccessTokens.delete(context.accessToken)
        return isExpired ? { ...context, accessToken: 'expired' } : context
    }

    private async sendRequest<Response>(send: () => Promise<Response>): Promise<Response> {
        const fault = this.random.helpers.maybe(
            () => this.random.helpers.arrayElement(NETWORK_FAULTS),
            { probability: this.faultProbability },
        )
        if (this.isOffline || this.isKilled || fault === 'lostRequest') {
            throw new ApiError('unreachable')
        }
        if (fault === 'serverError') {
            throw new ApiError('response', { status: 503 })
        }
        const response = await send()
        if (fault === 'lostResponse') {
            throw new ApiError('timeout')
        }
        return response
    }
}

export class ProcessKilledError extends Error {}
