import { listSearchTerms } from '@ripline/domain/catalogue/catalogueSearch'
import { createSearchIndex, querySearchIndex } from '@ripline/domain/searchIndex'

import type { CollectionPart } from './collectionPart'

export function listCollectionSearchTerms({ catalogPart, name }: CollectionPart): string[] {
    return catalogPart ? listSearchTerms(catalogPart) : [name]
}

/** Searches by name, code or alias, exact matches first. A blank `query` returns every part. */
export function searchCollectionParts<Part extends CollectionPart>(
    parts: readonly Part[],
    query: string,
): Part[] {
    return querySearchIndex(createSearchIndex(parts, listCollectionSearchTerms), query)
}
