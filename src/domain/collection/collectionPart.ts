import type { CatalogPart, Local, OwnedPart, PartType } from '@ripline/types/records'

/** An owned part with the facts of its catalogue entry, or those that the player typed. */
export interface CollectionPart {
    /** The id of the owned part. */
    id: string
    ownedPart: Local<OwnedPart>
    /** Null for a custom part, and for a part that the cached catalogue does not hold yet. */
    catalogPart: CatalogPart | null
    name: string
    type: PartType
    series: string
    /** The player's own measurement if there is one, else the catalogue's. */
    weightG: number | null
    picture: Pick<CatalogPart, 'name' | 'type' | 'attack' | 'defense' | 'stamina' | 'imageUrl'>
}

/** Gives the illustration of a part without ratings a balanced shape. */
export function createUnratedPicture(name: string, type: PartType): CollectionPart['picture'] {
    return { name, type, attack: 4, defense: 4, stamina: 4, imageUrl: '' }
}

export function buildCollectionPart(
    ownedPart: Local<OwnedPart>,
    catalogPartsById: ReadonlyMap<string, CatalogPart>,
): CollectionPart {
    const catalogPart = catalogPartsById.get(ownedPart.catalogPartId ?? '') ?? null
    const name = catalogPart?.name ?? ownedPart.customName ?? 'Catalogue part'
    const type = catalogPart?.type ?? ownedPart.customType ?? 'other'
    return {
        id: ownedPart.id,
        ownedPart,
        catalogPart,
        name,
        type,
        series: catalogPart?.series ?? ownedPart.customSeries ?? '',
        weightG: ownedPart.customWeightG ?? catalogPart?.weightG ?? null,
        picture: catalogPart ?? createUnratedPicture(name, type),
    }
}
