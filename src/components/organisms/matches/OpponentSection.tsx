import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import FieldError from '@ripline/components/atoms/FieldError'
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
    return (
        <Section title="Opponent" detail={draft.newOpponentName ? 'New opponent' : headToHead}>
            {summaries.length > 0 || selectedChoice ? (
                <RecentChoiceChips
                    choices={summaries.map(summary => summary.opponent)}
                    selectedChoice={selectedChoice}
                    searchLabel="Find or add an opponent"
                    onSelect={pickOpponent}
                    onSearch={picker.open}
                />
            ) : (
                <ChipRow>
                    <Chip icon="plus" label="Add an opponent" onPress={picker.open} />
                </ChipRow>
            )}
            <FieldError message={errors.opponentId?.message} />
            <OpponentPickerSheet
                visible={picker.isOpen}
                onPick={pickOpponent}
                onAdd={newOpponentName => editDraft(() => ({ opponentId: null, newOpponentName }))}
                onClose={picker.close}
            />
        </Section>
    )
}
