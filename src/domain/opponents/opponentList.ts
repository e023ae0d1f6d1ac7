import sortBy from 'lodash/sortBy'

import { compareBestFirst, invertCounts } from '@ripline/domain/matches/resultCounts'
import { compareMatchesNewestFirst, compareOldestFirst } from '@ripline/domain/records/recordOrder'
import { compareNames, createSearchMatcher, getSearchKey } from '@ripline/domain/text'

import type { OpponentSummary } from './opponentSummary'

type OpponentSortKey = 'lastPlayed' | 'mostPlayed' | 'toughest' | 'name'

type Comparator = (left: OpponentSummary, right: OpponentSummary) => number

/** Opponents without a match follow the others, the last added first. */
const compareLastPlayed: Comparator = (left, right) =>
    left.lastMatch && right.lastMatch
        ? compareMatchesNewestFirst(left.lastMatch, right.lastMatch)
        : right.matchCount - left.matchCount || compareOldestFirst(right.opponent, left.opponent)

const COMPARATORS: Record<OpponentSortKey, Comparator> = {
    lastPlayed: compareLastPlayed,
    mostPlayed: (left, right) => right.matchCount - left.matchCount,
    toughest: (left, right) =>
        compareBestFirst(invertCounts(left.resultCounts), invertCounts(right.resultCounts)),
    name: (left, right) => compareNames(left.opponent.name, right.opponent.name),
}

export function sortOpponents(
    summaries: readonly OpponentSummary[],
    sortKey: OpponentSortKey,
): OpponentSummary[] {
    return [...summaries].sort(
        (left, right) => COMPARATORS[sortKey](left, right) || compareLastPlayed(left, right),
    )
}

/** Names that start with `query` come first: "le" lists Leo before Elena. */
export function searchOpponents(
    summaries: readonly OpponentSummary[],
    query: string,
): OpponentSummary[] {
    const matchesQuery = createSearchMatcher(query)
    const queryKey = getSearchKey(query)
    return sortBy(
        summaries.filter(({ opponent }) => matchesQuery(getSearchKey(opponent.name))),
        ({ opponent }) => !getSearchKey(opponent.name).startsWith(queryKey),
    )
}
