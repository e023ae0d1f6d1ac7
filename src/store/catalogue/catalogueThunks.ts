import isEqual from 'lodash/isEqual'
import maxBy from 'lodash/maxBy'
import noop from 'lodash/noop'
import unionBy from 'lodash/unionBy'

import { loadCatalogue, saveCatalogue } from '@ripline/services/local/catalogueCache'
import { isConnectionError } from '@ripline/services/network/ApiError'
import type { AppThunk } from '@ripline/store/types'
import type { CatalogPart } from '@ripline/types/records'

import { catalogueChanged, refreshStatusChanged, refreshSucceeded } from './catalogueSlice'

const STALE_AFTER_MS = 15 * 60_000

/** An unreadable cache does not stop the start: the next refresh replaces it. */
export const loadCachedCatalogue =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _, { dependencies }) => {
        const catalogue = await loadCatalogue(dependencies.keyValueStore).catch(() => null)
        if (catalogue) {
            dispatch(catalogueChanged(catalogue))
        }
    }

/** Downloads one photo at a time, so that sync keeps most of a poor connection. */
async function prefetchPhotos(parts: CatalogPart[], prefetch: (url: string) => Promise<unknown>) {
    for (const { imageUrl } of parts.filter(part => part.imageUrl)) {
        // A photo that fails here is loaded when its part is shown.
        await prefetch(imageUrl).catch(noop)
    }
}

/** Fetches the changed parts and the products. The outcome is in `refreshStatus`. */
export const refreshCatalogue =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { account, dependencies, getCurrentTime }) => {
        const cached = getState().catalogue
        if (!account || cached.refreshStatus === 'running') {
            return
        }
        const { apiClient, keyValueStore, prefetchImage } = dependencies
        const updatedAfter = maxBy(cached.parts, part => part.updatedAt)?.updatedAt ?? null
        dispatch(refreshStatusChanged('running'))
        try {
            const [changedParts, products] = await Promise.all([
                account.authorizer.send(context =>
                    apiClient.listCatalogParts(context, updatedAfter),
                ),
                account.authorizer.send(context => apiClient.listProducts(context)),
            ])
            if (changedParts.length > 0 || !isEqual(products, cached.products)) {
                const catalogue = { parts: unionBy(changedParts, cached.parts, 'id'), products }
                await saveCatalogue(keyValueStore, catalogue)
                dispatch(catalogueChanged(catalogue))
            }
            dispatch(refreshSucceeded(getCurrentTime()))
            void prefetchPhotos(changedParts, prefetchImage)
        } catch (error) {
            dispatch(refreshStatusChanged(isConnectionError(error) ? 'connectionFailed' : 'failed'))
        }
    }

export const refreshCatalogueIfStale =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { getCurrentTime }) => {
        const { catalogue } = getState()
        const isStale =
            catalogue.refreshedAt === null ||
            getCurrentTime() - catalogue.refreshedAt > STALE_AFTER_MS
        if (isStale) {
            await dispatch(refreshCatalogue())
        }
    }
