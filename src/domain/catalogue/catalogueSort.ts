import orderBy from 'lodash/orderBy'
import partition from 'lodash/partition'

import { PART_TYPES } from '@ripline/domain/partTypes'
import type { CatalogPart } from '@ripline/types/records'

import { getGenerationRank, getNameSortKey } from './catalogueOrder'
import type { CatalogueSearchIndex } from './catalogueSearch'

const SORT_KEY_GETTERS = {
    generation: (part: CatalogPart) => -getGenerationRank(part.generation),
    name: (part: CatalogPart) => getNameSortKey(part.name),
    type: (part: CatalogPart) => PART_TYPES.indexOf(part.type),
    series: (part: CatalogPart) => getNameSortKey(part.series),
    attack: (part: CatalogPart) => part.attack,
    defense: (part: CatalogPart) => part.defense,
    stamina: (part: CatalogPart) => part.stamina,
    weight: (part: CatalogPart) => part.weightG,
}

export type SortAttribute = keyof typeof SORT_KEY_GETTERS

export type SortDirection = 'asc' | 'desc'

export interface CatalogueSort {
    attribute: SortAttribute
    direction: SortDirection
}

export const DEFAULT_SORT: CatalogueSort = { attribute: 'generation', direction: 'desc' }

export function reverseDirection(direction: SortDirection): SortDirection {
    return direction === 'asc' ? 'desc' : 'asc'
}

/** Ties keep the order of `index`. A missing value sorts last in both directions. */
export function sortCatalogue(
    index: CatalogueSearchIndex,
    { attribute, direction }: CatalogueSort,
): CatalogueSearchIndex {
    const getSortKey = SORT_KEY_GETTERS[attribute]
    const [withValue, withoutValue] = partition(index, ({ item }) => getSortKey(item) !== null)
    return orderBy(withValue, ({ item }) => getSortKey(item), direction).concat(withoutValue)
}
