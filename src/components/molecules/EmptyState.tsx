import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Button, { type ButtonProps } from '@ripline/components/atoms/Button'
import Icon, { type IconName } from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import { type ColorName, getTint, radii, spacing, useTheme } from '@ripline/theme'

import HeroIllustration from './HeroIllustration'

interface EmptyStateProps {
    title: string
    message?: string
    /** Replaces the three-part illustration. */
    icon?: IconName
    iconColor?: ColorName
    action?: ButtonProps
    secondaryAction?: ButtonProps
    children?: ReactNode
}

/** It does not scroll: render it in a `ScrollScreen` or as a list's `ListEmptyComponent`. */
export default function EmptyState({
    title,
    message,
    icon,
    iconColor = 'accent',
    action,
    secondaryAction,
    children,
}: EmptyStateProps) {
    const { colors } = useTheme()
    return (
        <View style={styles.container}>
            {icon ? (
                <View style={[styles.iconCircle, { backgroundColor: getTint(colors[iconColor]) }]}>
                    <Icon name={icon} size={40} color={iconColor} />
                </View>
            ) : (
                <HeroIllustration width={256} />
            )}
            <View style={styles.texts}>
                <Text role="heading" variant="title" align="center">
                    {title}
                </Text>
                {message ? (
                    <Text color="textMuted" align="center">
                        {message}
                    </Text>
                ) : null}
            </View>
            <View style={styles.actions}>
                {action && <Button {...action} />}
                {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
                {children}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: 32,
    },
    iconCircle: {
        width: 88,
        height: 88,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    texts: { width: '100%', maxWidth: 300, gap: 6 },
    actions: { width: '100%', maxWidth: 280, gap: spacing.md },
})
