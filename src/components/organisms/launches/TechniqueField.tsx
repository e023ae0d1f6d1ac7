import { StyleSheet, View } from 'react-native'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import TextField, { type TextFieldProps } from '@ripline/components/molecules/TextField'
import { LIMITS } from '@ripline/domain/limits.generated'
import { getLabelKey } from '@ripline/domain/text'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectTechniqueLabels } from '@ripline/store/launches/launchSelectors'
import { spacing } from '@ripline/theme'

interface TechniqueFieldProps
    extends Pick<TextFieldProps, 'ref' | 'value' | 'error' | 'onBlur' | 'onSubmitEditing'> {
    onChangeText: (text: string) => void
}

const MAX_CHIP_COUNT = 12

/** A text field with a chip for each recent technique. */
export default function TechniqueField(fieldProps: TechniqueFieldProps) {
    const labels = useAppSelector(selectTechniqueLabels).slice(0, MAX_CHIP_COUNT)
    const selectedKey = getLabelKey(fieldProps.value)
    return (
        <View style={styles.container}>
            <TextField
                {...fieldProps}
                label="Technique (optional)"
                placeholder="Such as Flat or Tilted"
                characterLimit={LIMITS.LaunchSession.technique.maxLength}
                autoCapitalize="sentences"
                returnKeyType="done"
            />
            {labels.length > 0 && (
                <ChipRow wrap>
                    {labels.map(label => {
                        const isSelected = getLabelKey(label) === selectedKey
                        return (
                            <Chip
                                key={label}
                                variant="toggle"
                                label={label}
                                selected={isSelected}
                                onPress={() => fieldProps.onChangeText(isSelected ? '' : label)}
                            />
                        )
                    })}
                </ChipRow>
            )}
        </View>
    )
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } })
