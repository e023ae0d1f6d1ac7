import compact from 'lodash/compact'

import {
    compareBestFirst,
    invertCounts,
    type ResultCounts,
    sumResultCounts,
} from '@ripline/domain/matches/resultCounts'
import { compareStrings } from '@ripline/domain/text'
import type { Battle, Match } from '@ripline/types/records'

import type { BladeRecognizer, OpposingBlade } from './bladeRecognition'

/** The portion of a match that a set of statistics covers. */
export interface Appearance {
    match: Match
    battles: readonly Battle[]
    /** False when the match's result belongs to another combo, or to none. */
    isResultCredited: boolean
}

/** The player's record against one opposing blade. */
export interface Matchup extends OpposingBlade {
    /** The matches in which the blade appeared. */
    matchCount: number
    /** The matches in which it was the only opposing blade. */
    resultCounts: ResultCounts
    battleCounts: ResultCounts
}

/** The counts that stand for a subject, with what they count. */
export interface PrimaryRecord {
    unit: 'matches' | 'battles'
    counts: ResultCounts
}

const COUNT_NAMES = { win: 'winCount', loss: 'lossCount', draw: 'drawCount' } as const

/** Prefers matches. A subject that appeared only in 3-on-3 has battles but no match result. */
export function getPrimaryRecord({
    resultCounts,
    battleCounts,
}: Pick<Matchup, 'resultCounts' | 'battleCounts'>): PrimaryRecord {
    return sumResultCounts(resultCounts) > 0
        ? { unit: 'matches', counts: resultCounts }
        : { unit: 'battles', counts: battleCounts }
}

/** Returns one matchup per opposing blade, the most frequent first. */
export function calculateMatchups(
    appearances: readonly Appearance[],
    recognizeBlade: BladeRecognizer,
): Matchup[] {
    const matchupsByKey = new Map<string, Matchup>()

    function getOrCreateMatchup(comboText: string): Matchup | null {
        const blade = recognizeBlade(comboText)
        if (!blade) {
            return null
        }
        const matchup = matchupsByKey.get(blade.key) ?? {
            ...blade,
            matchCount: 0,
            resultCounts: { winCount: 0, lossCount: 0, drawCount: 0 },
            battleCounts: { winCount: 0, lossCount: 0, drawCount: 0 },
        }
        // Unrecognised text has several spellings; the choice must not depend on input order.
        if (blade.name < matchup.name) {
            matchup.name = blade.name
        }
        matchupsByKey.set(blade.key, matchup)
        return matchup
    }

    for (const { match, battles, isResultCredited } of appearances) {
        // Null stands for a blade that was not named.
        const matchups = new Set<Matchup | null>()
        for (const { opponentComboText, winner } of battles) {
            const matchup = getOrCreateMatchup(opponentComboText || match.opponentComboText)
            matchups.add(matchup)
            if (matchup) {
                matchup.battleCounts[winner === 'me' ? 'winCount' : 'lossCount'] += 1
            }
        }
        if (battles.length === 0) {
            matchups.add(getOrCreateMatchup(match.opponentComboText))
        }
        for (const matchup of compact([...matchups])) {
            matchup.matchCount += 1
            if (isResultCredited && matchups.size === 1) {
                matchup.resultCounts[COUNT_NAMES[match.result]] += 1
            }
        }
    }

    return [...matchupsByKey.values()].sort(
        (left, right) =>
            right.matchCount - left.matchCount ||
            compareStrings(left.name, right.name) ||
            compareStrings(left.key, right.key),
    )
}

/** Returns the most convincing winning record in matches, and the most convincing losing one. */
export function findExtremeMatchups(matchups: readonly Matchup[]) {
    const findBest = (getCounts: (matchup: Matchup) => ResultCounts): Matchup | undefined =>
        matchups
            .filter(matchup => getCounts(matchup).winCount > getCounts(matchup).lossCount)
            .sort((left, right) => compareBestFirst(getCounts(left), getCounts(right)))[0]
    return {
        bestMatchup: findBest(({ resultCounts }) => resultCounts),
        weakestMatchup: findBest(({ resultCounts }) => invertCounts(resultCounts)),
    }
}
