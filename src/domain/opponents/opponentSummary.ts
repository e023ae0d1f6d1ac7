import { countResults, type ResultCounts } from '@ripline/domain/matches/resultCounts'
import type { Local, Match, Opponent } from '@ripline/types/records'

/** An opponent with the player's head-to-head record. */
export interface OpponentSummary {
    id: string
    opponent: Local<Opponent>
    matchCount: number
    resultCounts: ResultCounts
    /** Null for an opponent who has only been scouted. */
    lastMatch: Match | null
}

/** `matches` are those against `opponent`, newest first. */
export function summarizeOpponent(
    opponent: Local<Opponent>,
    matches: readonly Match[],
): OpponentSummary {
    return {
        id: opponent.id,
        opponent,
        matchCount: matches.length,
        resultCounts: countResults(matches),
        lastMatch: matches[0] ?? null,
    }
}
