import uniqBy from 'lodash/uniqBy'

import {
    type CatalogueSearchIndex,
    searchCatalogue,
} from '@ripline/domain/catalogue/catalogueSearch'
import { createSearchMatcher, getLabelKey, getSearchKey } from '@ripline/domain/text'
import type { Match } from '@ripline/types/records'

const MAX_BLADE_SUGGESTION_COUNT = 20

export interface ComboSuggestion {
    text: string
    /** "Played before", or the generation and series of a catalogue blade. */
    description: string
}

/** Puts `items` in the order in which their ids first occur in `usedIds`. Unused items follow. */
export function sortByFirstUse<Item extends { id: string }>(
    items: readonly Item[],
    usedIds: readonly (string | null)[],
): Item[] {
    const unusedItemsById = new Map(items.map(item => [item.id, item]))
    const usedItems: Item[] = []
    for (const id of usedIds) {
        const item = id === null ? undefined : unusedItemsById.get(id)
        if (item) {
            usedItems.push(item)
            unusedItemsById.delete(item.id)
        }
    }
    return [...usedItems, ...unusedItemsById.values()]
}

/** Returns the distinct combos that an opponent played in `matches`, in their order. */
export function listPlayedComboTexts(
    matches: readonly Pick<Match, 'opponentComboText' | 'battles'>[],
): string[] {
    const texts = matches.flatMap(match =>
        [match, ...match.battles].map(({ opponentComboText }) => opponentComboText),
    )
    return uniqBy(texts.filter(Boolean), getLabelKey)
}

/** Suggests the `playedTexts` that match `query`, then catalogue blades once `query` has text. */
export function suggestOpponentCombos(
    playedTexts: readonly string[],
    catalogueIndex: CatalogueSearchIndex,
    query: string,
): ComboSuggestion[] {
    const matchesQuery = createSearchMatcher(query)
    const playedSuggestions = playedTexts
        .filter(text => matchesQuery(getSearchKey(text)))
        .map(text => ({ text, description: 'Played before' }))
    const bladeSuggestions = (query.trim() === '' ? [] : searchCatalogue(catalogueIndex, query))
        .filter(part => part.type === 'blade')
        .slice(0, MAX_BLADE_SUGGESTION_COUNT)
        .map(part => ({ text: part.name, description: `${part.generation} · ${part.series}` }))
    return uniqBy([...playedSuggestions, ...bladeSuggestions], ({ text }) => getLabelKey(text))
}
