import debounce from 'lodash/debounce'

import { ApiError } from '@ripline/services/network/ApiError'

import { RetryTimer } from './RetryTimer'

const DEBOUNCE_MS = 500
const MAX_DEBOUNCE_MS = 5_000

/** `serverFailed` covers an unreachable server too; `storageFailed` is a failure on the phone. */
export type SyncActivity = 'idle' | 'running' | 'serverFailed' | 'storageFailed'

/** Decides when to sync: one run at a time, debounced after writes, with back-off after failures. */
export class SyncScheduler {
    private readonly retryTimer = new RetryTimer()
    private activeRuns: Promise<void> | null = null
    private isRunRequested = false
    private isOnline = false
    private isStopped = false

    constructor(
        private readonly runSync: () => Promise<void>,
        private readonly onActivityChange: (activity: SyncActivity) => void,
    ) {}

    /** Syncs shortly and after the current run, unless the phone is offline or a retry is set. */
    readonly requestDebouncedSync = debounce(
        async () => {
            await this.waitUntilIdle()
            if (!this.retryTimer.isScheduled) {
                this.syncIfOnline()
            }
        },
        DEBOUNCE_MS,
        { maxWait: MAX_DEBOUNCE_MS },
    )

    syncIfOnline(): void {
        if (this.isOnline) {
            void this.syncNow()
        }
    }

    /** Resolves when a run that started after this call has ended. It never rejects. */
    syncNow(): Promise<void> {
        this.requestDebouncedSync.cancel()
        if (this.isStopped) {
            return Promise.resolve()
        }
        this.isRunRequested = true
        this.activeRuns ??= this.runWhileRequested()
        return this.activeRuns
    }

    async waitUntilIdle(): Promise<void> {
        await this.activeRuns
    }

    setOnline(isOnline: boolean): void {
        if (isOnline !== this.isOnline) {
            this.isOnline = isOnline
            this.retryTimer.reset()
            this.syncIfOnline()
        }
    }

    stop(): void {
        this.isStopped = true
        this.requestDebouncedSync.cancel()
        this.retryTimer.cancel()
    }

    private async runWhileRequested(): Promise<void> {
        this.onActivityChange('running')
        let activity: SyncActivity = 'idle'
        while (this.isRunRequested && !this.isStopped) {
            this.isRunRequested = false
            this.retryTimer.cancel()
            activity = await this.runOnce()
        }
        this.activeRuns = null
        if (!this.isStopped) {
            this.onActivityChange(activity)
        }
    }

    private async runOnce(): Promise<SyncActivity> {
        try {
            await this.runSync()
            this.retryTimer.reset()
            return 'idle'
        } catch (error) {
            const isApiError = error instanceof ApiError
            if (!this.isStopped) {
                const retryAfterMs = isApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0
                this.retryTimer.schedule(() => this.syncIfOnline(), retryAfterMs)
            }
            return isApiError ? 'serverFailed' : 'storageFailed'
        }
    }
}
