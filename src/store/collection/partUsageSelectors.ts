import { createSelector } from '@reduxjs/toolkit'

import { buildCollectionEntries } from '@ripline/domain/collection/collectionList'
import { summarizePartUsage } from '@ripline/domain/collection/partUsage'
import { selectCombos, selectComboSummaries } from '@ripline/store/combos/comboSelectors'
import type { RootState } from '@ripline/store/types'

import { selectCollectionParts, selectOwnedPartsByCatalogPartId } from './collectionSelectors'

const selectOwnedPartId = (_: RootState, ownedPartId: string) => ownedPartId

export const selectCombosUsingPart = createSelector(
    [selectCombos, selectOwnedPartId],
    (combos, ownedPartId) => combos.filter(combo => combo.partIds.includes(ownedPartId)),
)

export const selectOwnedPartUsage = createSelector(
    [selectComboSummaries, selectOwnedPartId],
    (comboSummaries, ownedPartId) => summarizePartUsage(comboSummaries, [ownedPartId]),
)

export const selectCatalogPartUsage = createSelector(
    [selectComboSummaries, selectOwnedPartsByCatalogPartId],
    (comboSummaries, ownedParts) =>
        summarizePartUsage(
            comboSummaries,
            ownedParts.map(ownedPart => ownedPart.id),
        ),
)

export const selectCollectionEntries = createSelector(
    [selectCollectionParts, selectComboSummaries],
    buildCollectionEntries,
)
