import { StyleSheet } from 'react-native'

import { radii, spacing } from '@ripline/theme'

import Button from './Button'

interface FloatingButtonProps {
    label: string
    onPress: () => void
}

/** Render it as the last child of `Screen`, after the list. */
export default function FloatingButton({ label, onPress }: FloatingButtonProps) {
    return <Button label={label} icon="plus" onPress={onPress} style={styles.button} />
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
