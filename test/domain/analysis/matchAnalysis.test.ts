import fc from 'fast-check'
import { omit, sum, sumBy } from 'lodash'

import { createBladeRecognizer } from '@ripline/domain/analysis/bladeRecognition'
import {
    analyzeAppearances,
    listAppearances,
    listComboAppearances,
} from '@ripline/domain/analysis/matchAnalysis'
import { findExtremeMatchups, getPrimaryRecord } from '@ripline/domain/analysis/matchups'
import { formatResultCounts, sumResultCounts } from '@ripline/domain/matches/resultCounts'
import type { Match } from '@ripline/types/records'

import { SAMPLE_CATALOG_PARTS } from '../../../dev/sampleCatalogue'
import {
    COMBO_IDS,
    matchesArbitrary,
    permutedMatchesArbitrary,
    PROPERTY_OPTIONS,
} from '../../factories/matchArbitraries'
import { buildMatches } from '../../factories/matchRecords'
import { battleFactory, matchFactory } from '../../factories/records'

const recognizeBlade = createBladeRecognizer(SAMPLE_CATALOG_PARTS)

const analyzeMatches = (matches: Match[]) =>
    analyzeAppearances(listAppearances(matches), recognizeBlade)

const analyzeCombo = (matches: Match[], comboId: string) =>
    analyzeAppearances(listComboAppearances(matches, comboId), recognizeBlade)

const deckMatch = matchFactory.build({
    result: 'win',
    myComboId: null,
    battles: [
        battleFactory.build({ myComboId: 'a', opponentComboText: 'Wizard Rod', finish: 'xtreme' }),
        battleFactory.build({
            myComboId: 'b',
            opponentComboText: 'Dran Sword',
            winner: 'opponent',
            finish: 'over',
        }),
        battleFactory.build({ myComboId: 'a', opponentComboText: 'Wizard Rod', finish: 'burst' }),
    ],
})

describe('a match with several combos', () => {
    it('gives no combo the result', () => {
        expect(formatResultCounts(analyzeCombo([deckMatch], 'a').resultCounts)).toBe('0–0')
    })

    it('credits each combo with its own battles', () => {
        expect(formatResultCounts(analyzeCombo([deckMatch], 'a').battleCounts)).toBe('2–0')
        expect(formatResultCounts(analyzeCombo([deckMatch], 'b').battleCounts)).toBe('0–1')
    })

    it('does not give the result to the only blade that was named', () => {
        const battles = ['Wizard Rod', ''].map(opponentComboText =>
            battleFactory.build({ opponentComboText }),
        )
        const match = matchFactory.build({ opponentComboText: '', battles })

        expect(analyzeMatches([match]).matchups.map(getPrimaryRecord)).toMatchObject([
            { unit: 'battles' },
        ])
    })

    it('gives each opposing blade a record in battles', () => {
        const records = analyzeMatches([deckMatch]).matchups.map(matchup => [
            matchup.name,
            getPrimaryRecord(matchup),
        ])

        expect(records).toEqual([
            [
                'Dran Sword',
                { unit: 'battles', counts: { winCount: 0, lossCount: 1, drawCount: 0 } },
            ],
            [
                'Wizard Rod',
                { unit: 'battles', counts: { winCount: 2, lossCount: 0, drawCount: 0 } },
            ],
        ])
    })
})

it('counts won and lost battles by finish', () => {
    expect(analyzeMatches([deckMatch])).toMatchObject({
        wonFinishCounts: { spin: 0, over: 0, burst: 1, xtreme: 1 },
        lostFinishCounts: { spin: 0, over: 1, burst: 0, xtreme: 0 },
    })
})

it('credits a battle that names no combos to those of its match', () => {
    const matches = buildMatches('W', {
        myComboId: 'a',
        opponentComboText: 'Dran Sword',
        battles: battleFactory.buildList(2),
    })

    expect(analyzeCombo(matches, 'a').matchups).toMatchObject([
        { name: 'Dran Sword', battleCounts: { winCount: 2 } },
    ])
})

it('counts every spelling of a blade as that blade', () => {
    const matches = [
        ...buildMatches('W', { opponentComboText: 'Wizard Rod 9-60B' }),
        ...buildMatches('W', { opponentComboText: 'wizardrod 5-70 DB' }),
        ...buildMatches('L', { opponentComboText: 'Wand Wizard' }),
    ]

    expect(analyzeMatches(matches).matchups).toMatchObject([
        { name: 'Wizard Rod', matchCount: 3, resultCounts: { winCount: 2, lossCount: 1 } },
    ])
})

it('lists the most frequent blade first and omits matches without one', () => {
    const matches = [
        ...buildMatches('W', { opponentComboText: 'Dran Sword' }),
        ...buildMatches('WL', { opponentComboText: 'Mystery top' }),
        ...buildMatches('WWW'),
    ]

    expect(analyzeMatches(matches).matchups.map(({ name }) => name)).toEqual([
        'Mystery top',
        'Dran Sword',
    ])
})

describe('findExtremeMatchups', () => {
    it('prefers the larger samples', () => {
        const { matchups } = analyzeMatches([
            ...buildMatches('W', { opponentComboText: 'Dran Sword' }),
            ...buildMatches('WWWWWWWWL', { opponentComboText: 'Wizard Rod' }),
            ...buildMatches('L', { opponentComboText: 'Hells Scythe' }),
            ...buildMatches('WLLLL', { opponentComboText: 'Knight Shield' }),
        ])

        expect(findExtremeMatchups(matchups)).toMatchObject({
            bestMatchup: { name: 'Wizard Rod' },
            weakestMatchup: { name: 'Knight Shield' },
        })
    })

    it('calls an even record neither best nor weakest', () => {
        const { matchups } = analyzeMatches(buildMatches('WL', { opponentComboText: 'Dran Sword' }))

        expect(findExtremeMatchups(matchups)).toEqual({})
    })
})

describe('for any matches', () => {
    const assertProperty = (check: (matches: Match[]) => void) =>
        fc.assert(fc.property(matchesArbitrary, check), PROPERTY_OPTIONS)

    it('the finishes add up to the battles', () => {
        assertProperty(matches => {
            const { wonFinishCounts, lostFinishCounts } = analyzeMatches(matches)

            expect(
                sum([...Object.values(wonFinishCounts), ...Object.values(lostFinishCounts)]),
            ).toBe(matches.flatMap(match => match.battles).length)
        })
    })

    it('the results of the combos add up to the matches that have a combo', () => {
        assertProperty(matches => {
            const resultCount = sumBy(COMBO_IDS, id =>
                sumResultCounts(analyzeCombo(matches, id).resultCounts),
            )

            expect(resultCount).toBe(matches.filter(match => match.myComboId !== null).length)
        })
    })

    it('the battles of the combos add up to the battles that have a combo', () => {
        assertProperty(matches => {
            const battleCount = sumBy(COMBO_IDS, id =>
                sumResultCounts(analyzeCombo(matches, id).battleCounts),
            )

            expect(battleCount).toBe(
                matches.flatMap(match =>
                    match.battles.filter(battle => battle.myComboId || match.myComboId),
                ).length,
            )
        })
    })

    it('the battles against the blades add up to the battles that name one', () => {
        assertProperty(matches => {
            const { matchups } = analyzeMatches(matches)

            expect(sumBy(matchups, matchup => sumResultCounts(matchup.battleCounts))).toBe(
                matches.flatMap(match =>
                    match.battles.filter(
                        battle => battle.opponentComboText || match.opponentComboText,
                    ),
                ).length,
            )
        })
    })

    it('no result counts against more than one blade', () => {
        assertProperty(matches => {
            const { matchups } = analyzeMatches(matches)

            expect(
                sumBy(matchups, matchup => sumResultCounts(matchup.resultCounts)),
            ).toBeLessThanOrEqual(matches.length)
        })
    })

    it('only the recent form depends on their order', () => {
        fc.assert(
            fc.property(permutedMatchesArbitrary, ([matches, permutation]) => {
                expect(omit(analyzeMatches(permutation), 'recentForm')).toEqual(
                    omit(analyzeMatches(matches), 'recentForm'),
                )
            }),
            PROPERTY_OPTIONS,
        )
    })
})
