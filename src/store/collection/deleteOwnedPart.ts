import isEqual from 'lodash/isEqual'
import without from 'lodash/without'

import type { RecordTransaction } from '@ripline/domain/records/RecordTransaction'
import type { AppThunk, RootState } from '@ripline/store/types'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { Combo, OwnedPart } from '@ripline/types/records'

import { selectCombosUsingPart } from './partUsageSelectors'

/** The part and the combos that used it, as they were before the deletion. */
export interface PartDeletion {
    ownedPart: OwnedPart
    combos: Combo[]
}

/** Deletes the part, removes it from its combos and marks them incomplete. */
export function stagePartDeletion(
    transaction: RecordTransaction,
    state: RootState,
    ownedPart: OwnedPart,
): PartDeletion {
    const combos = selectCombosUsingPart(state, ownedPart.id)
    for (const combo of combos) {
        const partIds = without(combo.partIds, ownedPart.id)
        transaction.update('combos', combo, { partIds, isIncomplete: true })
    }
    transaction.remove('ownedParts', ownedPart)
    return { ownedPart: selectRecordById(state, 'ownedParts', ownedPart.id) ?? ownedPart, combos }
}

export const deleteOwnedPart = (ownedPart: OwnedPart): AppThunk<Promise<PartDeletion>> =>
    saveRecords((transaction, state) => stagePartDeletion(transaction, state, ownedPart))

/** Undoes a deletion. A combo that has since been deleted or given other parts is left alone. */
export const restoreOwnedPart = ({ ownedPart, combos }: PartDeletion): AppThunk<Promise<void>> =>
    saveRecords((transaction, state) => {
        transaction.update('ownedParts', ownedPart)
        for (const { id, partIds, isIncomplete } of combos) {
            const currentCombo = selectRecordById(state, 'combos', id)
            if (currentCombo && isEqual(currentCombo.partIds, without(partIds, ownedPart.id))) {
                transaction.update('combos', currentCombo, { partIds, isIncomplete })
            }
        }
    })
