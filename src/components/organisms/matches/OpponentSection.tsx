import FieldError from '@ripline/components/atoms/FieldError'
import Text from '@ripline/components/atoms/Text'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import Section from '@ripline/components/molecules/Section'
import { formatHeadToHead } from '@ripline/domain/matches/matchLabels'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import {
    selectDraftOpponentName,
    selectRecentOpponents,
} from '@ripline/store/matches/matchEditorSelectors'

import OpponentPickerSheet from './OpponentPickerSheet'
import RecentChoiceChips from './RecentChoiceChips'

const NEW_OPPONENT_CHOICE_ID = 'newOpponent'

export default function OpponentSection() {
    const { draft, errors, editDraft } = useMatchDraft()
    const summaries = useAppSelector(selectRecentOpponents)
    const opponentName = useAppSelector(state => selectDraftOpponentName(state, draft))
    const picker = useDisclosure()
    const analysisSheet = useDisclosure()
    const selectedSummary = summaries.find(summary => summary.id === draft.opponentId)
    const selectedChoice = opponentName
        ? { id: draft.opponentId ?? NEW_OPPONENT_CHOICE_ID, name: opponentName }
        : null
    const pickOpponent = (opponentId: string) => {
        if (opponentId !== NEW_OPPONENT_CHOICE_ID) {
            editDraft(() => ({ opponentId, newOpponentName: '' }))
        }
    }
    const headToHead = selectedSummary && formatHeadToHead(selectedSummary.resultCounts)
    const analysis = selectedSummary?.opponent.analysis
    return (
        <Section
            title="Opponent"
            detail={draft.newOpponentName ? 'First match' : headToHead}
            action={analysis ? { label: 'Your notes', onPress: analysisSheet.open } : undefined}
        >
            <RecentChoiceChips
                choices={summaries.map(summary => summary.opponent)}
                selectedChoice={selectedChoice}
                searchLabel="Find an opponent"
                onSelect={pickOpponent}
                onSearch={picker.open}
                addAction={{ label: 'Add an opponent', onPress: picker.open }}
            />
            <FieldError message={errors.opponentId?.message} />
            <OpponentPickerSheet
                visible={picker.isOpen}
                onPick={pickOpponent}
                onAdd={newOpponentName => editDraft(() => ({ opponentId: null, newOpponentName }))}
                onClose={picker.close}
            />
            <BottomSheet
                visible={analysisSheet.isOpen}
                title={`Notes on ${opponentName}`}
                onClose={analysisSheet.close}
            >
                <Text>{analysis}</Text>
            </BottomSheet>
        </Section>
    )
}
