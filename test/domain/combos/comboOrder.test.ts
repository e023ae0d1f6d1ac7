import { assembleCombo } from '@ripline/domain/combos/assembledCombo'
import { sortCombos } from '@ripline/domain/combos/comboOrder'
import { sumLaunches } from '@ripline/domain/launches/launchStatistics'

import { comboFactory, launchFactory } from '../../factories/records'

function buildSummary(
    name: string,
    { winCount = 0, lossCount = 0, launchCount = 0, isFavorite = false },
) {
    return {
        ...assembleCombo({ ...comboFactory.build({ name, isFavorite }), synced: true }, new Map()),
        matchCount: winCount + lossCount,
        resultCounts: { winCount, lossCount, drawCount: 0 },
        launchTotals: sumLaunches(launchFactory.buildList(launchCount)),
    }
}

const summaries = [
    buildSummary('Favourite', { lossCount: 1, isFavorite: true }),
    buildSummary('1-0', { winCount: 1, launchCount: 30 }),
    buildSummary('14-6', { winCount: 14, lossCount: 6 }),
    buildSummary('Unused', {}),
]

it.each([
    ['newest', ['Favourite', 'Unused', '14-6', '1-0']],
    ['best', ['Favourite', '14-6', '1-0', 'Unused']],
    ['mostUsed', ['Favourite', '1-0', '14-6', 'Unused']],
] as const)('sorts by %s after the favourites', (sortKey, expected) => {
    expect(sortCombos(summaries, sortKey).map(({ combo }) => combo.name)).toEqual(expected)
})
