import { useDeferredValue, useMemo, useState } from 'react'

import {
    type CatalogueFilters,
    EMPTY_FILTERS,
    filterCatalogue,
} from '@ripline/domain/catalogue/catalogueFilters'
import { searchCatalogue } from '@ripline/domain/catalogue/catalogueSearch'
import { DEFAULT_SORT, sortCatalogue } from '@ripline/domain/catalogue/catalogueSort'
import { listPartsByProductCode } from '@ripline/domain/catalogue/productSearch'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import {
    selectCatalogueSearchIndex,
    selectProducts,
} from '@ripline/store/catalogue/catalogueSelectors'

export type CatalogueQuery = ReturnType<typeof useCatalogueQuery>

/**
 * Holds the search text, filters and sort of a catalogue list, and the resulting parts. Each step
 * is memoized separately, so that a keystroke repeats only the search.
 */
export function useCatalogueQuery(
    ownedQuantities: ReadonlyMap<string, number>,
    initialFilters?: Partial<CatalogueFilters>,
) {
    const index = useAppSelector(selectCatalogueSearchIndex)
    const products = useAppSelector(selectProducts)
    const [searchText, setSearchText] = useState('')
    const [filters, setFilters] = useState({ ...EMPTY_FILTERS, ...initialFilters })
    const [sort, setSort] = useState(DEFAULT_SORT)
    const deferredSearchText = useDeferredValue(searchText)
    const deferredFilters = useDeferredValue(filters)

    const sortedIndex = useMemo(() => sortCatalogue(index, sort), [index, sort])
    const filteredIndex = useMemo(
        () => filterCatalogue(sortedIndex, deferredFilters, ownedQuantities),
        [sortedIndex, deferredFilters, ownedQuantities],
    )
    const parts = useMemo(() => {
        const matchingParts = searchCatalogue(filteredIndex, deferredSearchText)
        return matchingParts.length > 0
            ? matchingParts
            : listPartsByProductCode(filteredIndex, products, deferredSearchText)
    }, [filteredIndex, products, deferredSearchText])

    return {
        parts,
        isCatalogueEmpty: index.length === 0,
        searchText,
        setSearchText,
        filters,
        changeFilters: (changes: Partial<CatalogueFilters>) =>
            setFilters(current => ({ ...current, ...changes })),
        sort,
        setSort,
    }
}
