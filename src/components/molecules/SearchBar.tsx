import { TextInput, type TextInputProps, View } from 'react-native'

import Icon from '@ripline/components/atoms/Icon'
import IconButton from '@ripline/components/atoms/IconButton'
import { createStylesHook, fonts, getMaxFontScale, radii, spacing, useTheme } from '@ripline/theme'

interface SearchBarProps
    extends Pick<TextInputProps, 'autoFocus' | 'maxLength' | 'onSubmitEditing'> {
    /** Also the accessible label, unless `accessibilityLabel` is set. */
    placeholder: string
    accessibilityLabel?: string
    value: string
    onChangeText: (text: string) => void
}

export default function SearchBar({ accessibilityLabel, ...inputProps }: SearchBarProps) {
    const styles = useStyles()
    const { colors, scheme } = useTheme()
    return (
        <View style={styles.bar}>
            <Icon name="magnify" size={22} />
            <TextInput
                role="searchbox"
                aria-label={accessibilityLabel ?? inputProps.placeholder}
                // Android otherwise wraps a long placeholder.
                numberOfLines={1}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                keyboardAppearance={scheme}
                maxFontSizeMultiplier={getMaxFontScale('body')}
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.accent}
                style={styles.input}
                {...inputProps}
            />
            {inputProps.value !== '' && (
                <IconButton
                    icon="close-circle"
                    size={20}
                    label="Clear search"
                    onPress={() => inputProps.onChangeText('')}
                />
            )}
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 14,
        borderRadius: radii.control,
        backgroundColor: colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: spacing.sm,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.text,
    },
}))
