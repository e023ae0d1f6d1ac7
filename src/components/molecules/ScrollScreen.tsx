import { type Ref, useState } from 'react'
import { RefreshControl, StyleSheet, View } from 'react-native'
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'

import { spacing, useTheme } from '@ripline/theme'

import Screen, { type ScreenProps } from './Screen'

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterHeightChange'> {
    scrollViewRef?: Ref<KeyboardAwareScrollViewRef>
    refreshing?: boolean
    /** Enables pull to refresh. */
    onRefresh?: () => void
}

// Keeps the error line under the focused field visible.
const FOCUSED_FIELD_MARGIN = 48

/** A `Screen` that scrolls and spaces its children, and keeps the focused field above the keyboard. */
export default function ScrollScreen({
    scrollViewRef,
    refreshing = false,
    onRefresh,
    children,
    ...screenProps
}: ScrollScreenProps) {
    const { colors } = useTheme()
    const [footerHeight, setFooterHeight] = useState(0)
    return (
        <Screen {...screenProps} onFooterHeightChange={setFooterHeight}>
            <KeyboardAwareScrollView
                ref={scrollViewRef}
                tabIndex={0}
                bottomOffset={(screenProps.footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.scrollContent}
                refreshControl={
                    onRefresh && (
                        <RefreshControl
                            refreshing={refreshing}
                            onRefresh={onRefresh}
                            tintColor={colors.accent}
                            colors={[colors.accent]}
                            progressBackgroundColor={colors.surfaceRaised}
                        />
                    )
                }
            >
                <View style={styles.content}>{children}</View>
            </KeyboardAwareScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    scrollContent: { flexGrow: 1 },
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg,
    },
})
