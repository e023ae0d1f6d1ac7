import {
    ActivityIndicator,
    type StyleProp,
    useWindowDimensions,
    type ViewStyle,
} from 'react-native'

import {
    type ColorName,
    createStylesHook,
    getTint,
    radii,
    sizes,
    spacing,
    useTheme,
} from '@ripline/theme'

import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text'

export interface ButtonProps {
    label: string
    onPress: () => void
    variant?: ButtonVariant
    icon?: IconName
    loading?: boolean
    disabled?: boolean
    /** Replaces `label` for screen readers. */
    accessibilityLabel?: string
    style?: StyleProp<ViewStyle>
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
    primary: 'onPrimary',
    secondary: 'text',
    danger: 'error',
    text: 'accent',
}

// Below this window width, in points per unit of font scale, two labels with icons do not fit a row.
const MIN_WIDTH_FOR_ICON = 350

export default function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    loading = false,
    disabled = false,
    accessibilityLabel,
    style,
}: ButtonProps) {
    const styles = useStyles()
    const { colors } = useTheme()
    const { width, fontScale } = useWindowDimensions()
    const labelColor = LABEL_COLORS[variant]
    const isIconVisible = !loading && width / fontScale >= MIN_WIDTH_FOR_ICON
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-busy={loading}
            disabled={disabled}
            onPress={() => {
                if (!loading) {
                    onPress()
                }
            }}
            style={[styles.button, styles[variant], style]}
        >
            {loading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
            {icon && isIconVisible && <Icon name={icon} size={18} color={labelColor} />}
            <Text variant="rowTitle" color={labelColor} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    button: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.control,
    },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surfaceRaised },
    danger: { backgroundColor: getTint(colors.error) },
    text: { minHeight: sizes.touchTarget },
    label: { flexShrink: 1 },
}))
