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
    derived: 'No figures are published. These are estimated from its class or a similar part.',
    'model-labelled': 'No figures are published. These are estimated by an AI model.',
}

export function hasEstimatedRatings({ ratingBasis }: CatalogPart): boolean {
    return ratingBasis !== 'published'
}
