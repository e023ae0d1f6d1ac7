import { searchOpponents, sortOpponents } from '@ripline/domain/opponents/opponentList'
import { summarizeOpponent } from '@ripline/domain/opponents/opponentSummary'

import { buildMatches } from '../../factories/matchRecords'
import { opponentFactory } from '../../factories/records'

const buildSummary = (name: string, results: string, date: string) =>
    summarizeOpponent(
        { ...opponentFactory.build({ name }), synced: true },
        buildMatches(results, { date }),
    )

const summaries = [
    buildSummary('Zoé', 'WWWW', '2026-01-01'),
    buildSummary('ana', '', ''),
    buildSummary('Kai', 'LLW', '2026-02-01'),
    buildSummary('Bo', 'WL', '2026-03-01'),
]

it.each([
    ['lastPlayed', ['Bo', 'Kai', 'Zoé', 'ana']],
    ['mostPlayed', ['Zoé', 'Kai', 'Bo', 'ana']],
    ['toughest', ['Kai', 'Bo', 'ana', 'Zoé']],
    ['name', ['ana', 'Bo', 'Kai', 'Zoé']],
] as const)('sorts by %s', (sortKey, expected) => {
    expect(sortOpponents(summaries, sortKey).map(({ opponent }) => opponent.name)).toEqual(expected)
})

it('searches names ignoring case and accents', () => {
    expect(searchOpponents(summaries, ' ZOE').map(({ opponent }) => opponent.name)).toEqual(['Zoé'])
})

it('lists names that start with the query first', () => {
    const similarSummaries = ['Elena', 'Leo'].map(name => buildSummary(name, '', ''))

    expect(searchOpponents(similarSummaries, 'le').map(({ opponent }) => opponent.name)).toEqual([
        'Leo',
        'Elena',
    ])
})
