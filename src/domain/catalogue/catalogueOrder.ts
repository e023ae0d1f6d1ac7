import sortBy from 'lodash/sortBy'

import { PART_TYPES } from '@ripline/domain/partTypes'
import type { CatalogPart } from '@ripline/types/records'

const GENERATIONS_NEWEST_FIRST = ['X', 'Burst', 'Metal', 'Original']

/** A lower rank is newer. A generation that the operator adds later ranks before the known ones. */
export function getGenerationRank(generation: string): number {
    return GENERATIONS_NEWEST_FIRST.indexOf(generation)
}

/**
 * Returns a key that orders names ignoring case, with "9-60" before "10-60". A collator would
 * cross into native code for each of the catalogue's comparisons.
 */
export function getNameSortKey(name: string): string {
    return name.toLowerCase().replace(/\d+/g, digits => digits.padStart(6, '0'))
}

/** Orders by generation (newest first), then by type, then by name. */
export function sortNewestGenerationFirst(parts: readonly CatalogPart[]): CatalogPart[] {
    return sortBy(parts, ({ generation, type, name }) =>
        [
            getGenerationRank(generation) + 1,
            generation,
            PART_TYPES.indexOf(type),
            getNameSortKey(name),
        ].join(' '),
    )
}
