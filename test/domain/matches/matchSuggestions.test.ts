import { createCatalogueSearchIndex } from '@ripline/domain/catalogue/catalogueSearch'
import {
    listPlayedComboTexts,
    sortByFirstUse,
    suggestOpponentCombos,
} from '@ripline/domain/matches/matchSuggestions'

import { battleFactory, catalogPartFactory, matchFactory } from '../../factories/records'

const catalogueIndex = createCatalogueSearchIndex([
    catalogPartFactory.build({ name: 'Wizard Rod' }),
    catalogPartFactory.build({ name: 'Wizard Arrow' }),
    catalogPartFactory.build({ name: 'Wizard Chip', type: 'other' }),
])

function suggestTexts(query, sourceOverrides = {}) {
    const sources = {
        playedTexts: ['Shark Edge', 'Wizard Rod'],
        recentComboKeys: [],
        catalogueIndex,
        ...sourceOverrides,
    }
    return suggestOpponentCombos(sources, query).map(({ text }) => text)
}

it('suggests only played combos before the player types', () => {
    expect(suggestTexts('')).toEqual(['Shark Edge', 'Wizard Rod'])
})

it('suggests played combos before the other catalogue blades', () => {
    expect(suggestTexts('wiz')).toEqual(['Wizard Rod', 'Wizard Arrow'])
})

it.each([
    ['wizardrod960b', ['Wizard Rod', 'Wizard Arrow']],
    ['wizardarrow', ['Wizard Arrow', 'Wizard Rod']],
])('suggests the blade of the recently met combo %s first', (comboKey, expectedTexts) => {
    expect(suggestTexts('wiz', { playedTexts: [], recentComboKeys: [comboKey] })).toEqual(
        expectedTexts,
    )
})

it('lists each played combo once, including those of battles', () => {
    const matches = [
        matchFactory.build({ battles: [battleFactory.build({ opponentComboText: 'Shark Edge' })] }),
        matchFactory.build({ opponentComboText: 'Wizard Rod' }),
        matchFactory.build({ opponentComboText: 'sharkedge' }),
    ]

    expect(listPlayedComboTexts(matches)).toEqual(['Shark Edge', 'Wizard Rod'])
})

it('sorts used items before unused ones', () => {
    const items = [{ id: 'a' }, { id: 'b' }, { id: 'c' }]

    const sortedItems = sortByFirstUse(items, ['c', null, 'deleted', 'b', 'c'])

    expect(sortedItems.map(({ id }) => id)).toEqual(['c', 'b', 'a'])
})
