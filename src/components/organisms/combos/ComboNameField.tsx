import { type Control, Controller, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import IconButton from '@ripline/components/atoms/IconButton'
import FormTextField from '@ripline/components/molecules/FormTextField'
import { type ComboFormValues, validateComboName } from '@ripline/domain/combos/comboForm'
import { LIMITS } from '@ripline/domain/limits.generated'
import { sizes, spacing } from '@ripline/theme'

interface ComboNameFieldProps {
    control: Control<ComboFormValues>
    suggestedName: string
    /** The suggestion is offered after a change of parts, and while the name is empty. */
    hasChangedParts: boolean
    onAcceptSuggestion: (name: string) => void
    onSubmitEditing: () => void
}

/** The name, the favourite toggle and the suggested name. */
export default function ComboNameField({
    control,
    suggestedName,
    hasChangedParts,
    onAcceptSuggestion,
    onSubmitEditing,
}: ComboNameFieldProps) {
    const name = useWatch({ control, name: 'name' })
    const isSuggestionOffered =
        suggestedName !== '' && suggestedName !== name && (hasChangedParts || name === '')
    return (
        <>
            <View style={styles.row}>
                <FormTextField
                    control={control}
                    name="name"
                    rules={{ validate: validateComboName }}
                    label="Name"
                    placeholder="Suggested from the parts"
                    characterLimit={LIMITS.Combo.name.maxLength}
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="next"
                    onSubmitEditing={onSubmitEditing}
                    style={styles.field}
                />
                <View style={styles.favorite}>
                    <Controller
                        control={control}
                        name="isFavorite"
                        render={({ field }) => (
                            <IconButton
                                icon={field.value ? 'star' : 'star-outline'}
                                size={28}
                                label="Favourite"
                                checked={field.value}
                                onPress={() => field.onChange(!field.value)}
                            />
                        )}
                    />
                </View>
            </View>
            {isSuggestionOffered && (
                <ChipRow>
                    <Chip
                        icon="auto-fix"
                        label={suggestedName}
                        accessibilityLabel={`Use the name ${suggestedName}`}
                        onPress={() => onAcceptSuggestion(suggestedName)}
                    />
                </ChipRow>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    field: { flex: 1 },
    favorite: { height: sizes.field, justifyContent: 'center', marginRight: -spacing.sm },
})
