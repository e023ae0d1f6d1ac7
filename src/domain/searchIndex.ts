import { getSearchKey } from './text'

/** Search keys contain no space, so a space marks both ends of a term. */
const TERM_DELIMITER = ' '

/** Items with their search keys, computed once, so that a keystroke only compares strings. */
export type SearchIndex<Item> = readonly { item: Item; searchKey: string }[]

export function createSearchIndex<Item>(
    items: readonly Item[],
    listTerms: (item: Item) => readonly string[],
): SearchIndex<Item> {
    return items.map(item => ({
        item,
        searchKey: ['', ...listTerms(item).map(getSearchKey), ''].join(TERM_DELIMITER),
    }))
}

/**
 * Returns the items that contain every word of `query`: first those with a term equal to it, then
 * those with a term that starts with it, then the rest. Each rank keeps the order of `index`.
 */
export function querySearchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
    const wordKeys = query.split(/\s+/).map(getSearchKey).filter(Boolean)
    if (wordKeys.length === 0) {
        return index.map(({ item }) => item)
    }
    const prefixKey = TERM_DELIMITER + wordKeys.join('')
    const exactKey = prefixKey + TERM_DELIMITER
    const exactMatches: Item[] = []
    const prefixMatches: Item[] = []
    const otherMatches: Item[] = []
    const candidates = wordKeys.reduce(
        (entries, wordKey) => entries.filter(({ searchKey }) => searchKey.includes(wordKey)),
        index,
    )
    for (const { item, searchKey } of candidates) {
        if (searchKey.includes(exactKey)) {
            exactMatches.push(item)
        } else if (searchKey.includes(prefixKey)) {
            prefixMatches.push(item)
        } else {
            otherMatches.push(item)
        }
    }
    return exactMatches.concat(prefixMatches, otherMatches)
}
