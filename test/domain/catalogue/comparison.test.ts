import { compareParts } from '@ripline/domain/catalogue/comparison'

import { catalogPartFactory } from '../../factories/records'

function getCells(attribute, overrides) {
    const parts = overrides.map(fields => catalogPartFactory.build(fields))
    return compareParts(parts).find(row => row.attribute === attribute).cells
}

it('highlights every part that ties for the highest value', () => {
    const cells = getCells('attack', [{ attack: 8 }, { attack: 3 }, { attack: 8 }])

    expect(cells.map(cell => cell.isHighest)).toEqual([true, false, true])
})

it('never highlights a missing weight', () => {
    expect(getCells('weight', [{ weightG: null }, { weightG: null }])).toMatchObject([
        { valueText: '—', fraction: 0, isHighest: false },
        { valueText: '—', fraction: 0, isHighest: false },
    ])
})
