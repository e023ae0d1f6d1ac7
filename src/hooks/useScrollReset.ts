import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'

// Results are replaced as a whole, so no row may anchor the scroll position.
const SCROLL_ANCHORING = { disabled: true }

/** Returns the props of a FlashList that scrolls to its top whenever `criteria` change by value. */
export function useScrollReset<Item>(criteria: unknown[]) {
    const ref = useRef<FlashListRef<Item>>(null)
    const criteriaKey = JSON.stringify(criteria)
    useEffect(() => {
        ref.current?.scrollToOffset({ offset: 0, animated: false })
    }, [criteriaKey])
    return { ref, maintainVisibleContentPosition: SCROLL_ANCHORING }
}
