import sortBy from 'lodash/sortBy'

import { getNameSortKey } from '@ripline/domain/catalogue/catalogueOrder'
import { type ComboSummary, getUseCount } from '@ripline/domain/combos/comboSummary'
import { PART_TYPES } from '@ripline/domain/partTypes'
import type { PartType } from '@ripline/types/records'

import type { CollectionPart } from './collectionPart'

export interface CollectionEntry extends CollectionPart {
    comboCount: number
    /** The matches and launches of its combos. */
    useCount: number
}

export type CollectionSort = 'name' | 'newest' | 'weight' | 'use'

export type CollectionListItem =
    | { kind: 'header'; key: string; type: PartType; partCount: number }
    | { kind: 'part'; key: string; entry: CollectionEntry; isFirst: boolean; isLast: boolean }

/** Ascending keys. A missing weight sorts last. */
const SORT_KEY_GETTERS: Record<CollectionSort, ((entry: CollectionEntry) => number)[]> = {
    name: [],
    newest: [({ ownedPart }) => -Date.parse(ownedPart.createdAt)],
    weight: [({ weightG }) => (weightG === null ? Infinity : -weightG)],
    use: [({ useCount }) => -useCount, ({ comboCount }) => -comboCount],
}

export function buildCollectionEntries(
    parts: readonly CollectionPart[],
    comboSummaries: readonly ComboSummary[],
): CollectionEntry[] {
    const entriesById = new Map(
        parts.map(part => [part.id, { ...part, comboCount: 0, useCount: 0 }]),
    )
    for (const summary of comboSummaries) {
        for (const entry of summary.parts.flatMap(part => entriesById.get(part.id) ?? [])) {
            entry.comboCount += 1
            entry.useCount += getUseCount(summary)
        }
    }
    return [...entriesById.values()]
}

/** Ties are ordered by name. */
export function sortCollection(
    entries: readonly CollectionEntry[],
    sort: CollectionSort,
): CollectionEntry[] {
    return sortBy(entries, [...SORT_KEY_GETTERS[sort], ({ name }) => getNameSortKey(name)])
}

/** Returns a header and the rows of each type that has parts, in the order of `entries`. */
export function groupCollectionByType(entries: readonly CollectionEntry[]): CollectionListItem[] {
    return PART_TYPES.flatMap((type): CollectionListItem[] => {
        const typeEntries = entries.filter(entry => entry.type === type)
        const rows = typeEntries.map((entry, index) => ({
            kind: 'part' as const,
            key: entry.id,
            entry,
            isFirst: index === 0,
            isLast: index === typeEntries.length - 1,
        }))
        return rows.length === 0
            ? []
            : [{ kind: 'header', key: type, type, partCount: rows.length }, ...rows]
    })
}
