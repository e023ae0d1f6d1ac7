import { StyleSheet, View } from 'react-native'

import ListRow from '@ripline/components/molecules/ListRow'
import PickerSheet from '@ripline/components/molecules/PickerSheet'
import SelectField from '@ripline/components/molecules/SelectField'
import { showErrorToast } from '@ripline/components/molecules/toast'
import ComboPickerSheet from '@ripline/components/organisms/ComboPickerSheet'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import type { BattleCombos } from '@ripline/domain/matches/battleCombos'
import { validateOpponentComboText } from '@ripline/domain/matches/matchDraft'
import { cleanSingleLineText } from '@ripline/domain/text'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useOpponentComboSuggestions } from '@ripline/hooks/matches/useOpponentComboSuggestions'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { spacing } from '@ripline/theme'

interface BattleComboFieldsProps {
    combos: BattleCombos
    onChange: (combos: Partial<BattleCombos>) => void
}

/** Picks each side's combo for one battle. */
export default function BattleComboFields({ combos, onChange }: BattleComboFieldsProps) {
    const { draft } = useMatchDraft()
    const combosById = useAppSelector(selectAssembledCombosById)
    const suggestCombos = useOpponentComboSuggestions(draft.opponentId, draft.battles)
    const myPicker = useDisclosure()
    const theirPicker = useDisclosure()
    const pickOpponentCombo = (typedText: string) => {
        const error = validateOpponentComboText(typedText)
        if (error) {
            showErrorToast(error)
            return
        }
        theirPicker.close()
        onChange({ opponentComboText: cleanSingleLineText(typedText) })
    }
    return (
        <View style={styles.row}>
            <SelectField
                label="My combo"
                value={combos.myComboId && getComboLabel(combosById, combos.myComboId)}
                icon={null}
                lineCount={1}
                onPress={myPicker.open}
                style={styles.field}
            />
            <SelectField
                label="Their combo"
                value={combos.opponentComboText}
                icon={null}
                lineCount={1}
                onPress={theirPicker.open}
                style={styles.field}
            />
            <ComboPickerSheet
                visible={myPicker.isOpen}
                nullLabel="No combo"
                selectedComboId={combos.myComboId}
                onPick={myComboId => onChange({ myComboId })}
                onClose={myPicker.close}
            />
            <PickerSheet
                visible={theirPicker.isOpen}
                title="Their combo"
                onClose={theirPicker.close}
                searchPlaceholder="Type a blade or the whole combo"
                emptyMessage="Type what they play. Catalogue blades are suggested as you type."
                header={
                    combos.opponentComboText !== '' && (
                        <ListRow
                            isFirst
                            isLast
                            title="Not known"
                            onPress={() => pickOpponentCombo('')}
                        />
                    )
                }
                onCreate={pickOpponentCombo}
                getCreateLabel={query => `Use “${query}”`}
                getItems={suggestCombos}
                keyExtractor={suggestion => suggestion.text}
                renderRow={({ text, description }, position) => (
                    <ListRow
                        {...position}
                        title={text}
                        subtitle={description}
                        onPress={() => pickOpponentCombo(text)}
                    />
                )}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    field: { flex: 1 },
})
