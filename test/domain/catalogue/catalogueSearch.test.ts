import {
    createCatalogueSearchIndex,
    searchCatalogue,
} from '@ripline/domain/catalogue/catalogueSearch'

import { SAMPLE_CATALOG_PARTS } from '../../../dev/sampleCatalogue'
import { catalogPartFactory } from '../../factories/records'

const searchNames = (parts, query) =>
    searchCatalogue(createCatalogueSearchIndex(parts), query).map(part => part.name)

const buildParts = (...overrides) => overrides.map(fields => catalogPartFactory.build(fields))

it.each([
    ['dransword', 'Dran Sword'],
    ['SWORD DRAN', 'Dran Sword'],
    ['ドランソード', 'Dran Sword'],
    ['drán swörd', 'Dran Sword'],
    ['Hell’s Scythe', 'Hells Scythe'],
    ['9-60', '9-60'],
    ['９－６０', '9-60'],
    ['lf', 'Low Flat'],
])('finds %j as %s first', (query, expectedName) => {
    expect(searchNames(SAMPLE_CATALOG_PARTS, query)[0]).toBe(expectedName)
})

it('ranks exact matches, then prefixes, then the rest', () => {
    const parts = buildParts(
        { name: 'Disk Ball' },
        { name: 'Ball Sharp', generation: 'Burst' },
        { name: 'Ball', generation: 'Metal' },
    )

    expect(searchNames(parts, 'ball')).toEqual(['Ball', 'Ball Sharp', 'Disk Ball'])
})

it('does not match across the end of one term and the start of the next', () => {
    expect(searchNames(buildParts({ name: 'Rush', code: 'R' }), 'shr')).toEqual([])
})

it('leaves out retired parts', () => {
    const parts = buildParts(
        { name: 'Rush' },
        { name: 'Rubber', retiredAt: '2026-02-01T00:00:00.000Z' },
    )

    expect(searchNames(parts, '')).toEqual(['Rush'])
})

it('lists the newest generation first, and one that the operator added before them all', () => {
    const generations = ['Original', 'X', 'Metal', 'Next', 'Burst']
    const parts = buildParts(...generations.map(generation => ({ name: generation, generation })))

    expect(searchNames(parts, ' ')).toEqual(['Next', 'X', 'Burst', 'Metal', 'Original'])
})

it('orders the numbers in names by value', () => {
    expect(searchNames(buildParts({ name: '10-60' }, { name: '9-60' }), '')).toEqual([
        '9-60',
        '10-60',
    ])
})
