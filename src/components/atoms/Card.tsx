import type { ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { createStylesHook, radii, spacing } from '@ripline/theme'

import Touchable from './Touchable'

interface CardProps {
    /** Makes the whole card one button, so its children must contain no control. */
    onPress?: () => void
    accessibilityLabel?: string
    /** Set to false for a card of `ListRow`s, which have their own padding. */
    padded?: boolean
    highlighted?: boolean
    style?: StyleProp<ViewStyle>
    children: ReactNode
}

export default function Card({
    onPress,
    accessibilityLabel,
    padded = true,
    highlighted = false,
    style,
    children,
}: CardProps) {
    const styles = useStyles()
    const cardStyle = [
        styles.card,
        padded && styles.padded,
        highlighted && styles.highlighted,
        style,
    ]
    return onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
            {children}
        </Touchable>
    ) : (
        <View style={cardStyle}>{children}</View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
    padded: { padding: spacing.lg, gap: spacing.md },
    highlighted: { borderWidth: 1.5, borderColor: colors.accent },
}))
