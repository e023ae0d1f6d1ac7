import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useMemo } from 'react'
import { Provider, useStore } from 'react-redux'

import ErrorBoundary from '@ripline/components/molecules/ErrorBoundary'

interface ScreenBoundaryProps {
    children: ReactNode
}

/**
 * Wraps every screen. Navigators keep covered screens mounted, and each would recompute its
 * statistics on every save and sensor reading. A covered screen therefore sees the state as it was
 * when it lost focus, and catches up when it regains it. Its thunks still read the current state.
 */
export default function ScreenBoundary({ children }: ScreenBoundaryProps) {
    const store = useStore()
    const isFocused = useIsFocused()
    const screenStore = useMemo(() => {
        if (isFocused) {
            return store
        }
        const snapshot = store.getState()
        return { ...store, getState: () => snapshot, subscribe: () => () => {} }
    }, [store, isFocused])
    return (
        <Provider store={screenStore}>
            <ErrorBoundary>{children}</ErrorBoundary>
        </Provider>
    )
}

export function renderScreenLayout({ children }: ScreenBoundaryProps) {
    return <ScreenBoundary>{children}</ScreenBoundary>
}
