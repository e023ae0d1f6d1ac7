import { memoizeByReference } from '@ripline/domain/memoizeByReference'
import { createSearchMatcher, getLabelKey, getSearchKey } from '@ripline/domain/text'
import type { Match, Opponent } from '@ripline/types/records'

export interface MatchFilters {
    opponentId?: string
    /** Also accepts a match in which the combo fought one of the battles. */
    comboId?: string
    /** Compared ignoring case and spaces. */
    eventName?: string
}

export const getEventKey = memoizeByReference((match: Match) => getLabelKey(match.eventName ?? ''))

const getMatchSearchKey = memoizeByReference((match: Match) =>
    [
        match.notes,
        match.eventName ?? '',
        match.opponentComboText,
        ...match.battles.map(battle => battle.opponentComboText),
    ]
        .map(getSearchKey)
        .join(' '),
)

const getOpponentSearchKey = memoizeByReference((opponent: Opponent) => getSearchKey(opponent.name))

function hasCombo(match: Match, comboId: string): boolean {
    return match.myComboId === comboId || match.battles.some(battle => battle.myComboId === comboId)
}

export function filterMatches<Item extends Match>(
    matches: readonly Item[],
    { opponentId, comboId, eventName }: MatchFilters,
): Item[] {
    const eventKey = eventName && getLabelKey(eventName)
    return matches.filter(
        match =>
            (!opponentId || match.opponentId === opponentId) &&
            (!comboId || hasCombo(match, comboId)) &&
            (!eventKey || getEventKey(match) === eventKey),
    )
}

/** Searches the notes, the event, the opponent's name and the opponent's combos. */
export function searchMatches<Item extends Match>(
    matches: readonly Item[],
    opponentsById: ReadonlyMap<string, Opponent>,
    query: string,
): readonly Item[] {
    if (query.trim() === '') {
        return matches
    }
    const matchesQuery = createSearchMatcher(query)
    return matches.filter(match => {
        const opponent = opponentsById.get(match.opponentId)
        const opponentKey = opponent ? getOpponentSearchKey(opponent) : ''
        return matchesQuery(`${opponentKey} ${getMatchSearchKey(match)}`)
    })
}
