import {
    FlashList,
    type FlashListProps,
    type FlashListRef,
    useFlashListContext,
} from '@shopify/flash-list'
import type { Ref } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { sizes, spacing } from '@ripline/theme'

interface VirtualListProps<Item> extends FlashListProps<Item> {
    /** Lets the last row scroll clear of a `FloatingButton`. */
    hasFloatingButton?: boolean
    ref?: Ref<FlashListRef<Item>>
}

// A search or a sort replaces the rows as a whole, so no row may anchor the scroll position.
const NO_SCROLL_ANCHORING = { disabled: true }

/**
 * Drops a layout event that arrives after a search has shortened the list. FlashList 2.3 throws
 * on it (Shopify/flash-list#2291).
 */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
    const list = useFlashListContext()
    return (
        <View
            {...viewProps}
            onLayout={event => list?.getRef()?.getLayout(index) && onLayout?.(event)}
        />
    )
}

/** The list of a `Screen` or a sheet: a FlashList with the screen margins. */
export default function VirtualList<Item>({
    hasFloatingButton = false,
    ...listProps
}: VirtualListProps<Item>) {
    return (
        <FlashList
            CellRendererComponent={Cell}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={hasFloatingButton ? styles.aboveFloatingButton : styles.content}
            {...listProps}
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    aboveFloatingButton: {
        paddingHorizontal: spacing.lg,
        paddingBottom: sizes.floatingButtonClearance,
    },
})
