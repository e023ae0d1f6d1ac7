import sortBy from 'lodash/sortBy'

import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { PART_TYPES } from '@ripline/domain/partTypes'
import type { Combo, Local } from '@ripline/types/records'

/** A combo with its parts from the collection. */
export interface AssembledCombo {
    id: string
    combo: Local<Combo>
    /** In slot order, without the parts that have left the collection. */
    parts: CollectionPart[]
    isIncomplete: boolean
    totalWeightG: number | null
}

/** Returns the sum of the weights, or null when there is no part or a weight is missing. */
export function calculateTotalWeight(parts: readonly { weightG: number | null }[]): number | null {
    let totalWeightG = 0
    for (const { weightG } of parts) {
        if (weightG === null) {
            return null
        }
        totalWeightG += weightG
    }
    return parts.length === 0 ? null : totalWeightG
}

export function assembleCombo(
    combo: Local<Combo>,
    collectionPartsById: ReadonlyMap<string, CollectionPart>,
): AssembledCombo {
    const parts = sortBy(
        combo.partIds.flatMap(partId => collectionPartsById.get(partId) ?? []),
        part => PART_TYPES.indexOf(part.type),
    )
    return {
        id: combo.id,
        combo,
        parts,
        isIncomplete: combo.isIncomplete || parts.length < combo.partIds.length,
        totalWeightG: calculateTotalWeight(parts),
    }
}

/** Names the combo of a match, a battle or a session, which may have none or a deleted one. */
export function getComboLabel(
    combosById: ReadonlyMap<string, AssembledCombo>,
    comboId: string | null,
    isComboDeleted = false,
): string {
    if (comboId === null) {
        return isComboDeleted ? 'Deleted combo' : 'No combo'
    }
    return combosById.get(comboId)?.combo.name ?? 'Deleted combo'
}
