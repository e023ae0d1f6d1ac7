import fc from 'fast-check'

import { findBestCombo } from '@ripline/domain/analysis/bestCombo'

import {
    COMBO_IDS,
    permutedMatchesArbitrary,
    PROPERTY_OPTIONS,
} from '../../factories/matchArbitraries'
import { buildMatches } from '../../factories/matchRecords'
import { battleFactory } from '../../factories/records'

const combos = COMBO_IDS.map(id => ({ id }))

it('prefers 5-1 to 1-0', () => {
    const matches = [
        ...buildMatches('W', { myComboId: 'combo-a' }),
        ...buildMatches('WWWWWL', { myComboId: 'combo-b' }),
    ]

    expect(findBestCombo(combos, matches)).toMatchObject({
        combo: { id: 'combo-b' },
        unit: 'matches',
    })
})

it('recommends neither a deleted combo nor one that has never won', () => {
    const matches = [
        ...buildMatches('WWW', { myComboId: 'deleted' }),
        ...buildMatches('LD', { myComboId: 'combo-a' }),
    ]

    expect(findBestCombo(combos, matches)).toBeUndefined()
})

it('ranks by battles when no combo has won a match by itself', () => {
    const battles = [
        battleFactory.build({ myComboId: 'combo-a', winner: 'opponent' }),
        battleFactory.build({ myComboId: 'combo-c', winner: 'me' }),
    ]

    expect(findBestCombo(combos, buildMatches('W', { battles }))).toMatchObject({
        combo: { id: 'combo-c' },
        unit: 'battles',
    })
})

it('does not depend on the order of the matches', () => {
    fc.assert(
        fc.property(permutedMatchesArbitrary, ([matches, permutation]) => {
            expect(findBestCombo(combos, permutation)).toEqual(findBestCombo(combos, matches))
        }),
        PROPERTY_OPTIONS,
    )
})
