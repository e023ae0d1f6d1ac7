import { View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import { createStylesHook, radii, sizes, spacing } from '@ripline/theme'

import type { ToastAction } from './toast'

interface ToastCardProps {
    tone: keyof typeof ICONS
    message?: string
    action?: ToastAction
    onHide: () => void
}

const ICONS = { success: 'check-circle', error: 'alert-circle', info: 'information' } as const

export default function ToastCard({ tone, message, action, onHide }: ToastCardProps) {
    const styles = useStyles()
    return (
        <View style={styles.card}>
            <Icon name={ICONS[tone]} size={22} color={tone} />
            <Text role="alert" style={styles.message}>
                {message}
            </Text>
            {action && (
                <Button
                    variant="text"
                    label={action.label}
                    onPress={() => {
                        onHide()
                        action.onPress()
                    }}
                />
            )}
        </View>
    )
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
    card: {
        minHeight: sizes.button,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: spacing.lg,
        paddingLeft: 14,
        paddingRight: spacing.xs,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.control,
        backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
        boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
    },
    message: { flex: 1, padding: 10 },
}))
