import type { Battle } from '@ripline/types/records'

import { type BattleCombos, getBattleCombos, getCommonCombos } from './battleCombos'
import { calculateScore, isMatchDecided } from './battleScoring'
import type { MatchDraft } from './matchDraft'

/** Sets a side's combo for the match, for all of its battles and for the next battle. */
export function setMatchCombos(draft: MatchDraft, combos: Partial<BattleCombos>): MatchDraft {
    return {
        ...draft,
        ...combos,
        isComboDeleted: draft.isComboDeleted && combos.myComboId === undefined,
        battles: draft.battles.map(battle => ({ ...battle, ...combos })),
        nextBattleCombos: { ...draft.nextBattleCombos, ...combos },
    }
}

/**
 * Sets a side's combo for the next battle. Players often name a combo after the first launch, so
 * the first combo named for a side also applies to its earlier battles.
 */
export function setNextBattleCombos(draft: MatchDraft, combos: Partial<BattleCombos>): MatchDraft {
    const fields = Object.keys(combos) as (keyof BattleCombos)[]
    const hasNamedCombo = draft.battles.some(battle => fields.some(field => battle[field]))
    return hasNamedCombo
        ? { ...draft, nextBattleCombos: { ...draft.nextBattleCombos, ...combos } }
        : setMatchCombos(draft, combos)
}

/** Corrects the combos of the battle at `battleIndex`. The score does not change. */
export function setBattleCombos(
    draft: MatchDraft,
    battleIndex: number,
    combos: Partial<BattleCombos>,
): MatchDraft {
    const battles = draft.battles.map((battle, index) =>
        index === battleIndex ? { ...battle, ...combos } : battle,
    )
    return { ...draft, ...getCommonCombos(battles), battles }
}

/** Fills in the score, the result and the combos from `battles`. */
function applyBattles(draft: MatchDraft, battles: Battle[]): MatchDraft {
    return {
        ...draft,
        ...calculateScore(battles),
        ...(battles.length > 0 ? getCommonCombos(battles) : draft.nextBattleCombos),
        chosenResult: null,
        battles,
    }
}

/** Returns `draft` unchanged once a side has reached the target. */
export function addBattle(
    draft: MatchDraft,
    outcome: Pick<Battle, 'winner' | 'finish'>,
): MatchDraft {
    return isMatchDecided(draft.battles, draft.targetPoints)
        ? draft
        : applyBattles(draft, [...draft.battles, { ...outcome, ...draft.nextBattleCombos }])
}

/** Removes the last battle and offers its combos again. */
export function undoBattle(draft: MatchDraft): MatchDraft {
    const lastBattle = draft.battles[draft.battles.length - 1]
    if (!lastBattle) {
        return draft
    }
    return applyBattles(
        { ...draft, nextBattleCombos: getBattleCombos(lastBattle) },
        draft.battles.slice(0, -1),
    )
}
