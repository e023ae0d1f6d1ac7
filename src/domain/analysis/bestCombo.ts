import groupBy from 'lodash/groupBy'

import { compareBestFirst, countResults } from '@ripline/domain/matches/resultCounts'
import type { Match } from '@ripline/types/records'

import { getBattleComboId } from './battleStatistics'
import type { PrimaryRecord } from './matchups'

type Outcome = Pick<Match, 'myComboId' | 'result'>

interface BestCombo<Item> extends PrimaryRecord {
    combo: Item
}

function findBestByOutcomes<Item extends { id: string }>(
    combos: readonly Item[],
    outcomes: readonly Outcome[],
    unit: PrimaryRecord['unit'],
): BestCombo<Item> | undefined {
    const outcomesByComboId = groupBy(outcomes, outcome => outcome.myComboId)
    return combos
        .map(combo => ({ combo, unit, counts: countResults(outcomesByComboId[combo.id] ?? []) }))
        .filter(({ counts }) => counts.winCount > 0)
        .sort((left, right) => compareBestFirst(left.counts, right.counts))[0]
}

function listBattleOutcomes(match: Match): Outcome[] {
    return match.battles.map(battle => ({
        myComboId: getBattleComboId(battle, match),
        result: battle.winner === 'me' ? 'win' : 'loss',
    }))
}

/** Ranks `combos` by their results in `matches`, or by battles when none of them has won a match. */
export function findBestCombo<Item extends { id: string }>(
    combos: readonly Item[],
    matches: readonly Match[],
): BestCombo<Item> | undefined {
    return (
        findBestByOutcomes(combos, matches, 'matches') ??
        findBestByOutcomes(combos, matches.flatMap(listBattleOutcomes), 'battles')
    )
}
