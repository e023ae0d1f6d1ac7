import { compareBestFirst } from '@ripline/domain/matches/resultCounts'
import { compareOldestFirst } from '@ripline/domain/records/recordOrder'

import { type ComboSummary, getUseCount } from './comboSummary'

export type ComboSortKey = 'newest' | 'best' | 'mostUsed'

type Comparator = (left: ComboSummary, right: ComboSummary) => number

const COMPARATORS: Record<ComboSortKey, Comparator> = {
    newest: (left, right) => compareOldestFirst(right.combo, left.combo),
    best: (left, right) => compareBestFirst(left.resultCounts, right.resultCounts),
    mostUsed: (left, right) => getUseCount(right) - getUseCount(left),
}

/** Sorts favourites first, then by `sortKey`, then the newest first. */
export function sortCombos(combos: readonly ComboSummary[], sortKey: ComboSortKey): ComboSummary[] {
    return [...combos].sort(
        (left, right) =>
            Number(right.combo.isFavorite) - Number(left.combo.isFavorite) ||
            COMPARATORS[sortKey](left, right) ||
            COMPARATORS.newest(left, right),
    )
}
