import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'

import {
    type CatalogueSearchIndex,
    searchCatalogue,
} from '@ripline/domain/catalogue/catalogueSearch'
import { createSearchMatcher, getLabelKey, getSearchKey } from '@ripline/domain/text'
import type { CatalogPart, Match } from '@ripline/types/records'

const MAX_BLADE_SUGGESTION_COUNT = 20

export interface ComboSuggestion {
    text: string
    /** Null for a combo that the opponent played before. */
    catalogPart: CatalogPart | null
}

interface SuggestionSources {
    /** What this opponent played, the last first. */
    playedTexts: readonly string[]
    /** The search keys of what any opponent played recently. */
    recentComboKeys: readonly string[]
    catalogueIndex: CatalogueSearchIndex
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

/** Returns the distinct combos that opponents played in `matches`, in their order. */
export function listPlayedComboTexts(
    matches: readonly Pick<Match, 'opponentComboText' | 'battles'>[],
): string[] {
    const texts = matches.flatMap(match =>
        [match, ...match.battles].map(({ opponentComboText }) => opponentComboText),
    )
    return uniqBy(texts.filter(Boolean), getLabelKey)
}

/** Lists the blades that the player met recently before the others. */
function searchBlades({ recentComboKeys, catalogueIndex }: SuggestionSources, query: string) {
    const blades = searchCatalogue(catalogueIndex, query)
        .filter(part => part.type === 'blade')
        .slice(0, MAX_BLADE_SUGGESTION_COUNT)
    return sortBy(blades, blade => {
        const bladeKey = getSearchKey(blade.name)
        return !recentComboKeys.some(comboKey => comboKey.startsWith(bladeKey))
    })
}

/** Suggests the `playedTexts` that match `query`, then catalogue blades once `query` has text. */
export function suggestOpponentCombos(
    sources: SuggestionSources,
    query: string,
): ComboSuggestion[] {
    const matchesQuery = createSearchMatcher(query)
    const playedTexts = sources.playedTexts.filter(text => matchesQuery(getSearchKey(text)))
    const blades = query.trim() === '' ? [] : searchBlades(sources, query)
    return uniqBy(
        [
            ...playedTexts.map(text => ({ text, catalogPart: null })),
            ...blades.map(catalogPart => ({ text: catalogPart.name, catalogPart })),
        ],
        ({ text }) => getLabelKey(text),
    )
}
