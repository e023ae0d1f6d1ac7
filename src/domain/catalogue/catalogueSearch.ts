import { createSearchIndex, querySearchIndex, type SearchIndex } from '@ripline/domain/searchIndex'
import type { CatalogPart } from '@ripline/types/records'

import { sortNewestGenerationFirst } from './catalogueOrder'

export type CatalogueSearchIndex = SearchIndex<CatalogPart>

export function listSearchTerms({ name, code, aliases }: CatalogPart): string[] {
    return [name, code, ...aliases]
}

/** Indexes the parts that are not retired, newest generation first. */
export function createCatalogueSearchIndex(parts: readonly CatalogPart[]): CatalogueSearchIndex {
    const activeParts = parts.filter(part => part.retiredAt === null)
    return createSearchIndex(sortNewestGenerationFirst(activeParts), listSearchTerms)
}

/** Searches by name, code or alias, exact matches first. A blank `query` returns every part. */
export function searchCatalogue(index: CatalogueSearchIndex, query: string): CatalogPart[] {
    return querySearchIndex(index, query)
}
