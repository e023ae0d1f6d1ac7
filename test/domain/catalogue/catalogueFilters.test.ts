import {
    EMPTY_FILTERS,
    filterCatalogue,
    listActiveFilters,
    listSeriesChoices,
    validateMaxWeight,
} from '@ripline/domain/catalogue/catalogueFilters'
import { createCatalogueSearchIndex } from '@ripline/domain/catalogue/catalogueSearch'
import { listCatalogueSeries } from '@ripline/domain/catalogue/catalogueSeries'

import { catalogPartFactory } from '../../factories/records'

const wing = catalogPartFactory.build({ name: 'Wing', attack: 8, weightG: 38 })
const index = createCatalogueSearchIndex([
    wing,
    catalogPartFactory.build({ name: 'Rod', series: 'Unique Line', stamina: 9, weightG: 35.4 }),
    catalogPartFactory.build({ name: 'Flat', type: 'bit', attack: 8, weightG: 2.2 }),
    catalogPartFactory.build({
        name: 'Kerbeus',
        generation: 'Burst',
        series: 'GT',
        defense: 7,
        weightG: null,
    }),
])

it.each([
    [{ types: ['blade'], attack: 8 }, ['Wing']],
    [{ defense: 7 }, ['Kerbeus']],
    [{ stamina: 6 }, ['Rod']],
    [{ generations: ['Burst'] }, ['Kerbeus']],
    [{ series: ['GT', 'Unique Line'] }, ['Rod', 'Kerbeus']],
    [{ minWeightText: '35,4', maxWeightText: '38' }, ['Rod', 'Wing']],
    [{ maxWeightText: '3 g' }, ['Flat']],
    [{ ownership: 'owned' }, ['Wing']],
    [{ ownership: 'missing' }, ['Rod', 'Flat', 'Kerbeus']],
])('filters by %j', (changes, expectedNames) => {
    const entries = filterCatalogue(
        index,
        { ...EMPTY_FILTERS, ...changes },
        new Map([[wing.id, 1]]),
    )

    expect(entries.map(({ item }) => item.name)).toEqual(expectedNames)
})

it('describes each active filter with the change that removes it', () => {
    const filters = { ...EMPTY_FILTERS, types: ['blade', 'bit'], attack: 8, minWeightText: '30' }

    expect(listActiveFilters(filters)).toMatchObject([
        { label: 'Blade', removal: { types: ['bit'] } },
        { label: 'Bit', removal: { types: ['blade'] } },
        { label: 'Attack 8+', removal: { attack: 0 } },
        { label: 'From 30 g', removal: { minWeightText: '', maxWeightText: '' } },
    ])
})

it('explains a reversed weight range', () => {
    const filters = { ...EMPTY_FILTERS, minWeightText: '35', maxWeightText: '30' }

    expect(validateMaxWeight(filters)).toBe('Enter 35 g or more')
})

it('offers the series of the chosen generation and those already chosen', () => {
    const filters = { ...EMPTY_FILTERS, generations: ['Burst'], series: ['Unique Line'] }

    expect(listSeriesChoices(listCatalogueSeries(index), filters)).toEqual(['Unique Line', 'GT'])
})
