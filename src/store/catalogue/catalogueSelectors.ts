import { createSelector } from '@reduxjs/toolkit'

import { createCatalogueSearchIndex } from '@ripline/domain/catalogue/catalogueSearch'
import { indexById } from '@ripline/domain/indexById'
import type { RootState } from '@ripline/store/types'

/** In no particular order. Includes retired parts, which players may still own. */
export const selectCatalogParts = (state: RootState) => state.catalogue.parts

export const selectCatalogPartsById = createSelector(selectCatalogParts, parts => indexById(parts))

/** Pass it to `searchCatalogue`. It leaves out retired parts. */
export const selectCatalogueSearchIndex = createSelector(
    selectCatalogParts,
    createCatalogueSearchIndex,
)

export const selectProducts = (state: RootState) => state.catalogue.products

export const selectCatalogueRefreshStatus = (state: RootState) => state.catalogue.refreshStatus
