import { createSelector } from '@reduxjs/toolkit'

import { indexById } from '@ripline/domain/indexById'
import type { RootState } from '@ripline/store/types'

/** In no particular order. Includes retired parts, which players may still own. */
export const selectCatalogParts = (state: RootState) => state.catalogue.parts

export const selectCatalogPartsById = createSelector(selectCatalogParts, parts => indexById(parts))

export const selectProducts = (state: RootState) => state.catalogue.products

export const selectCatalogueRefreshStatus = (state: RootState) => state.catalogue.refreshStatus
