import { formatWeight } from '@ripline/domain/format'
import type { CatalogPart } from '@ripline/types/records'

import { formatRating, MAX_RATING, RATING_LABELS, RATING_NAMES, type RatingName } from './ratings'

export const MIN_COMPARED_PART_COUNT = 2
export const MAX_COMPARED_PART_COUNT = 3

export interface ComparisonCell {
    part: CatalogPart
    valueText: string
    /** From 0 to 1. */
    fraction: number
    /** True for every part that shares the highest value. */
    isHighest: boolean
}

export interface ComparisonRow {
    attribute: RatingName | 'weight'
    label: string
    cells: ComparisonCell[]
}

function compareRating(parts: readonly CatalogPart[], ratingName: RatingName): ComparisonRow {
    const highestRating = Math.max(...parts.map(part => part[ratingName]))
    return {
        attribute: ratingName,
        label: RATING_LABELS[ratingName].full,
        cells: parts.map(part => ({
            part,
            valueText: formatRating(part, ratingName),
            fraction: part[ratingName] / MAX_RATING,
            isHighest: part[ratingName] === highestRating,
        })),
    }
}

function compareWeight(parts: readonly CatalogPart[]): ComparisonRow {
    const highestWeightG = Math.max(...parts.map(part => part.weightG ?? 0))
    return {
        attribute: 'weight',
        label: 'Weight',
        cells: parts.map(part => ({
            part,
            valueText: formatWeight(part.weightG),
            fraction: part.weightG ? part.weightG / highestWeightG : 0,
            isHighest: part.weightG === highestWeightG,
        })),
    }
}

export function compareParts(parts: readonly CatalogPart[]): ComparisonRow[] {
    return [...RATING_NAMES.map(name => compareRating(parts, name)), compareWeight(parts)]
}

/** Ratings share a scale only within one generation and kind. */
export function hasSameRatingScale(left: CatalogPart, right: CatalogPart): boolean {
    return left.generation === right.generation && left.kind === right.kind
}
