import {
    getOwnedPartFields,
    type OwnedPartFormValues,
} from '@ripline/domain/collection/ownedPartForm'
import type { AppThunk } from '@ripline/store/types'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { OwnedPart } from '@ripline/types/records'

import { selectCombosUsingPart } from './partUsageSelectors'

export const addCustomPart = (values: OwnedPartFormValues): AppThunk<Promise<OwnedPart>> =>
    saveRecords(transaction => transaction.create('ownedParts', getOwnedPartFields(values, null)))

/** The type stays while a combo uses the part, because a combo holds one part of each type. */
export const updateOwnedPart = (
    ownedPart: OwnedPart,
    values: OwnedPartFormValues,
): AppThunk<Promise<OwnedPart>> =>
    saveRecords((transaction, state) => {
        const { customType, ...fields } = getOwnedPartFields(values, ownedPart.catalogPartId)
        const isTypeLocked = selectCombosUsingPart(state, ownedPart.id).length > 0
        return transaction.update(
            'ownedParts',
            ownedPart,
            isTypeLocked ? fields : { ...fields, customType },
        )
    })
