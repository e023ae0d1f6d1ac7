import type { AppThunk } from '@ripline/store/types'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { OwnedPart } from '@ripline/types/records'

import { selectAddableQuantity, stageCatalogPart } from './addCatalogPart'
import { stagePartDeletion } from './deleteOwnedPart'

/** Resolves to null, and changes nothing, when the part's quantity is at its maximum. */
export const addOnePart = (catalogPartId: string): AppThunk<Promise<OwnedPart | null>> =>
    saveRecords((transaction, state) =>
        selectAddableQuantity(state, catalogPartId) > 0
            ? stageCatalogPart(transaction, state, catalogPartId, 1)
            : null,
    )

/** Lowers the quantity by one, and deletes the part when none is left. */
export const undoPartAddition = (ownedPartId: string): AppThunk<Promise<void>> =>
    saveRecords((transaction, state) => {
        const ownedPart = selectRecordById(state, 'ownedParts', ownedPartId)
        if (!ownedPart) {
            return
        }
        if (ownedPart.quantity > 1) {
            transaction.update('ownedParts', ownedPart, { quantity: ownedPart.quantity - 1 })
        } else {
            stagePartDeletion(transaction, state, ownedPart)
        }
    })
