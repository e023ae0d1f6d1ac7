import { useCallback } from 'react'

import IconTile from '@ripline/components/atoms/IconTile'
import ListRow from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import PickerSheet from '@ripline/components/molecules/PickerSheet'
import { showErrorToast } from '@ripline/components/molecules/toast'
import { joinDetails } from '@ripline/domain/format'
import { validateOpponentComboText } from '@ripline/domain/matches/matchDraft'
import type { ComboSuggestion } from '@ripline/domain/matches/matchSuggestions'
import { cleanSingleLineText } from '@ripline/domain/text'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useOpponentComboSuggestions } from '@ripline/hooks/matches/useOpponentComboSuggestions'

interface OpponentComboPickerSheetProps {
    visible: boolean
    selectedText: string
    /** `text` is clean and valid, and empty for "Not known". */
    onPick: (text: string) => void
    onClose: () => void
}

const UNKNOWN_COMBO: ComboSuggestion = { text: '', catalogPart: null }

const PICTURE_SIZE = 40

function getRowProps({ text, catalogPart }: ComboSuggestion) {
    if (catalogPart) {
        return {
            leading: <PartPicture part={catalogPart} size={PICTURE_SIZE} />,
            title: text,
            subtitle: joinDetails([catalogPart.generation, catalogPart.series]),
        }
    }
    return text === ''
        ? { leading: <IconTile icon="help" />, title: 'Not known' }
        : { leading: <IconTile icon="history" />, title: text, subtitle: 'Played before' }
}

/** Picks the opponent's combo for one battle. It closes itself after a pick. */
export default function OpponentComboPickerSheet({
    visible,
    selectedText,
    onPick,
    onClose,
}: OpponentComboPickerSheetProps) {
    const { draft } = useMatchDraft()
    const suggestCombos = useOpponentComboSuggestions(draft.opponentId, draft.battles)
    const getItems = useCallback(
        (query: string) =>
            query === '' && selectedText !== ''
                ? [...suggestCombos(query), UNKNOWN_COMBO]
                : suggestCombos(query),
        [suggestCombos, selectedText],
    )
    const pickText = (typedText: string) => {
        const error = validateOpponentComboText(typedText)
        if (error) {
            showErrorToast(error)
            return
        }
        onClose()
        onPick(cleanSingleLineText(typedText))
    }
    return (
        <PickerSheet
            visible={visible}
            title="Their combo"
            onClose={onClose}
            searchPlaceholder="Type a blade or the whole combo"
            autoFocus={suggestCombos('').every(({ text }) => text === selectedText)}
            emptyMessage="Type what they play. Catalogue blades are suggested as you type."
            onCreate={pickText}
            getCreateLabel={query => `Use “${query}”`}
            getItems={getItems}
            keyExtractor={suggestion => `combo/${suggestion.text}`}
            renderRow={(suggestion, position) => (
                <ListRow
                    {...position}
                    {...getRowProps(suggestion)}
                    onPress={() => pickText(suggestion.text)}
                />
            )}
        />
    )
}
