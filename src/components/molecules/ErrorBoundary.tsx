import { Component, type ReactNode } from 'react'

import ErrorState from './ErrorState'
import ScrollScreen from './ScrollScreen'

interface ErrorBoundaryProps {
    children: ReactNode
}

/** Replaces a subtree that failed to render; Retry mounts it again. React logs the error. */
export default class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
    state = { hasError: false }

    static getDerivedStateFromError() {
        return { hasError: true }
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children
        }
        return (
            <ScrollScreen>
                <ErrorState
                    message="Ripline could not show this screen. Everything you saved is still on this phone."
                    onRetry={() => this.setState({ hasError: false })}
                />
            </ScrollScreen>
        )
    }
}
