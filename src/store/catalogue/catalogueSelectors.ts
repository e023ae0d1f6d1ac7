import { createSelector } from '@reduxjs/toolkit'

import { createCatalogueSearchIndex } from '@ripline/domain/catalogue/catalogueSearch'
import { listCatalogueSeries } from '@ripline/domain/catalogue/catalogueSeries'
import { createProductSearchIndex } from '@ripline/domain/catalogue/productSearch'
import { createWeightScale } from '@ripline/domain/catalogue/weightScale'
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

export const selectCatalogueSeries = createSelector(selectCatalogueSearchIndex, listCatalogueSeries)

export const selectWeightScale = createSelector(selectCatalogParts, createWeightScale)

export const selectProducts = (state: RootState) => state.catalogue.products

export const selectProductSearchIndex = createSelector(
    [selectProducts, selectCatalogPartsById],
    createProductSearchIndex,
)

export const selectHasRefreshedCatalogue = (state: RootState) =>
    state.catalogue.refreshedAt !== null

export const selectCatalogueRefreshStatus = (state: RootState) => state.catalogue.refreshStatus
