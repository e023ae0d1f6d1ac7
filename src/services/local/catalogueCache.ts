import chunk from 'lodash/chunk'

import type { KeyValueStore } from '@ripline/types/dependencies'
import type { CatalogPart, Product } from '@ripline/types/records'

import { formatChunkIndex, visitEntries } from './keyValueQueries'

const KEY_PREFIX = 'catalogue/'
const ROWS_PER_CHUNK = 500

export interface Catalogue {
    parts: CatalogPart[]
    products: Product[]
}

/** The cache is shared by the users of the phone. Both lists are empty before the first load. */
export async function loadCatalogue(store: KeyValueStore): Promise<Catalogue> {
    const chunks: Catalogue[] = []
    let chunkCount = 0
    await visitEntries(store, KEY_PREFIX, (keySuffix, value) => {
        if (keySuffix === 'chunkCount') {
            chunkCount = value as number
        } else {
            chunks.push(value as Catalogue)
        }
    })
    // A catalogue that shrank leaves surplus chunks behind.
    const currentChunks = chunks.slice(0, chunkCount)
    return {
        parts: currentChunks.flatMap(({ parts }) => parts),
        products: currentChunks.flatMap(({ products }) => products),
    }
}

export function saveCatalogue(store: KeyValueStore, catalogue: Catalogue): Promise<void> {
    const partChunks = chunk(catalogue.parts, ROWS_PER_CHUNK)
    const productChunks = chunk(catalogue.products, ROWS_PER_CHUNK)
    const chunkCount = Math.max(partChunks.length, productChunks.length)
    const entries: Record<string, string> = { [`${KEY_PREFIX}chunkCount`]: String(chunkCount) }
    for (let index = 0; index < chunkCount; index++) {
        entries[`${KEY_PREFIX}chunks/${formatChunkIndex(index)}`] = JSON.stringify({
            parts: partChunks[index] ?? [],
            products: productChunks[index] ?? [],
        })
    }
    return store.setMany(entries)
}
