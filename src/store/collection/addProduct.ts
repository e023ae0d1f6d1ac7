import countBy from 'lodash/countBy'
import mapValues from 'lodash/mapValues'
import xor from 'lodash/xor'

import {
    type BoxContents,
    listBoxedParts,
    listComboTops,
} from '@ripline/domain/catalogue/productSearch'
import { suggestComboName } from '@ripline/domain/combos/comboName'
import { selectCombos } from '@ripline/store/combos/comboSelectors'
import type { AppThunk } from '@ripline/store/types'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import { stageCatalogPart } from './addCatalogPart'

/**
 * Adds the parts of a box and, with `shouldCreateCombos`, a combo for each top that the player has
 * not built yet. Resolves to the number of new combos.
 */
export const addProduct = (
    contents: BoxContents,
    shouldCreateCombos: boolean,
): AppThunk<Promise<number>> =>
    saveRecords((transaction, state) => {
        const ownedPartIdsByCatalogPartId = mapValues(
            countBy(listBoxedParts(contents), part => part.id),
            (quantity, partId) => stageCatalogPart(transaction, state, partId, quantity).id,
        )
        if (!shouldCreateCombos) {
            return 0
        }
        const existingCombos = selectCombos(state)
        const builtPartIds = existingCombos.map(combo => combo.partIds)
        for (const { parts } of listComboTops(contents)) {
            const partIds = parts.flatMap(part => ownedPartIdsByCatalogPartId[part.id] ?? [])
            if (builtPartIds.every(otherIds => xor(otherIds, partIds).length > 0)) {
                builtPartIds.push(partIds)
                transaction.create('combos', {
                    name: suggestComboName(parts),
                    partIds,
                    isFavorite: false,
                    isIncomplete: false,
                    notes: '',
                })
            }
        }
        return builtPartIds.length - existingCombos.length
    })
