import {
    countResults,
    getRecentForm,
    type ResultCounts,
} from '@ripline/domain/matches/resultCounts'
import type { Match, MatchResult } from '@ripline/types/records'

import {
    type BattleStatistics,
    calculateBattleStatistics,
    getBattleComboId,
} from './battleStatistics'
import type { BladeRecognizer } from './bladeRecognition'
import { type Appearance, calculateMatchups, type Matchup } from './matchups'

export interface MatchAnalysis extends BattleStatistics {
    /** Includes the matches of which only some battles are covered. */
    appearanceCount: number
    resultCounts: ResultCounts
    recentForm: MatchResult[]
    matchups: Matchup[]
}

/** Covers each of `matches` as a whole. */
export function listAppearances(matches: readonly Match[]): Appearance[] {
    return matches.map(match => ({ match, battles: match.battles, isResultCredited: true }))
}

/** Credits a result to the match's `myComboId`, and each battle to the combo that played it. */
export function listComboAppearances(matches: readonly Match[], comboId: string): Appearance[] {
    const appearances: Appearance[] = []
    for (const match of matches) {
        const battles = match.battles.filter(battle => getBattleComboId(battle, match) === comboId)
        const isResultCredited = match.myComboId === comboId
        if (isResultCredited || battles.length > 0) {
            appearances.push({ match, battles, isResultCredited })
        }
    }
    return appearances
}

/** Only `recentForm` depends on the order of `appearances`, which is newest first. */
export function analyzeAppearances(
    appearances: readonly Appearance[],
    recognizeBlade: BladeRecognizer,
): MatchAnalysis {
    const creditedMatches = appearances
        .filter(appearance => appearance.isResultCredited)
        .map(appearance => appearance.match)
    return {
        ...calculateBattleStatistics(appearances.flatMap(appearance => appearance.battles)),
        appearanceCount: appearances.length,
        resultCounts: countResults(creditedMatches),
        recentForm: getRecentForm(creditedMatches),
        matchups: calculateMatchups(appearances, recognizeBlade),
    }
}
