import { LIMITS } from '@ripline/domain/limits.generated'
import type { RecordTransaction } from '@ripline/domain/records/RecordTransaction'
import type { AppThunk, RootState } from '@ripline/store/types'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { OwnedPart } from '@ripline/types/records'

import { selectOwnedPartsByCatalogPartId } from './collectionSelectors'

/** Returns how many more of a part its entry can hold. */
export function selectAddableQuantity(state: RootState, catalogPartId: string): number {
    const ownedPart = selectOwnedPartsByCatalogPartId(state, catalogPartId).at(0)
    return LIMITS.OwnedPart.quantity.maximum - (ownedPart?.quantity ?? 0)
}

/** Adds `quantity` of a part, or raises the quantity of its entry. Call it once per part. */
export function stageCatalogPart(
    transaction: RecordTransaction,
    state: RootState,
    catalogPartId: string,
    quantity: number,
): OwnedPart {
    const ownedPart = selectOwnedPartsByCatalogPartId(state, catalogPartId).at(0)
    const totalQuantity = Math.min(
        (ownedPart?.quantity ?? 0) + quantity,
        LIMITS.OwnedPart.quantity.maximum,
    )
    if (ownedPart) {
        return transaction.update('ownedParts', ownedPart, { quantity: totalQuantity })
    }
    return transaction.create('ownedParts', {
        catalogPartId,
        customName: null,
        customType: null,
        customSeries: null,
        customWeightG: null,
        quantity: totalQuantity,
        notes: '',
    })
}

export const addCatalogPart = (catalogPartId: string, quantity = 1): AppThunk<Promise<OwnedPart>> =>
    saveRecords((transaction, state) =>
        stageCatalogPart(transaction, state, catalogPartId, quantity),
    )
