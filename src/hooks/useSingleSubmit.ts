import { useCallback, useRef } from 'react'

/** A local save finishes between the taps of a double tap, so the lock outlasts it by this long. */
export const DOUBLE_TAP_INTERVAL_MS = 400

/**
 * Wraps `submit` so that calls are ignored while it runs and for `DOUBLE_TAP_INTERVAL_MS` after it
 * succeeds. If it throws, the next call is accepted immediately.
 */
export function useSingleSubmit<Args extends unknown[]>(
    submit: (...args: Args) => unknown,
): (...args: Args) => Promise<void> {
    const isLockedRef = useRef(false)

    return useCallback(
        async (...args) => {
            const unlock = () => {
                isLockedRef.current = false
            }
            if (isLockedRef.current) {
                return
            }
            isLockedRef.current = true
            try {
                await submit(...args)
            } catch (error) {
                unlock()
                throw error
            }
            setTimeout(unlock, DOUBLE_TAP_INTERVAL_MS)
        },
        [submit],
    )
}
