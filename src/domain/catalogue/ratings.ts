import { LIMITS } from '@ripline/domain/limits.generated'
import type { CatalogPart } from '@ripline/types/records'

export const RATING_NAMES = ['attack', 'defense', 'stamina'] as const

export type RatingName = (typeof RATING_NAMES)[number]

export const RATING_LABELS: Record<RatingName, { full: string; short: string }> = {
    attack: { full: 'Attack', short: 'ATK' },
    defense: { full: 'Defense', short: 'DEF' },
    stamina: { full: 'Stamina', short: 'STA' },
}

export const MAX_RATING = LIMITS.Rating.maximum

export const RATING_BASIS_NOTES: Record<CatalogPart['ratingBasis'], string> = {
    published: 'Ratings are the maker’s published figures, scaled to 0–10.',
    derived: 'Based on the part’s class or a similar part, not on official figures.',
    'model-labelled': 'An AI model’s estimate, not official figures.',
}

export function hasEstimatedRatings({ ratingBasis }: CatalogPart): boolean {
    return ratingBasis !== 'published'
}

/** Marks an estimate: "≈7". */
export function formatRating(part: CatalogPart, ratingName: RatingName): string {
    return `${hasEstimatedRatings(part) ? '≈' : ''}${part[ratingName]}`
}
