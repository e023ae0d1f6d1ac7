const INITIAL_DELAY_MS = 2_000
const MAX_DELAY_MS = 300_000

/** Exponential back-off. Jitter keeps the phones at one venue from retrying together. */
export class RetryTimer {
    private timeoutId: ReturnType<typeof setTimeout> | null = null
    private failureCount = 0

    get isScheduled(): boolean {
        return this.timeoutId !== null
    }

    schedule(retry: () => void, minimumDelayMs = 0): void {
        this.cancel()
        const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** this.failureCount++)
        const delayMs = Math.max(minimumDelayMs, ceilingMs * (0.5 + Math.random() / 2))
        this.timeoutId = setTimeout(() => {
            this.timeoutId = null
            retry()
        }, delayMs)
    }

    cancel(): void {
        if (this.timeoutId !== null) {
            clearTimeout(this.timeoutId)
            this.timeoutId = null
        }
    }

    /** Cancels the retry and returns to the initial delay. */
    reset(): void {
        this.cancel()
        this.failureCount = 0
    }
}
