import fc from 'fast-check'

import type { Battle, Match } from '@ripline/types/records'

import { matchFactory } from './records'

export const PROPERTY_OPTIONS = { seed: 20270111 }

export const COMBO_IDS = ['combo-a', 'combo-b', 'combo-c']

const comboIdArbitrary = fc.constantFrom(null, ...COMBO_IDS)

const comboTextArbitrary = fc.constantFrom(
    '',
    'Wizard Rod 9-60B',
    'wand wizard',
    'Dran Sword',
    'Mystery top',
    'mysterytop',
)

const battleArbitrary = fc.record<Battle>({
    winner: fc.constantFrom('me', 'opponent'),
    finish: fc.constantFrom('spin', 'over', 'burst', 'xtreme'),
    myComboId: comboIdArbitrary,
    opponentComboText: comboTextArbitrary,
})

export const matchesArbitrary: fc.Arbitrary<Match[]> = fc.array(
    fc
        .record({
            result: fc.constantFrom('win', 'loss', 'draw'),
            myComboId: comboIdArbitrary,
            opponentComboText: comboTextArbitrary,
            battles: fc.array(battleArbitrary, { maxLength: 4 }),
        })
        .map(fields => matchFactory.build(fields)),
    { maxLength: 30, size: 'max' },
)

/** A list of matches and a permutation of it. */
export const permutedMatchesArbitrary = matchesArbitrary.chain(matches =>
    fc.tuple(fc.constant(matches), fc.shuffledSubarray(matches, { minLength: matches.length })),
)
