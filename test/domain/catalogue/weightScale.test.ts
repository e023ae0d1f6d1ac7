import { createWeightScale, getWeightFraction } from '@ripline/domain/catalogue/weightScale'

import { catalogPartFactory } from '../../factories/records'

it('scales a weight within the type of its part', () => {
    const parts = [
        catalogPartFactory.build({ type: 'bit', weightG: 12 }),
        catalogPartFactory.build({ type: 'bit', weightG: 2 }),
        catalogPartFactory.build({ type: 'blade', weightG: 38 }),
        catalogPartFactory.build({ type: 'blade', weightG: null }),
    ]
    const scale = createWeightScale(parts)

    expect(parts.map(part => getWeightFraction(scale, part))).toEqual([1, 0.5, 1, 0])
})
