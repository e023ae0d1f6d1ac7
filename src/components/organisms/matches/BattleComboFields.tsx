import { StyleSheet, View } from 'react-native'

import SelectField from '@ripline/components/molecules/SelectField'
import ComboPickerSheet from '@ripline/components/organisms/ComboPickerSheet'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import type { BattleCombos } from '@ripline/domain/matches/battleCombos'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { spacing } from '@ripline/theme'

import OpponentComboPickerSheet from './OpponentComboPickerSheet'

interface BattleComboFieldsProps {
    combos: BattleCombos
    onChange: (combos: Partial<BattleCombos>) => void
}

/** Picks each side's combo for one battle. */
export default function BattleComboFields({ combos, onChange }: BattleComboFieldsProps) {
    const combosById = useAppSelector(selectAssembledCombosById)
    const myPicker = useDisclosure()
    const theirPicker = useDisclosure()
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
            <OpponentComboPickerSheet
                visible={theirPicker.isOpen}
                selectedText={combos.opponentComboText}
                onPick={opponentComboText => onChange({ opponentComboText })}
                onClose={theirPicker.close}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    field: { flex: 1 },
})
