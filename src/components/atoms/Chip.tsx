import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createStylesHook, radii, sizes, spacing } from '@ripline/theme'

import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface ChipProps {
    label: string
    onPress: () => void
    /** `choice` has the radio role and `toggle` the checkbox role; the others are buttons. */
    variant?: 'action' | 'choice' | 'toggle' | 'dropdown' | 'removable'
    selected?: boolean
    icon?: IconName
    leading?: ReactNode
    /** Shows only `icon`; `label` remains the accessible label. */
    iconOnly?: boolean
    accessibilityLabel?: string
}

const ROLES = {
    action: 'button',
    choice: 'radio',
    toggle: 'checkbox',
    dropdown: 'button',
    removable: 'button',
} as const

export default function Chip({
    label,
    onPress,
    variant = 'action',
    selected = variant === 'removable',
    icon,
    leading,
    iconOnly = false,
    accessibilityLabel,
}: ChipProps) {
    const styles = useStyles()
    const role = ROLES[variant]
    const color = selected ? 'onPrimary' : 'text'
    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel ?? (variant === 'removable' ? `Remove ${label}` : label)}
            aria-checked={role === 'button' ? undefined : selected}
            onPress={() => onPress()}
            style={styles.target}
        >
            <View style={[styles.chip, selected && styles.selected]}>
                {leading}
                {icon && <Icon name={icon} size={iconOnly ? 20 : 16} color={color} />}
                {!iconOnly && (
                    <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
                        {label}
                    </Text>
                )}
                {variant === 'dropdown' && <Icon name="chevron-down" size={16} color={color} />}
                {variant === 'removable' && <Icon name="close" size={16} color={color} />}
            </View>
        </Touchable>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    target: {
        minHeight: sizes.touchTarget,
        maxWidth: 260,
        flexShrink: 1,
        justifyContent: 'center',
    },
    chip: {
        minHeight: 36,
        minWidth: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceRaised,
    },
    selected: { backgroundColor: colors.primary },
    label: { flexShrink: 1 },
}))
