import { useEffect, useRef } from 'react'
import { useFormState } from 'react-hook-form'
import { View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'

import Button from '@ripline/components/atoms/Button'
import ButtonRow from '@ripline/components/atoms/ButtonRow'
import IconButton from '@ripline/components/atoms/IconButton'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import FormTextField from '@ripline/components/molecules/FormTextField'
import RejectionBanner from '@ripline/components/molecules/RejectionBanner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { formatCount } from '@ripline/domain/format'
import { LIMITS } from '@ripline/domain/limits.generated'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import type { MatchEditorActions } from '@ripline/hooks/matches/useMatchEditor'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'

import ContradictionBanner from './ContradictionBanner'
import DateAndEventFields from './DateAndEventFields'
import MyComboSection from './MyComboSection'
import OpponentComboField from './OpponentComboField'
import OpponentSection from './OpponentSection'
import ScoreCard from './ScoreCard'

interface MatchFormProps {
    isNew: boolean
    actions: MatchEditorActions
    onOpenBattles: () => void
}

export default function MatchForm({ isNew, actions, onOpenBattles }: MatchFormProps) {
    const { draft, errors, control } = useMatchDraft()
    const { submitCount } = useFormState({ control })
    const storedMatch = useAppSelector(state => selectRecordById(state, 'matches', draft.matchId))
    const deleteDialog = useDisclosure()
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
    const scoreCardTopRef = useRef(0)

    // The form focuses an invalid text field itself; the other controls need scrolling to.
    const isOpponentMissing = Boolean(errors.opponentId)
    const isResultMissing = Boolean(errors.chosenResult)
    useEffect(() => {
        if (isOpponentMissing || isResultMissing) {
            scrollViewRef.current?.scrollTo({ y: isOpponentMissing ? 0 : scoreCardTopRef.current })
        }
    }, [isOpponentMissing, isResultMissing, submitCount])

    return (
        <ScrollScreen
            key={draft.matchId}
            scrollViewRef={scrollViewRef}
            title={isNew ? 'New match' : 'Edit match'}
            navigationButton="close"
            actions={
                isNew ? (
                    <IconButton
                        icon="scoreboard-outline"
                        label="Open scoreboard"
                        onPress={onOpenBattles}
                    />
                ) : (
                    <IconButton
                        icon="trash-can-outline"
                        label="Delete match"
                        onPress={deleteDialog.open}
                    />
                )
            }
            banner={<RejectionBanner record={storedMatch} />}
            footer={
                <>
                    <ContradictionBanner />
                    <ButtonRow>
                        {isNew && (
                            <Button
                                variant="secondary"
                                label="Save and next"
                                onPress={actions.saveAndStartNext}
                            />
                        )}
                        <Button label="Save match" onPress={actions.saveAndClose} />
                    </ButtonRow>
                </>
            }
        >
            <DateAndEventFields />
            <OpponentSection />
            <MyComboSection onOpenBattles={onOpenBattles} />
            <OpponentComboField onOpenBattles={onOpenBattles} />
            <View onLayout={event => (scoreCardTopRef.current = event.nativeEvent.layout.y)}>
                <ScoreCard />
            </View>
            <Button
                variant="secondary"
                icon="scoreboard-outline"
                label={
                    draft.battles.length === 0
                        ? 'Score battle by battle'
                        : `Review ${formatCount(draft.battles.length, 'battle')}`
                }
                onPress={onOpenBattles}
            />
            <FormTextField
                multiline
                control={control}
                name="notes"
                label="Notes"
                placeholder="What decided it?"
                characterLimit={LIMITS.Match.notes.maxLength}
            />
            <ConfirmDialog
                destructive
                visible={deleteDialog.isOpen}
                title="Delete this match?"
                message="It will no longer count in your record or your win rates."
                confirmLabel="Delete"
                onConfirm={() => {
                    deleteDialog.close()
                    void actions.removeMatch()
                }}
                onCancel={deleteDialog.close}
            />
        </ScrollScreen>
    )
}
