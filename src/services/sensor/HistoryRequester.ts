const REPLY_TIMEOUT_MS = 2000
const MAX_REQUEST_COUNT = 4

/**
 * Repeats the history request until a valid set arrives. Giving up loses nothing:
 * the sensor sends its whole history again with the next launch.
 */
export class HistoryRequester {
    private requestCount = 0
    private timer: ReturnType<typeof setTimeout> | undefined

    constructor(private readonly sendRequest: () => void) {}

    requestNow(): void {
        this.clearTimer()
        if (this.requestCount < MAX_REQUEST_COUNT) {
            this.requestCount += 1
            this.requestAfterTimeout()
            this.sendRequest()
        }
    }

    /** Requests the history unless `reset` is called within the reply timeout. */
    requestAfterTimeout(): void {
        this.timer ??= setTimeout(() => this.requestNow(), REPLY_TIMEOUT_MS)
    }

    /** Cancels the scheduled request and restores the retry limit. */
    reset(): void {
        this.clearTimer()
        this.requestCount = 0
    }

    private clearTimer(): void {
        clearTimeout(this.timer)
        this.timer = undefined
    }
}
