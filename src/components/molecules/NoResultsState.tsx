import EmptyState from './EmptyState'

interface NoResultsStateProps {
    title?: string
    message?: string
    clearLabel?: string
    onClear: () => void
}

export default function NoResultsState({
    title = 'Nothing found',
    message = 'Check the spelling, or try fewer filters.',
    clearLabel = 'Clear filters',
    onClear,
}: NoResultsStateProps) {
    return (
        <EmptyState
            icon="magnify"
            iconColor="textMuted"
            title={title}
            message={message}
            secondaryAction={{ label: clearLabel, onPress: onClear }}
        />
    )
}
