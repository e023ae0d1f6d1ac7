import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Text from '@ripline/components/atoms/Text'
import { sizes, spacing } from '@ripline/theme'

import NavigationButton, { type NavigationButtonProps } from './NavigationButton'

export interface ScreenHeaderProps {
    title?: string
    navigationButton?: NavigationButtonProps['kind']
    onNavigationPress?: () => void
    /** Icon buttons and badges at the end of the header. */
    actions?: ReactNode
}

export default function ScreenHeader({
    title,
    navigationButton,
    onNavigationPress,
    actions,
}: ScreenHeaderProps) {
    return (
        <View style={styles.header}>
            {navigationButton && (
                <NavigationButton kind={navigationButton} onPress={onNavigationPress} />
            )}
            <View style={[styles.title, !navigationButton && styles.titleAtMargin]}>
                {title ? (
                    <Text role="heading" variant="title" numberOfLines={1}>
                        {title}
                    </Text>
                ) : null}
            </View>
            {actions}
        </View>
    )
}

// Aligns a 24-point glyph inside its touch target with the screen margin.
const EDGE_PADDING = spacing.lg - (sizes.touchTarget - 24) / 2

const styles = StyleSheet.create({
    header: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: EDGE_PADDING,
    },
    title: { flex: 1, paddingHorizontal: EDGE_PADDING },
    titleAtMargin: { paddingLeft: spacing.lg - EDGE_PADDING },
})
