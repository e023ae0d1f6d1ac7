import { filterMatches, searchMatches } from '@ripline/domain/matches/matchFilters'

import { battleFactory, matchFactory, opponentFactory } from '../../factories/records'

const zoe = opponentFactory.build({ name: 'Zoë' })
const opponentsById = new Map([[zoe.id, zoe]])
const singleMatch = matchFactory.build({
    opponentId: zoe.id,
    myComboId: 'a',
    eventName: 'Club night',
    notes: 'Launched too hard',
})
const deckMatch = matchFactory.build({
    eventName: 'club NIGHT',
    battles: [battleFactory.build({ myComboId: 'a', opponentComboText: 'Wizard Rod' })],
})
const matches = [singleMatch, deckMatch, matchFactory.build()]

it('finds the matches in which a combo fought a battle', () => {
    expect(filterMatches(matches, { comboId: 'a' })).toEqual([singleMatch, deckMatch])
})

it('compares event names ignoring case', () => {
    expect(filterMatches(matches, { eventName: 'Club Night' })).toEqual([singleMatch, deckMatch])
})

it('requires every filter', () => {
    expect(filterMatches(matches, { comboId: 'a', opponentId: zoe.id })).toEqual([singleMatch])
})

it.each([
    ['HARD launch', [singleMatch]],
    ['zoe hard', [singleMatch]],
    ['wizardrod', [deckMatch]],
    ['zoe wizard', []],
    ['  ', matches],
])('searches for "%s"', (query, expectedMatches) => {
    expect(searchMatches(matches, opponentsById, query)).toEqual(expectedMatches)
})
