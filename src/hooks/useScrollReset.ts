import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'

import { NO_SCROLL_ANCHORING } from '@ripline/components/molecules/Screen'

/** Returns the props of a FlashList that scrolls to its top whenever `criteria` change by value. */
export function useScrollReset<Item>(criteria: unknown[]) {
    const ref = useRef<FlashListRef<Item>>(null)
    const criteriaKey = JSON.stringify(criteria)
    useEffect(() => {
        ref.current?.scrollToOffset({ offset: 0, animated: false })
    }, [criteriaKey])
    return { ref, maintainVisibleContentPosition: NO_SCROLL_ANCHORING }
}
