import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@ripline/theme'

interface ChipRowProps {
    /** Wraps onto several lines instead of scrolling. */
    wrap?: boolean
    children: ReactNode
}

/** Expects a parent with the screen margin, and scrolls through that margin to the screen edge. */
export default function ChipRow({ wrap = false, children }: ChipRowProps) {
    if (wrap) {
        return <View style={styles.wrappingRow}>{children}</View>
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    // The vertical margin cancels the invisible part of the chips' touch targets.
    scrollView: {
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -spacing.lg,
        marginVertical: -spacing.xs,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg, alignItems: 'center' },
})
