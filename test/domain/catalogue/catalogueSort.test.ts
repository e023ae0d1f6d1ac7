import { createCatalogueSearchIndex } from '@ripline/domain/catalogue/catalogueSearch'
import { sortCatalogue } from '@ripline/domain/catalogue/catalogueSort'

import { catalogPartFactory } from '../../factories/records'

const index = createCatalogueSearchIndex([
    catalogPartFactory.build({ name: 'Unweighed', attack: 9, weightG: null }),
    catalogPartFactory.build({ name: 'heavy', attack: 2, weightG: 38, generation: 'Burst' }),
    catalogPartFactory.build({ name: 'Light', attack: 5, weightG: 2.1, type: 'bit' }),
])

it.each([
    ['weight', 'desc', ['heavy', 'Light', 'Unweighed']],
    ['weight', 'asc', ['Light', 'heavy', 'Unweighed']],
    ['attack', 'desc', ['Unweighed', 'Light', 'heavy']],
    ['name', 'asc', ['heavy', 'Light', 'Unweighed']],
    ['type', 'asc', ['Unweighed', 'heavy', 'Light']],
    ['generation', 'desc', ['Unweighed', 'Light', 'heavy']],
    ['generation', 'asc', ['heavy', 'Unweighed', 'Light']],
])('sorts by %s, %s', (attribute, direction, expectedNames) => {
    const entries = sortCatalogue(index, { attribute, direction })

    expect(entries.map(({ item }) => item.name)).toEqual(expectedNames)
})
