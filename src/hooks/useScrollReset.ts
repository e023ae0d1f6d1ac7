import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'

/** Returns the ref of a `VirtualList` that scrolls to its top whenever `criteria` change by value. */
export function useScrollReset<Item>(criteria: unknown[]) {
    const ref = useRef<FlashListRef<Item>>(null)
    const criteriaKey = JSON.stringify(criteria)
    useEffect(() => {
        ref.current?.scrollToOffset({ offset: 0, animated: false })
    }, [criteriaKey])
    return ref
}
