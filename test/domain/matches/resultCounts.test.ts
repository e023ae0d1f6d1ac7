import fc from 'fast-check'

import { formatPercent } from '@ripline/domain/format'
import {
    calculateWilsonLowerBound,
    calculateWinRate,
    compareBestFirst,
    countResults,
    formatResultCounts,
    getRecentForm,
    hasFewMatches,
    sumResultCounts,
} from '@ripline/domain/matches/resultCounts'

import {
    matchesArbitrary,
    permutedMatchesArbitrary,
    PROPERTY_OPTIONS,
} from '../../factories/matchArbitraries'
import { buildMatches } from '../../factories/matchRecords'

const buildCounts = (winCount: number, lossCount: number, drawCount = 0) => ({
    winCount,
    lossCount,
    drawCount,
})

describe('win rate', () => {
    it.each([
        ['WWLD', '67%'],
        ['LLL', '0%'],
        ['D', '—'],
        ['', '—'],
        ['WWWWWWWLLD', '78%'],
    ])('of the results "%s" is %s', (results, expected) => {
        expect(formatPercent(calculateWinRate(countResults(buildMatches(results))))).toBe(expected)
    })

    it('pools the matches of all events instead of averaging the events', () => {
        const matches = [
            ...buildMatches('W', { eventName: 'Club night' }),
            ...buildMatches('WLLLLLLLLL', { eventName: 'Regional' }),
        ]

        expect(formatPercent(calculateWinRate(countResults(matches)))).toBe('18%')
    })

    it.each([
        [buildCounts(0, 0, 9), false],
        [buildCounts(3, 1, 9), true],
        [buildCounts(3, 2), false],
    ])('of %j rests on few matches: %s', (counts, expected) => {
        expect(hasFewMatches(counts)).toBe(expected)
    })
})

describe('ranking', () => {
    it('uses the lower bound of the 95% Wilson interval', () => {
        expect(calculateWilsonLowerBound(buildCounts(14, 6))).toBeCloseTo(0.481, 3)
    })

    it('puts a record without a decisive match above one with only losses', () => {
        expect(compareBestFirst(buildCounts(0, 0), buildCounts(0, 3))).toBeLessThan(0)
    })

    it('never lowers a record for one more win', () => {
        fc.assert(
            fc.property(fc.nat(5000), fc.nat(5000), (winCount, lossCount) => {
                expect(
                    compareBestFirst(
                        buildCounts(winCount + 1, lossCount),
                        buildCounts(winCount, lossCount),
                    ),
                ).toBeLessThan(0)
            }),
            PROPERTY_OPTIONS,
        )
    })
})

describe('countResults', () => {
    it('adds wins, losses and draws up to the number of matches', () => {
        fc.assert(
            fc.property(matchesArbitrary, matches => {
                expect(sumResultCounts(countResults(matches))).toBe(matches.length)
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('does not depend on the order of the matches', () => {
        fc.assert(
            fc.property(permutedMatchesArbitrary, ([matches, permutation]) => {
                expect(countResults(permutation)).toEqual(countResults(matches))
            }),
            PROPERTY_OPTIONS,
        )
    })
})

it.each([
    [buildCounts(17, 7), '17–7'],
    [buildCounts(41, 23, 2), '41–23–2'],
])('formats %j as %s', (counts, expected) => {
    expect(formatResultCounts(counts)).toBe(expected)
})

it('lists the last five results as recent form, the newest last', () => {
    const newestFirst = buildMatches('LLWWWLD').reverse()

    expect(getRecentForm(newestFirst)).toEqual(['win', 'win', 'win', 'loss', 'draw'])
})
