import { useDeferredValue, useMemo, useState } from 'react'

import {
    type CollectionSort,
    groupCollectionByType,
    sortCollection,
} from '@ripline/domain/collection/collectionList'
import { searchCollectionParts } from '@ripline/domain/collection/collectionSearch'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCollectionEntries } from '@ripline/store/collection/partUsageSelectors'
import type { PartType } from '@ripline/types/records'

export type CollectionQuery = ReturnType<typeof useCollectionQuery>

/** Holds the search text, type filter and sort of the collection, and the resulting list items. */
export function useCollectionQuery() {
    const entries = useAppSelector(selectCollectionEntries)
    const [searchText, setSearchText] = useState('')
    const [type, setType] = useState<PartType | null>(null)
    const [sort, setSort] = useState<CollectionSort>('name')
    const deferredSearchText = useDeferredValue(searchText)

    const sortedEntries = useMemo(() => sortCollection(entries, sort), [entries, sort])
    const items = useMemo(() => {
        const typeEntries = sortedEntries.filter(entry => type === null || entry.type === type)
        return groupCollectionByType(searchCollectionParts(typeEntries, deferredSearchText))
    }, [sortedEntries, type, deferredSearchText])

    return { entries, items, searchText, setSearchText, type, setType, sort, setSort }
}
