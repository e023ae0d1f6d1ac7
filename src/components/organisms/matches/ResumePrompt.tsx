import EmptyState from '@ripline/components/molecules/EmptyState'
import type { MatchDraft } from '@ripline/domain/matches/matchDraft'
import { describeDraft, formatScore } from '@ripline/domain/matches/matchLabels'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDoubleTapGuard } from '@ripline/hooks/useDoubleTapGuard'
import { selectDraftOpponentName } from '@ripline/store/matches/matchEditorSelectors'

interface ResumePromptProps {
    draft: MatchDraft
    onResume: () => void
    onDiscard: () => void
}

export default function ResumePrompt({ draft, onResume, onDiscard }: ResumePromptProps) {
    const opponentName = useAppSelector(state => selectDraftOpponentName(state, draft))
    // The discard button can appear where "Log match" was.
    const doubleTapGuard = useDoubleTapGuard({ isInitiallyActive: true })
    return (
        <EmptyState
            icon="scoreboard-outline"
            title={`Unfinished match at ${formatScore(draft)}`}
            message={describeDraft(draft, opponentName)}
            action={{ label: 'Resume match', onPress: onResume }}
            secondaryAction={{
                label: 'Discard and start new',
                variant: 'danger',
                disabled: doubleTapGuard.isActive,
                onPress: onDiscard,
            }}
        />
    )
}
