import { type AssembledCombo, getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { formatDay } from '@ripline/domain/dates'
import { formatCount, joinDetails } from '@ripline/domain/format'
import type { Match, Opponent } from '@ripline/types/records'

import { type BattleCombos, listBattleComboIds, listOpponentComboTexts } from './battleCombos'
import type { Score } from './battleScoring'
import type { MatchDraft } from './matchDraft'
import { formatResultCounts, type ResultCounts, sumResultCounts } from './resultCounts'

type CombosById = ReadonlyMap<string, AssembledCombo>

function joinSides(myLabel: string, theirLabel: string): string {
    return theirLabel ? `${myLabel} vs ${theirLabel}` : myLabel
}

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
    return joinSides(comboLabel, opponentComboLabel)
}

export function formatBattleMatchup(combosById: CombosById, battle: BattleCombos): string {
    return joinSides(getComboLabel(combosById, battle.myComboId), battle.opponentComboText)
}

/** Formats "Jordan · Today · 3 battles". */
export function describeDraft({ date, battles }: MatchDraft, opponentName: string): string {
    const battleCount = battles.length > 0 && formatCount(battles.length, 'battle')
    return joinDetails([opponentName, formatDay(date), battleCount])
}

export function formatScore({ myPoints, theirPoints }: Score): string {
    return `${myPoints}–${theirPoints}`
}

/** Formats "You lead 5–3", "You trail 1–2", "Level at 2–2" or "First match". */
export function formatHeadToHead(counts: ResultCounts): string {
    const { winCount, lossCount } = counts
    if (sumResultCounts(counts) === 0) {
        return 'First match'
    }
    if (winCount === lossCount) {
        return `Level at ${formatResultCounts(counts)}`
    }
    return `You ${winCount > lossCount ? 'lead' : 'trail'} ${formatResultCounts(counts)}`
}
