import EmptyState from './EmptyState'

interface NoResultsStateProps {
    title?: string
    message?: string
    onClear: () => void
}

export default function NoResultsState({
    title = 'Nothing found',
    message = 'Check the spelling, or try fewer filters.',
    onClear,
}: NoResultsStateProps) {
    return (
        <EmptyState
            icon="magnify"
            iconColor="textMuted"
            title={title}
            message={message}
            secondaryAction={{ label: 'Clear filters', onPress: onClear }}
        />
    )
}
