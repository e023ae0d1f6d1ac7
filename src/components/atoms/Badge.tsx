import { StyleSheet, View } from 'react-native'

import { type ColorName, getMaxFontScale, getTint, radii, spacing, useTheme } from '@ripline/theme'

import Icon, { type IconName } from './Icon'
import Text from './Text'

interface BadgeProps {
    label: string
    /** `primary` is a solid fill; every other colour is text on its own tint. */
    color?: ColorName
    icon?: IconName
    /** For a screen that is read from a distance. */
    large?: boolean
}

// A large badge sits in a fixed space, such as the gauge.
const MAX_LARGE_FONT_SCALE = 1.2

export default function Badge({ label, color = 'textMuted', icon, large = false }: BadgeProps) {
    const { colors } = useTheme()
    const isSolid = color === 'primary'
    const labelColor = isSolid ? 'onPrimary' : color
    return (
        <View
            style={[
                styles.badge,
                large && styles.large,
                { backgroundColor: isSolid ? colors.primary : getTint(colors[color]) },
            ]}
        >
            {icon && <Icon name={icon} size={large ? 17 : 13} color={labelColor} />}
            <Text
                variant={large ? 'rowTitle' : 'badge'}
                color={labelColor}
                maxFontSizeMultiplier={large ? MAX_LARGE_FONT_SCALE : getMaxFontScale('badge')}
                style={styles.label}
            >
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.badge,
    },
    large: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
    label: { flexShrink: 1 },
})
