import type { ResultCounts } from '@ripline/domain/matches/resultCounts'
import type { Battle, Match } from '@ripline/types/records'

export type FinishCounts = Record<Battle['finish'], number>

export interface BattleStatistics {
    /** A battle cannot be drawn, so `drawCount` is 0. */
    battleCounts: ResultCounts
    wonFinishCounts: FinishCounts
    lostFinishCounts: FinishCounts
}

export function calculateBattleStatistics(battles: readonly Battle[]): BattleStatistics {
    const battleCounts = { winCount: 0, lossCount: 0, drawCount: 0 }
    const wonFinishCounts = { spin: 0, over: 0, burst: 0, xtreme: 0 }
    const lostFinishCounts = { ...wonFinishCounts }
    for (const { winner, finish } of battles) {
        if (winner === 'me') {
            battleCounts.winCount += 1
            wonFinishCounts[finish] += 1
        } else {
            battleCounts.lossCount += 1
            lostFinishCounts[finish] += 1
        }
    }
    return { battleCounts, wonFinishCounts, lostFinishCounts }
}

/** A battle that names no combo was played with the combo of its match. */
export function getBattleComboId(battle: Battle, match: Match): string | null {
    return battle.myComboId ?? match.myComboId
}
