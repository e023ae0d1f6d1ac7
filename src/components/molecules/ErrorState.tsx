import type { IconName } from '@ripline/components/atoms/Icon'

import EmptyState from './EmptyState'

interface ErrorStateProps {
    title?: string
    /** The cause, in the player's words. */
    message: string
    icon?: IconName
    onRetry: () => void
}

export default function ErrorState({
    title = 'Something went wrong',
    message,
    icon = 'alert-circle-outline',
    onRetry,
}: ErrorStateProps) {
    return (
        <EmptyState
            icon={icon}
            iconColor="error"
            title={title}
            message={message}
            action={{ label: 'Retry', onPress: onRetry }}
        />
    )
}
