import uniq from 'lodash/uniq'

import { type AssembledCombo, getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { formatCount, joinDetails } from '@ripline/domain/format'
import type { Battle, Match, Opponent } from '@ripline/types/records'

type CombosById = ReadonlyMap<string, AssembledCombo>

export function getOpponentLabel(
    opponentsById: ReadonlyMap<string, Opponent>,
    opponentId: string,
): string {
    return opponentsById.get(opponentId)?.name ?? 'Deleted opponent'
}

/** Returns the distinct combos that the player used in `battles`, in order of first use. */
export function listBattleComboIds(battles: readonly Battle[]): string[] {
    return uniq(battles.flatMap(battle => battle.myComboId ?? []))
}

/** Names the player's side of a match: the combo, "3 combos", "No combo" or "Deleted combo". */
export function getMatchComboLabel(
    combosById: CombosById,
    { myComboId, isComboDeleted, battles }: Pick<Match, 'myComboId' | 'isComboDeleted' | 'battles'>,
): string {
    const comboCount = listBattleComboIds(battles).length
    return comboCount > 1
        ? formatCount(comboCount, 'combo')
        : getComboLabel(combosById, myComboId, isComboDeleted)
}

/** Formats "Phoenix Wing 1-60R vs Wizard Rod", or "3 combos · 5 battles" for several combos. */
export function formatMatchup(combosById: CombosById, match: Match): string {
    const comboLabel = getMatchComboLabel(combosById, match)
    if (listBattleComboIds(match.battles).length > 1) {
        return joinDetails([comboLabel, formatCount(match.battles.length, 'battle')])
    }
    return match.opponentComboText ? `${comboLabel} vs ${match.opponentComboText}` : comboLabel
}

export function formatScore({ myPoints, theirPoints }: Pick<Match, 'myPoints' | 'theirPoints'>) {
    return `${myPoints}–${theirPoints}`
}
