import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit'

import type { Catalogue } from '@ripline/services/local/catalogueCache'

export type CatalogueRefreshStatus = 'idle' | 'running' | 'connectionFailed' | 'failed'

interface CatalogueState extends Catalogue {
    refreshStatus: CatalogueRefreshStatus
    /** The time of the last successful refresh since the app started. */
    refreshedAt: number | null
}

const initialState: CatalogueState = {
    parts: [],
    products: [],
    refreshStatus: 'idle',
    refreshedAt: null,
}

export const catalogueSlice = createSlice({
    name: 'catalogue',
    initialState,
    reducers: {
        catalogueChanged(state, action: PayloadAction<Catalogue>) {
            // Immer does not visit the rows of an array that is already frozen.
            state.parts = freeze(action.payload.parts)
            state.products = freeze(action.payload.products)
        },
        refreshStatusChanged(state, action: PayloadAction<CatalogueRefreshStatus>) {
            state.refreshStatus = action.payload
        },
        refreshSucceeded(state, action: PayloadAction<number>) {
            state.refreshStatus = 'idle'
            state.refreshedAt = action.payload
        },
    },
})

export const { catalogueChanged, refreshStatusChanged, refreshSucceeded } = catalogueSlice.actions
