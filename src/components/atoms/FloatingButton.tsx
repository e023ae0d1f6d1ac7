import { StyleSheet } from 'react-native'

import { radii, spacing } from '@ripline/theme'

import Button from './Button'
import type { IconName } from './Icon'

interface FloatingButtonProps {
    label: string
    onPress: () => void
    icon?: IconName
}

/** Render it as the last child of `Screen`, after the list. */
export default function FloatingButton({ label, onPress, icon = 'plus' }: FloatingButtonProps) {
    return <Button label={label} icon={icon} onPress={onPress} style={styles.button} />
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.lg,
        paddingHorizontal: 20,
        borderRadius: radii.card,
        boxShadow: '0 6px 16px rgba(0, 0, 0, 0.28)',
    },
})
