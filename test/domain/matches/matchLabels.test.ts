import { formatHeadToHead, formatMatchup } from '@ripline/domain/matches/matchLabels'

import { battleFactory, matchFactory } from '../../factories/records'

const combosById = new Map([['a', { combo: { name: 'Phoenix Rush' } }]])

const buildBattles = (field, values) => values.map(value => battleFactory.build({ [field]: value }))

it.each([
    ['Phoenix Rush vs Wizard Rod', { myComboId: 'a', opponentComboText: 'Wizard Rod' }],
    ['Phoenix Rush', { myComboId: 'a' }],
    ['No combo', {}],
    ['Deleted combo', { isComboDeleted: true }],
    ['Deleted combo', { myComboId: 'missing' }],
    ['3 combos · 5 battles', { battles: buildBattles('myComboId', ['a', 'b', 'c', 'a', 'b']) }],
    [
        'Phoenix Rush vs 2 combos',
        { myComboId: 'a', battles: buildBattles('opponentComboText', ['Rod', 'Shark', 'ROD']) },
    ],
])('formats a matchup as "%s"', (expectedLabel, fields) => {
    expect(formatMatchup(combosById, matchFactory.build(fields))).toBe(expectedLabel)
})

it.each([
    ['First match', 0, 0],
    ['You lead 5–3', 5, 3],
    ['You trail 1–2', 1, 2],
    ['Level at 2–2', 2, 2],
])('formats a head-to-head record as "%s"', (expectedLabel, winCount, lossCount) => {
    expect(formatHeadToHead({ winCount, lossCount, drawCount: 0 })).toBe(expectedLabel)
})
