import sortedLastIndex from 'lodash/sortedLastIndex'

import type { CatalogPart, PartType } from '@ripline/types/records'

/** The known weights of each type, ascending. */
export type WeightScale = Record<PartType, number[]>

export function createWeightScale(parts: readonly CatalogPart[]): WeightScale {
    const scale: WeightScale = { blade: [], ratchet: [], bit: [], other: [] }
    for (const { type, weightG } of parts) {
        if (weightG !== null) {
            scale[type].push(weightG)
        }
    }
    Object.values(scale).forEach(weights => weights.sort((left, right) => left - right))
    return scale
}

/**
 * Returns the share of its type that weighs no more than `part`, or 0 without a weight. A linear
 * scale would flatten most bars: a few bits include a disc and weigh twenty times the median.
 */
export function getWeightFraction(scale: WeightScale, { type, weightG }: CatalogPart): number {
    return weightG === null ? 0 : sortedLastIndex(scale[type], weightG) / scale[type].length
}
