import compact from 'lodash/compact'
import uniq from 'lodash/uniq'
import without from 'lodash/without'

import { PART_TYPE_LABELS } from '@ripline/domain/partTypes'
import { parseWeight, validateWeightFormat } from '@ripline/domain/weight'
import type { CatalogPart, PartType } from '@ripline/types/records'

import type { CatalogueSearchIndex } from './catalogueSearch'
import type { CatalogueSeries } from './catalogueSeries'
import { RATING_LABELS, RATING_NAMES, type RatingName } from './ratings'

export type Ownership = 'all' | 'owned' | 'missing'

/** An empty list accepts every value. The rating properties are minimums. */
export interface CatalogueFilters extends Record<RatingName, number> {
    types: PartType[]
    generations: string[]
    series: string[]
    /** As typed. Text that is not a weight sets no bound. */
    minWeightText: string
    maxWeightText: string
    ownership: Ownership
}

export interface ActiveFilter {
    key: string
    label: string
    /** The changes that switch this filter off. */
    removal: Partial<CatalogueFilters>
}

export const EMPTY_FILTERS: CatalogueFilters = {
    types: [],
    generations: [],
    series: [],
    attack: 0,
    defense: 0,
    stamina: 0,
    minWeightText: '',
    maxWeightText: '',
    ownership: 'all',
}

export const OWNERSHIP_LABELS: Record<Ownership, string> = {
    all: 'All',
    owned: 'Owned',
    missing: 'Not owned',
}

function isAccepted<Value>(acceptedValues: readonly Value[], value: Value): boolean {
    return acceptedValues.length === 0 || acceptedValues.includes(value)
}

/** A part without a weight is outside every weight range. */
export function filterCatalogue(
    index: CatalogueSearchIndex,
    filters: CatalogueFilters,
    ownedQuantities: ReadonlyMap<string, number>,
): CatalogueSearchIndex {
    const minWeightG = parseWeight(filters.minWeightText)
    const maxWeightG = parseWeight(filters.maxWeightText)
    const isInWeightRange = ({ weightG }: CatalogPart) =>
        weightG === null
            ? minWeightG === null && maxWeightG === null
            : weightG >= (minWeightG ?? 0) && weightG <= (maxWeightG ?? Infinity)
    return index.filter(
        ({ item: part }) =>
            isAccepted(filters.types, part.type) &&
            isAccepted(filters.generations, part.generation) &&
            isAccepted(filters.series, part.series) &&
            part.attack >= filters.attack &&
            part.defense >= filters.defense &&
            part.stamina >= filters.stamina &&
            isInWeightRange(part) &&
            (filters.ownership === 'all' ||
                ownedQuantities.has(part.id) === (filters.ownership === 'owned')),
    )
}

/** Returns the message for the upper bound of the weight range, or undefined. */
export function validateMaxWeight(filters: CatalogueFilters): string | undefined {
    const minWeightG = parseWeight(filters.minWeightText) ?? 0
    return (parseWeight(filters.maxWeightText) ?? Infinity) < minWeightG
        ? `Enter ${minWeightG} g or more`
        : validateWeightFormat(filters.maxWeightText)
}

function formatWeightRange(filters: CatalogueFilters): string | null {
    const minWeightG = parseWeight(filters.minWeightText)
    const maxWeightG = parseWeight(filters.maxWeightText)
    if (maxWeightG === null) {
        return minWeightG === null ? null : `From ${minWeightG} g`
    }
    return minWeightG === null ? `Up to ${maxWeightG} g` : `${minWeightG}–${maxWeightG} g`
}

export function listActiveFilters(filters: CatalogueFilters): ActiveFilter[] {
    const { types, generations, series, ownership } = filters
    const weightLabel = formatWeightRange(filters)
    return compact([
        ownership !== 'all' && {
            key: 'ownership',
            label: OWNERSHIP_LABELS[ownership],
            removal: { ownership: 'all' as const },
        },
        ...types.map(type => ({
            key: `type:${type}`,
            label: PART_TYPE_LABELS[type].singular,
            removal: { types: without(types, type) },
        })),
        ...series.map(seriesName => ({
            key: `series:${seriesName}`,
            label: seriesName,
            removal: { series: without(series, seriesName) },
        })),
        ...generations.map(generation => ({
            key: `generation:${generation}`,
            label: `${generation} generation`,
            removal: { generations: without(generations, generation) },
        })),
        ...RATING_NAMES.filter(ratingName => filters[ratingName] > 0).map(ratingName => ({
            key: ratingName,
            label: `${RATING_LABELS[ratingName].full} ${filters[ratingName]}+`,
            removal: { [ratingName]: 0 },
        })),
        weightLabel !== null && {
            key: 'weight',
            label: weightLabel,
            removal: { minWeightText: '', maxWeightText: '' },
        },
    ])
}

/** Lists the series of the chosen generations. A chosen series stays listed, to be switched off. */
export function listSeriesChoices(
    allSeries: readonly CatalogueSeries[],
    filters: CatalogueFilters,
): string[] {
    const offeredSeries = allSeries.filter(
        ({ generation, name }) =>
            isAccepted(filters.generations, generation) || filters.series.includes(name),
    )
    return uniq(offeredSeries.map(({ name }) => name))
}
