import type { ApiClient, SyncEvent } from '@ripline/types/api'

import { RetryTimer } from './RetryTimer'

interface SyncEventSubscriptionOptions {
    apiClient: ApiClient
    getAccessToken: () => Promise<string>
    onEvent: (event: SyncEvent) => void
    onConnectionLost: () => void
}

/** Keeps the sync WebSocket open while it is enabled, and reconnects with back-off. */
export class SyncEventSubscription {
    private readonly retryTimer = new RetryTimer()
    private closeSocket: (() => void) | null = null
    private isEnabled = false

    constructor(private readonly options: SyncEventSubscriptionOptions) {}

    setEnabled(isEnabled: boolean): void {
        if (isEnabled === this.isEnabled) {
            return
        }
        this.isEnabled = isEnabled
        this.retryTimer.reset()
        this.closeSocket?.()
        this.closeSocket = null
        if (isEnabled) {
            this.connect()
        }
    }

    private connect(): void {
        this.options.getAccessToken().then(
            accessToken => this.openSocket(accessToken),
            () => this.scheduleReconnect(),
        )
    }

    private openSocket(accessToken: string): void {
        // The subscription may have been toggled while the token was refreshed.
        if (!this.isEnabled || this.closeSocket) {
            return
        }
        this.closeSocket = this.options.apiClient.openSyncEvents(accessToken, {
            onEvent: event => {
                this.retryTimer.reset()
                this.options.onEvent(event)
            },
            onClose: () => {
                this.closeSocket = null
                this.scheduleReconnect()
                this.options.onConnectionLost()
            },
        })
    }

    private scheduleReconnect(): void {
        if (this.isEnabled) {
            this.retryTimer.schedule(() => this.connect())
        }
    }
}
