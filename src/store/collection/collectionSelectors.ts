import { createSelector } from '@reduxjs/toolkit'

import { buildCollectionPart } from '@ripline/domain/collection/collectionPart'
import { calculateSeriesProgress } from '@ripline/domain/collection/seriesProgress'
import { indexById } from '@ripline/domain/indexById'
import { compareOldestFirst } from '@ripline/domain/records/recordOrder'
import {
    selectCatalogPartsById,
    selectCatalogueSeries,
} from '@ripline/store/catalogue/catalogueSelectors'
import type { RootState } from '@ripline/store/types'
import { createSortedRecordsSelector } from '@ripline/store/userData/userDataSelectors'

export const selectOwnedParts = createSortedRecordsSelector('ownedParts', compareOldestFirst)

/** Oldest first. */
export const selectCollectionParts = createSelector(
    [selectOwnedParts, selectCatalogPartsById],
    (ownedParts, catalogPartsById) =>
        ownedParts.map(ownedPart => buildCollectionPart(ownedPart, catalogPartsById)),
)

export const selectCollectionPartsById = createSelector(selectCollectionParts, parts =>
    indexById(parts),
)

/** True when an owned part refers to a catalogue part that this phone has not cached. */
export const selectHasUnresolvedParts = createSelector(selectCollectionParts, parts =>
    parts.some(({ ownedPart, catalogPart }) => ownedPart.catalogPartId !== null && !catalogPart),
)

/** Two offline phones can each add the same part, so the quantities of its entries are summed. */
export const selectOwnedQuantities = createSelector(selectOwnedParts, ownedParts => {
    const quantitiesByCatalogPartId = new Map<string, number>()
    for (const { catalogPartId, quantity } of ownedParts) {
        if (catalogPartId !== null) {
            const earlierQuantity = quantitiesByCatalogPartId.get(catalogPartId) ?? 0
            quantitiesByCatalogPartId.set(catalogPartId, earlierQuantity + quantity)
        }
    }
    return quantitiesByCatalogPartId as ReadonlyMap<string, number>
})

/** The entries of one catalogue part, oldest first. Additions go to the first. */
export const selectOwnedPartsByCatalogPartId = createSelector(
    [selectOwnedParts, (_: RootState, catalogPartId: string) => catalogPartId],
    (ownedParts, catalogPartId) => ownedParts.filter(part => part.catalogPartId === catalogPartId),
)

export const selectSeriesProgress = createSelector(
    [selectCatalogueSeries, selectOwnedQuantities],
    calculateSeriesProgress,
)
