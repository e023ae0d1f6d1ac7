import { LIMITS } from '@ripline/domain/limits.generated'
import type { Battle, Match, MatchResult } from '@ripline/types/records'

export type Finish = Battle['finish']

export type TargetPoints = NonNullable<Match['targetPoints']>

export type Score = Pick<Match, 'myPoints' | 'theirPoints'>

export const FINISHES: readonly Finish[] = ['spin', 'over', 'burst', 'xtreme']

export const FINISH_LABELS: Record<Finish, string> = {
    spin: 'Spin',
    over: 'Over',
    burst: 'Burst',
    xtreme: 'Xtreme',
}

export const FINISH_POINTS: Record<Finish, number> = { spin: 1, over: 2, burst: 2, xtreme: 3 }

export const TARGET_POINTS: readonly TargetPoints[] = [4, 5, 7]

export const DEFAULT_TARGET_POINTS: TargetPoints = 4

/** Adds up each side's finishes. A total above the stored maximum of 7 counts as 7. */
export function calculateScore(battles: readonly Battle[]): Score {
    const totals = { me: 0, opponent: 0 }
    for (const { winner, finish } of battles) {
        totals[winner] += FINISH_POINTS[finish]
    }
    return {
        myPoints: Math.min(totals.me, LIMITS.Match.myPoints.maximum),
        theirPoints: Math.min(totals.opponent, LIMITS.Match.theirPoints.maximum),
    }
}

export function isMatchDecided(battles: readonly Battle[], targetPoints: TargetPoints): boolean {
    const { myPoints, theirPoints } = calculateScore(battles)
    return Math.max(myPoints, theirPoints) >= targetPoints
}

/** Leaves out each target that would have ended the match before the last of `battles`. */
export function listAvailableTargets(battles: readonly Battle[]): TargetPoints[] {
    return TARGET_POINTS.filter(targetPoints => !isMatchDecided(battles.slice(0, -1), targetPoints))
}

/** Returns null at 0–0, which is a score that has not been entered rather than a draw. */
export function getResultFromScore({ myPoints, theirPoints }: Score): MatchResult | null {
    if (myPoints === theirPoints) {
        return myPoints === 0 ? null : 'draw'
    }
    return myPoints > theirPoints ? 'win' : 'loss'
}
