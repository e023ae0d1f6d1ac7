import { useEffect, useState } from 'react'

import { DOUBLE_TAP_INTERVAL_MS } from './useSingleSubmit'

/**
 * For a tap that puts a destructive control under the finger: call `activate` in its handler and
 * disable that control while `isActive`, so that the second tap of a double tap misses it.
 */
export function useDoubleTapGuard({ isInitiallyActive = false } = {}) {
    const [isActive, setIsActive] = useState(isInitiallyActive)

    useEffect(() => {
        if (isActive) {
            const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS)
            return () => clearTimeout(timer)
        }
    }, [isActive])

    return { isActive, activate: () => setIsActive(true) }
}
