import { listSearchTerms } from '@ripline/domain/catalogue/catalogueSearch'
import { createSearchIndex, querySearchIndex } from '@ripline/domain/searchIndex'

import type { CollectionPart } from './collectionPart'

/** Searches by name, code or alias, exact matches first. A blank `query` returns every part. */
export function searchCollectionParts<Part extends CollectionPart>(
    parts: readonly Part[],
    query: string,
): Part[] {
    const index = createSearchIndex(parts, ({ catalogPart, name }) =>
        catalogPart ? listSearchTerms(catalogPart) : [name],
    )
    return querySearchIndex(index, query)
}
