import IconTile from '@ripline/components/atoms/IconTile'
import ListRow from '@ripline/components/molecules/ListRow'
import type { MatchDraft } from '@ripline/domain/matches/matchDraft'
import { describeDraft, formatScore } from '@ripline/domain/matches/matchLabels'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectDraftOpponentName } from '@ripline/store/matches/matchEditorSelectors'

interface UnfinishedMatchRowProps {
    draft: MatchDraft
    onPress: () => void
}

export default function UnfinishedMatchRow({ draft, onPress }: UnfinishedMatchRowProps) {
    const opponentName = useAppSelector(state => selectDraftOpponentName(state, draft))
    return (
        <ListRow
            isFirst
            isLast
            leading={<IconTile icon="play" color="accent" />}
            title="Resume match"
            subtitle={describeDraft(draft, opponentName)}
            value={formatScore(draft)}
            onPress={onPress}
        />
    )
}
