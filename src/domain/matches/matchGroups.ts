import groupBy from 'lodash/groupBy'

import type { Local, Match } from '@ripline/types/records'

import { getEventKey } from './matchFilters'
import { countResults, type ResultCounts } from './resultCounts'

/** Matches that share an event, named and dated by the newest of them. */
interface MatchGroup {
    key: string
    date: string
    /** Empty for matches without an event. */
    eventName: string
    resultCounts: ResultCounts
    matches: Local<Match>[]
}

export type MatchListItem =
    | { type: 'header'; key: string; group: MatchGroup }
    | { type: 'match'; key: string; match: Local<Match>; isFirst: boolean; isLast: boolean }

/** `getKey` must not return an integer, which would reorder the groups. */
function groupMatches(
    matches: readonly Local<Match>[],
    getKey: (match: Match) => string,
): MatchGroup[] {
    return Object.entries(groupBy(matches, getKey)).map(([key, groupedMatches]) => {
        const { date, eventName } = groupedMatches[0]!
        return {
            key,
            date,
            eventName: eventName ?? '',
            resultCounts: countResults(groupedMatches),
            matches: groupedMatches,
        }
    })
}

/** Returns a header and the rows of each day and event. `matches` are newest first. */
export function buildMatchListItems(matches: readonly Local<Match>[]): MatchListItem[] {
    return groupMatches(matches, match => `${match.date}/${getEventKey(match)}`).flatMap(group => [
        { type: 'header' as const, key: group.key, group },
        ...group.matches.map((match, index) => ({
            type: 'match' as const,
            key: match.id,
            match,
            isFirst: index === 0,
            isLast: index === group.matches.length - 1,
        })),
    ])
}

/** Returns one group for each named event, the last played first. `matches` are newest first. */
export function listEvents(matches: readonly Local<Match>[]): MatchGroup[] {
    return groupMatches(
        matches.filter(match => match.eventName),
        match => `event/${getEventKey(match)}`,
    )
}
