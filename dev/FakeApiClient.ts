import { attempt, cloneDeep, isError } from 'lodash'

import { ApiError } from '@ripline/services/network/ApiError'
import type {
    ApiClient,
    PasswordResetConfirmation,
    PushResult,
    RecordSet,
    RequestContext,
    SignInRequest,
    SignUpRequest,
    SyncEventHandlers,
} from '@ripline/types/api'
import type { CatalogPart, Product } from '@ripline/types/records'

import { FakeAuthRoutes } from '../test/fakes/FakeAuthRoutes'
import { FakeRecordDatabase, listRecordEntries, type RecordEntry } from './FakeRecordDatabase'
import { SAMPLE_CATALOG_PARTS, SAMPLE_PRODUCTS } from './sampleCatalogue'

const MAX_BATCH_RECORD_COUNT = 500

export type FakeRoute = Exclude<keyof ApiClient, 'openSyncEvents'>

/** `timeoutAfterCommit` applies the request and loses the response; the others apply nothing. */
export type FakeFailure =
    | 'unreachable'
    | 'timeout'
    | 'timeoutAfterCommit'
    | 'serverError'
    | 'rateLimited'

interface Socket {
    userId: string
    handlers: SyncEventHandlers
}

function createFailureError(failure: FakeFailure): ApiError {
    switch (failure) {
        case 'unreachable':
            return new ApiError('unreachable')
        case 'timeout':
        case 'timeoutAfterCommit':
            return new ApiError('timeout')
        case 'serverError':
            return new ApiError('response', { status: 500, code: 'internal_error' })
        case 'rateLimited':
            return new ApiError('response', {
                status: 429,
                code: 'rate_limited',
                retryAfterSeconds: 30,
            })
    }
}

/** The server, in memory. It uses no timers: a timeout is reported at once. */
export class FakeApiClient implements ApiClient {
    readonly auth = new FakeAuthRoutes()
    readonly database = new FakeRecordDatabase()
    /** Every request so far, failed ones included. */
    readonly requestedRoutes: FakeRoute[] = []
    /** The body of every push so far, failed ones included. */
    readonly pushedRecordSets: RecordSet[] = []

    catalogParts: CatalogPart[] = SAMPLE_CATALOG_PARTS
    products: Product[] = SAMPLE_PRODUCTS
    /** Applies to every request until it is set to null. */
    failure: FakeFailure | null = null
    /** Stands in for the server's validation: a returned reason refuses the pushed record. */
    findRejection: (entry: RecordEntry) => { field: string; message: string } | null = () => null

    private readonly nextFailures = new Map<FakeRoute, FakeFailure>()
    private readonly pausedRoutes = new Map<FakeRoute, Promise<void>>()
    private readonly sockets = new Set<Socket>()

    get openSocketCount(): number {
        return this.sockets.size
    }

    failNextRequest(route: FakeRoute, failure: FakeFailure): void {
        this.nextFailures.set(route, failure)
    }

    /** Keeps the requests of `route` in flight, unapplied, until the returned function is called. */
    pauseRoute(route: FakeRoute): () => void {
        let resume = () => {}
        this.pausedRoutes.set(route, new Promise(resolve => (resume = resolve)))
        return () => {
            this.pausedRoutes.delete(route)
            resume()
        }
    }

    /** Closes the sockets of `userId`, or all of them, from the server's side. */
    closeSockets(userId?: string): void {
        for (const socket of [...this.sockets]) {
            if (userId === undefined || socket.userId === userId) {
                this.sockets.delete(socket)
                socket.handlers.onClose()
            }
        }
    }

    signUp(request: SignUpRequest) {
        return this.handleRequest('signUp', () => {
            const tokens = this.auth.signUp(request)
            const createdAt = new Date().toISOString()
            const record = {
                id: tokens.userId,
                createdAt,
                updatedAt: createdAt,
                deletedAt: null,
                email: request.email.trim().toLowerCase(),
                displayName: request.displayName,
            }
            this.database.saveRecord(tokens.userId, { type: 'profile', record })
            return tokens
        })
    }

    signIn(request: SignInRequest) {
        return this.handleRequest('signIn', () => this.auth.signIn(request))
    }

    refreshTokens(refreshToken: string) {
        return this.handleRequest('refreshTokens', () => this.auth.refreshTokens(refreshToken))
    }

    signOut(refreshToken: string) {
        return this.handleRequest('signOut', () => this.auth.signOut(refreshToken))
    }

    requestPasswordReset(email: string) {
        return this.handleRequest('requestPasswordReset', () =>
            this.auth.requestPasswordReset(email),
        )
    }

    confirmPasswordReset(confirmation: PasswordResetConfirmation) {
        return this.handleRequest('confirmPasswordReset', () =>
            this.auth.confirmPasswordReset(confirmation),
        )
    }

    deleteAccount(context: RequestContext) {
        return this.handleUserRequest('deleteAccount', context, userId => {
            this.auth.deleteAccount(userId)
            this.database.deleteUser(userId)
            this.closeSockets(userId)
        })
    }

    listCatalogParts(context: RequestContext, updatedAfter: string | null) {
        return this.handleUserRequest('listCatalogParts', context, () =>
            cloneDeep(this.catalogParts.filter(part => part.updatedAt > (updatedAfter ?? ''))),
        )
    }

    listProducts(context: RequestContext) {
        return this.handleUserRequest('listProducts', context, () => cloneDeep(this.products))
    }

    pushRecords(context: RequestContext, recordSet: RecordSet) {
        this.pushedRecordSets.push(recordSet)
        return this.handleUserRequest('pushRecords', context, userId =>
            this.commitRecords(userId, listRecordEntries(recordSet)),
        )
    }

    pullRecords(context: RequestContext, cursor: string | null) {
        return this.handleUserRequest('pullRecords', context, userId =>
            this.database.getPage(userId, cursor),
        )
    }

    openSyncEvents(accessToken: string, handlers: SyncEventHandlers) {
        const userId = attempt(() => this.auth.authenticate(accessToken))
        const socket = { userId: isError(userId) ? '' : userId, handlers }
        this.sockets.add(socket)
        void Promise.resolve().then(() => {
            if (!this.sockets.has(socket)) {
                return
            }
            if (isError(userId) || this.failure) {
                this.sockets.delete(socket)
                handlers.onClose()
            } else {
                handlers.onEvent({ type: 'ready' })
            }
        })
        return () => {
            this.sockets.delete(socket)
        }
    }

    private commitRecords(userId: string, entries: RecordEntry[]): PushResult {
        if (entries.length > MAX_BATCH_RECORD_COUNT) {
            throw new ApiError('response', { status: 413, code: 'payload_too_large' })
        }
        const result: PushResult = { acceptedIds: [], rejected: [], epoch: this.database.epoch }
        let hasChanged = false
        for (const entry of entries) {
            const rejection = entry.record.deletedAt ? null : this.findRejection(entry)
            if (rejection) {
                result.rejected.push({ id: entry.record.id, ...rejection })
            } else {
                hasChanged = this.database.saveRecord(userId, entry) || hasChanged
                result.acceptedIds.push(entry.record.id)
            }
        }
        for (const socket of this.sockets) {
            if (hasChanged && socket.userId === userId) {
                socket.handlers.onEvent({ type: 'changed' })
            }
        }
        return result
    }

    private handleUserRequest<Result>(
        route: FakeRoute,
        { accessToken, signal }: RequestContext,
        respond: (userId: string) => Result,
    ): Promise<Result> {
        return this.handleRequest(route, () => respond(this.auth.authenticate(accessToken)), signal)
    }

    private async handleRequest<Result>(
        route: FakeRoute,
        respond: () => Result,
        signal?: AbortSignal,
    ): Promise<Result> {
        this.requestedRoutes.push(route)
        const failure = this.nextFailures.get(route) ?? this.failure
        this.nextFailures.delete(route)
        const resumed = this.pausedRoutes.get(route)
        await (resumed &&
            Promise.race([
                resumed,
                new Promise(resolve => signal?.addEventListener('abort', resolve)),
            ]))
        if (signal?.aborted) {
            throw new ApiError('cancelled')
        }
        if (failure === 'timeoutAfterCommit') {
            attempt(respond)
        }
        if (failure) {
            throw createFailureError(failure)
        }
        return respond()
    }
}
