import { createSearchMatcher, getSearchKey } from '@ripline/domain/text'

import type { AssembledCombo } from './assembledCombo'

/** Keeps the combos whose name, or the name, code or alias of a part, matches `query`. */
export function searchCombos<Item extends AssembledCombo>(
    combos: readonly Item[],
    query: string,
): Item[] {
    const matchesQuery = createSearchMatcher(query)
    return combos.filter(({ combo, parts }) => {
        const partTerms = parts.flatMap(({ name, catalogPart }) => [
            name,
            catalogPart?.code ?? '',
            ...(catalogPart?.aliases ?? []),
        ])
        return matchesQuery([combo.name, ...partTerms].map(getSearchKey).join(' '))
    })
}
