import { useMemo } from 'react'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import FormTextField from '@ripline/components/molecules/FormTextField'
import SelectField from '@ripline/components/molecules/SelectField'
import { LIMITS } from '@ripline/domain/limits.generated'
import { listOpponentComboTexts } from '@ripline/domain/matches/battleCombos'
import { setMatchCombos } from '@ripline/domain/matches/draftEdits'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useOpponentComboSuggestions } from '@ripline/hooks/matches/useOpponentComboSuggestions'

interface OpponentComboFieldProps {
    onOpenBattles: () => void
}

const MAX_SUGGESTION_COUNT = 6

export default function OpponentComboField({ onOpenBattles }: OpponentComboFieldProps) {
    const { draft, errors, control, editDraft } = useMatchDraft()
    const typedText = draft.opponentComboText
    const suggestCombos = useOpponentComboSuggestions(draft.opponentId)
    const suggestions = useMemo(() => {
        const candidates = suggestCombos(typedText)
        const isSuggestionTaken = candidates.some(({ text }) => text === typedText)
        return isSuggestionTaken ? [] : candidates.slice(0, MAX_SUGGESTION_COUNT)
    }, [suggestCombos, typedText])
    const setText = (opponentComboText: string) =>
        editDraft(current => setMatchCombos(current, { opponentComboText }))

    const battleTexts = listOpponentComboTexts(draft.battles)
    if (battleTexts.length > 1) {
        return (
            <SelectField
                label="Opponent's combos"
                value={battleTexts.filter(Boolean).join(', ')}
                icon="chevron-right"
                error={errors.opponentComboText?.message}
                onPress={onOpenBattles}
            />
        )
    }
    return (
        <>
            <FormTextField
                control={control}
                name="opponentComboText"
                label="Opponent's combo"
                placeholder="A blade or the whole combo"
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
                characterLimit={LIMITS.Match.opponentComboText.maxLength}
                onChangeText={setText}
            />
            {suggestions.length > 0 && (
                <ChipRow key={typedText}>
                    {suggestions.map(({ text }) => (
                        <Chip
                            key={text}
                            label={text}
                            accessibilityLabel={`Use ${text}`}
                            onPress={() => setText(text)}
                        />
                    ))}
                </ChipRow>
            )}
        </>
    )
}
