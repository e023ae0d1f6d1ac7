import { LocalDatabase } from '@ripline/services/local/LocalDatabase'
import type { UserData } from '@ripline/services/local/userDataStorage'
import { RequestAuthorizer } from '@ripline/services/network/RequestAuthorizer'
import type { Tokens } from '@ripline/types/api'
import type { AppDependencies } from '@ripline/types/dependencies'

import { SyncEngine } from './SyncEngine'
import { SyncEventSubscription } from './SyncEventSubscription'
import { type SyncActivity, SyncScheduler } from './SyncScheduler'

interface SignedInAccountOptions {
    dependencies: AppDependencies
    getCurrentTime: () => number
    tokens: Tokens
    data: UserData
    onDataChange: (data: UserData) => void
    onSyncActivityChange: (activity: SyncActivity) => void
    onOnlineChange: (isOnline: boolean) => void
    onSignInExpired: () => void
}

/** Owns everything that belongs to one user id, so that closing it leaves nothing running. */
export class SignedInAccount {
    readonly userId: string
    readonly database: LocalDatabase
    readonly authorizer: RequestAuthorizer
    readonly scheduler: SyncScheduler
    private readonly eventSubscription: SyncEventSubscription
    private unsubscribeFunctions: (() => void)[] = []
    private isOnline = false
    private isForeground = true

    constructor(private readonly options: SignedInAccountOptions) {
        const { dependencies, getCurrentTime, tokens, data, onSignInExpired } = options
        const { apiClient, keyValueStore, tokenStore } = dependencies
        this.userId = tokens.userId
        this.database = new LocalDatabase(keyValueStore, this.userId, data, options.onDataChange)
        this.authorizer = new RequestAuthorizer({ apiClient, tokenStore, tokens, onSignInExpired })
        const engine = new SyncEngine(apiClient, this.authorizer, this.database, getCurrentTime)
        this.scheduler = new SyncScheduler(() => engine.run(), options.onSyncActivityChange)
        this.eventSubscription = new SyncEventSubscription({
            apiClient,
            getAccessToken: async () => {
                // A refusal that the run meets first says whether the account was deleted.
                await this.scheduler.waitUntilIdle()
                return this.authorizer.getUnexpiredAccessToken(getCurrentTime())
            },
            // An event proves that the server answers, so it overrides the back-off.
            onEvent: () => this.scheduler.syncIfOnline(),
            // The server closes the socket of a refused token; a request finds out why.
            onConnectionLost: () => this.scheduler.requestDebouncedSync(),
        })
    }

    startSyncing(): void {
        const { connectivity, foreground } = this.options.dependencies
        this.unsubscribeFunctions = [
            foreground.subscribe(isForeground => this.setForeground(isForeground)),
            connectivity.subscribe(isOnline => this.setOnline(isOnline)),
        ]
    }

    /** Stops requests and timers, and resolves when the queued writes are stored. */
    async close(): Promise<void> {
        this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
        this.eventSubscription.setEnabled(false)
        this.scheduler.stop()
        await Promise.all([this.authorizer.close(), this.database.close()])
    }

    private setOnline(isOnline: boolean): void {
        this.isOnline = isOnline
        this.options.onOnlineChange(isOnline)
        this.scheduler.setOnline(isOnline)
        this.eventSubscription.setEnabled(isOnline && this.isForeground)
    }

    private setForeground(isForeground: boolean): void {
        if (isForeground === this.isForeground) {
            return
        }
        this.isForeground = isForeground
        if (isForeground) {
            this.scheduler.syncIfOnline()
        } else {
            // Timers stop in the background.
            void this.scheduler.requestDebouncedSync.flush()
        }
        this.eventSubscription.setEnabled(this.isOnline && isForeground)
    }
}
