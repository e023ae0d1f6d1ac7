import { StyleSheet, View } from 'react-native'

import Chip from '@ripline/components/atoms/Chip'
import ComboPickerSheet from '@ripline/components/organisms/ComboPickerSheet'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import type { SessionSetup } from '@ripline/domain/launches/sessionSetup'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { spacing } from '@ripline/theme'

import TechniqueSheet from './TechniqueSheet'

interface SessionSetupChipsProps {
    setup: SessionSetup & { isComboDeleted?: boolean }
    /** Explains the effect of a change in the technique sheet. */
    note?: string
    /** Returns whether the change was applied. If not, the sheet keeps the typed technique. */
    onChange: (changes: Partial<SessionSetup>) => boolean | Promise<boolean>
}

export default function SessionSetupChips({ setup, note, onChange }: SessionSetupChipsProps) {
    const comboSheet = useDisclosure()
    const techniqueSheet = useDisclosure()
    const combosById = useAppSelector(selectAssembledCombosById)
    const comboLabel = getComboLabel(combosById, setup.comboId, setup.isComboDeleted)
    const techniqueLabel = setup.technique || 'No technique'
    const submitTechnique = async (technique: string) => {
        if (await onChange({ technique })) {
            techniqueSheet.close()
        }
    }
    return (
        <View style={styles.row}>
            <Chip
                variant="dropdown"
                label={comboLabel}
                accessibilityLabel={`Combo: ${comboLabel}`}
                onPress={comboSheet.open}
            />
            <Chip
                variant="dropdown"
                label={techniqueLabel}
                accessibilityLabel={`Technique: ${techniqueLabel}`}
                onPress={techniqueSheet.open}
            />
            <ComboPickerSheet
                visible={comboSheet.isOpen}
                nullLabel="No combo"
                selectedComboId={setup.comboId}
                onPick={comboId => onChange({ comboId })}
                onClose={comboSheet.close}
            />
            {techniqueSheet.isOpen && (
                <TechniqueSheet
                    technique={setup.technique}
                    note={note}
                    onSubmit={submitTechnique}
                    onClose={techniqueSheet.close}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', columnGap: spacing.sm, marginVertical: -spacing.xs },
})
