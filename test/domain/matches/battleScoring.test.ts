import fc from 'fast-check'

import { LIMITS } from '@ripline/domain/limits.generated'
import {
    calculateScore,
    FINISHES,
    isMatchDecided,
    listAvailableTargets,
    TARGET_POINTS,
} from '@ripline/domain/matches/battleScoring'
import { addBattle, undoBattle } from '@ripline/domain/matches/draftEdits'
import { createMatchDraft, getDraftResult } from '@ripline/domain/matches/matchDraft'

import { battleFactory } from '../../factories/records'

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 }

const outcome = fc.record({
    winner: fc.constantFrom('me', 'opponent'),
    finish: fc.constantFrom(...FINISHES),
})

const createDraftArbitrary = outcomeCounts =>
    fc
        .tuple(fc.constantFrom(...TARGET_POINTS), fc.array(outcome, outcomeCounts))
        .map(([targetPoints, outcomes]) =>
            outcomes.reduce(addBattle, createMatchDraft({ date: '2027-01-09', targetPoints })),
        )

const anyDraft = createDraftArbitrary({ maxLength: 13 })

// 13 Spin finishes decide even a first to 7.
const decidedDraft = createDraftArbitrary({ minLength: 13, maxLength: 40, size: 'max' })

const assertProperty = (...args) => fc.assert(fc.property(...args), PROPERTY_OPTIONS)

it('keeps the points and the battle count within the limits of the server', () => {
    assertProperty(decidedDraft, ({ myPoints, theirPoints, battles }) => {
        expect(Math.max(myPoints, theirPoints)).toBeLessThanOrEqual(7)
        expect(battles.length).toBeLessThanOrEqual(LIMITS.Match.battles.maxItems)
    })
})

it('ends with exactly one side at or above the target', () => {
    assertProperty(decidedDraft, ({ myPoints, theirPoints, targetPoints }) => {
        expect([myPoints, theirPoints].filter(points => points >= targetPoints)).toHaveLength(1)
    })
})

it('awards a decided match to the winner of its last battle', () => {
    assertProperty(decidedDraft, draft => {
        expect(getDraftResult(draft)).toBe(draft.battles.at(-1).winner === 'me' ? 'win' : 'loss')
    })
})

it('reopens a decided match on undo', () => {
    assertProperty(decidedDraft, draft => {
        expect(isMatchDecided(undoBattle(draft).battles, draft.targetPoints)).toBe(false)
    })
})

it('returns to the same draft when a battle is added and undone', () => {
    assertProperty(anyDraft, outcome, (draft, nextOutcome) => {
        fc.pre(!isMatchDecided(draft.battles, draft.targetPoints))

        expect(undoBattle(addBattle(draft, nextOutcome))).toEqual(draft)
    })
})

it('calculates the same score for any order of the battles', () => {
    const battlesInTwoOrders = fc
        .array(outcome)
        .chain(battles =>
            fc.tuple(
                fc.constant(battles),
                fc.shuffledSubarray(battles, { minLength: battles.length }),
            ),
        )

    assertProperty(battlesInTwoOrders, ([battles, shuffledBattles]) => {
        expect(calculateScore(shuffledBattles)).toEqual(calculateScore(battles))
    })
})

it('always offers the current target', () => {
    assertProperty(anyDraft, ({ battles, targetPoints }) => {
        expect(listAvailableTargets(battles)).toContain(targetPoints)
    })
})

it('does not offer a target that was passed before the last battle', () => {
    expect(listAvailableTargets(battleFactory.buildList(3, { finish: 'over' }))).toEqual([5, 7])
})
