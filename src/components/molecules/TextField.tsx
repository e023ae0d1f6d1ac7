import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react'
import {
    Pressable,
    type StyleProp,
    TextInput,
    type TextInputProps,
    View,
    type ViewStyle,
} from 'react-native'

import FieldFrame, { FIELD_PADDING } from '@ripline/components/atoms/FieldFrame'
import IconButton from '@ripline/components/atoms/IconButton'
import Text from '@ripline/components/atoms/Text'
import { formatInteger } from '@ripline/domain/format'
import { countCodePoints } from '@ripline/domain/text'
import { createStylesHook, fonts, getMaxFontScale, typography, useTheme } from '@ripline/theme'

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
    ref?: Ref<TextInput>
    label: string
    value: string
    error?: string
    hint?: string
    /** Shows a counter near the limit. Longer text is kept, so the form must validate the length. */
    characterLimit?: number
    /** Static text after the value, such as "g" or "RPM". */
    unit?: string
    /** Gives a multiline field the room of a screen's only field. */
    tall?: boolean
    /** Sets the value as the screen's one large number. */
    headline?: boolean
    trailing?: ReactNode
    style?: StyleProp<ViewStyle>
}

const COUNTER_THRESHOLD = 0.8

function formatCounter(value: string, characterLimit: number): string | undefined {
    const characterCount = countCodePoints(value)
    return characterCount >= characterLimit * COUNTER_THRESHOLD
        ? `${formatInteger(characterCount)} / ${formatInteger(characterLimit)}`
        : undefined
}

export default function TextField({
    ref,
    label,
    error,
    hint,
    characterLimit,
    unit,
    tall = false,
    headline = false,
    trailing,
    style,
    secureTextEntry = false,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const styles = useStyles()
    const { colors, scheme } = useTheme()
    const inputRef = useRef<TextInput>(null)
    useImperativeHandle(ref, () => inputRef.current as TextInput, [])
    const [isFocused, setIsFocused] = useState(false)
    const [isRevealed, setIsRevealed] = useState(false)
    const counter = characterLimit ? formatCounter(inputProps.value, characterLimit) : undefined
    return (
        <FieldFrame isFocused={isFocused} error={error} hint={hint} counter={counter} style={style}>
            <View style={styles.body}>
                {/* It extends the input's touch target: Android ignores `hitSlop` on an input. */}
                <Pressable aria-hidden tabIndex={-1} onPress={() => inputRef.current?.focus()}>
                    <Text variant="secondary" numberOfLines={1} style={styles.label}>
                        {label}
                    </Text>
                </Pressable>
                <TextInput
                    ref={inputRef}
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    // Android otherwise wraps a long placeholder.
                    numberOfLines={inputProps.multiline ? undefined : 1}
                    keyboardAppearance={scheme}
                    placeholderTextColor={colors.textMuted}
                    cursorColor={colors.accent}
                    secureTextEntry={secureTextEntry && !isRevealed}
                    maxFontSizeMultiplier={getMaxFontScale(headline ? 'headline' : 'body')}
                    onFocus={event => {
                        setIsFocused(true)
                        onFocus?.(event)
                    }}
                    onBlur={event => {
                        setIsFocused(false)
                        onBlur?.(event)
                    }}
                    style={[
                        styles.input,
                        inputProps.value === '' && styles.emptyInput,
                        inputProps.multiline && styles.multilineInput,
                        tall && styles.tallInput,
                        headline && styles.headlineInput,
                    ]}
                    {...inputProps}
                />
            </View>
            {unit ? (
                <Text color="textMuted" style={styles.unit}>
                    {unit}
                </Text>
            ) : null}
            {secureTextEntry && (
                <IconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    size={22}
                    label={isRevealed ? 'Hide password' : 'Show password'}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            )}
            {trailing}
        </FieldFrame>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    body: { flex: 1 },
    label: { paddingHorizontal: FIELD_PADDING, paddingTop: 7 },
    input: {
        minHeight: 29,
        paddingHorizontal: FIELD_PADDING,
        paddingTop: 0,
        paddingBottom: 7,
        fontFamily: fonts.semiBold,
        fontSize: 16,
        color: colors.text,
    },
    emptyInput: { fontFamily: fonts.regular },
    multilineInput: {
        minHeight: 76,
        maxHeight: 220,
        fontFamily: fonts.regular,
        textAlignVertical: 'top',
    },
    tallInput: { minHeight: 220 },
    headlineInput: { fontFamily: fonts.display, fontSize: typography.headline.fontSize },
    unit: { paddingRight: FIELD_PADDING },
}))
