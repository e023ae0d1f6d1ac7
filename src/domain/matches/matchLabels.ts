import { type AssembledCombo, getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { formatCount, joinDetails } from '@ripline/domain/format'
import type { Match, Opponent } from '@ripline/types/records'

import { listBattleComboIds, listOpponentComboTexts } from './battleCombos'
import type { Score } from './battleScoring'
import { formatResultCounts, type ResultCounts } from './resultCounts'

type CombosById = ReadonlyMap<string, AssembledCombo>

export function getOpponentLabel(
    opponentsById: ReadonlyMap<string, Opponent>,
    opponentId: string,
): string {
    return opponentsById.get(opponentId)?.name ?? 'Deleted opponent'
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
    const opponentComboCount = listOpponentComboTexts(match.battles).length
    const opponentComboLabel =
        opponentComboCount > 1 ? formatCount(opponentComboCount, 'combo') : match.opponentComboText
    return opponentComboLabel ? `${comboLabel} vs ${opponentComboLabel}` : comboLabel
}

export function formatScore({ myPoints, theirPoints }: Score): string {
    return `${myPoints}–${theirPoints}`
}

/** Formats "You lead 5–3", "You trail 1–2", "Level at 2–2" or "First match". */
export function formatHeadToHead(counts: ResultCounts): string {
    const { winCount, lossCount, drawCount } = counts
    if (winCount + lossCount + drawCount === 0) {
        return 'First match'
    }
    if (winCount === lossCount) {
        return `Level at ${formatResultCounts(counts)}`
    }
    return `You ${winCount > lossCount ? 'lead' : 'trail'} ${formatResultCounts(counts)}`
}
