import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { createStylesHook, radii, sizes, spacing } from '@ripline/theme'

import Text from './Text'

interface FieldFrameProps {
    isFocused?: boolean
    error?: string
    hint?: string
    counter?: string
    style?: StyleProp<ViewStyle>
    children: ReactNode
}

export const FIELD_PADDING = 14

/** The outline of a form field, with its error or hint and its counter underneath. */
export default function FieldFrame({
    isFocused = false,
    error,
    hint,
    counter,
    style,
    children,
}: FieldFrameProps) {
    const styles = useStyles()
    return (
        <View style={style}>
            <View
                style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}
            >
                {children}
            </View>
            {error || hint || counter ? (
                <View style={styles.footer}>
                    <Text
                        role={error ? 'alert' : undefined}
                        accessibilityLiveRegion="polite"
                        variant="secondary"
                        color={error ? 'error' : 'textMuted'}
                        style={styles.message}
                    >
                        {error || hint}
                    </Text>
                    {counter ? <Text variant="secondary">{counter}</Text> : null}
                </View>
            ) : null}
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    box: {
        minHeight: sizes.field,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.control,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.error },
    footer: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: FIELD_PADDING,
        paddingTop: spacing.xs,
    },
    message: { flex: 1 },
}))
