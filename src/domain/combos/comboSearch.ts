import { listCollectionSearchTerms } from '@ripline/domain/collection/collectionSearch'
import { createSearchMatcher, getSearchKey } from '@ripline/domain/text'

import type { AssembledCombo } from './assembledCombo'
import { formatComboNotation } from './comboName'

/** Searches by a combo's name, its notation ("9-60B"), or the name, code or alias of a part. */
export function searchCombos<Item extends AssembledCombo>(
    combos: readonly Item[],
    query: string,
): Item[] {
    const matchesQuery = createSearchMatcher(query)
    return combos.filter(({ combo, parts }) => {
        const terms = [
            combo.name,
            formatComboNotation(parts),
            ...parts.flatMap(listCollectionSearchTerms),
        ]
        return matchesQuery(terms.map(getSearchKey).join(' '))
    })
}
