import {
    type CatalogueSearchIndex,
    searchCatalogue,
} from '@ripline/domain/catalogue/catalogueSearch'
import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { searchCollectionParts } from '@ripline/domain/collection/collectionSearch'
import { compareNames } from '@ripline/domain/text'
import type { CatalogPart, PartType } from '@ripline/types/records'

export type SlotOption =
    | { source: 'collection'; part: CollectionPart }
    | { source: 'catalogue'; part: CatalogPart }

/** Lists the player's parts of `type` that match `query`, then the catalogue's that are not owned. */
export function listSlotOptions(
    collectionParts: readonly CollectionPart[],
    catalogueIndex: CatalogueSearchIndex,
    type: PartType,
    query: string,
): SlotOption[] {
    const ownedParts = collectionParts
        .filter(part => part.type === type)
        .sort((left, right) => compareNames(left.name, right.name))
    const ownedCatalogPartIds = new Set(ownedParts.map(part => part.catalogPart?.id))
    return [
        ...searchCollectionParts(ownedParts, query).map(part => ({
            source: 'collection' as const,
            part,
        })),
        ...searchCatalogue(catalogueIndex, query)
            .filter(part => part.type === type && !ownedCatalogPartIds.has(part.id))
            .map(part => ({ source: 'catalogue' as const, part })),
    ]
}
