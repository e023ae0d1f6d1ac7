import {
    createProductSearchIndex,
    listProductCodes,
    searchProducts,
} from '@ripline/domain/catalogue/productSearch'
import { indexById } from '@ripline/domain/indexById'

import { SAMPLE_CATALOG_PARTS } from '../../../dev/sampleCatalogue'
import { findSamplePart, TEST_PRODUCTS } from '../../support/sampleCollection'

const index = createProductSearchIndex(TEST_PRODUCTS, indexById(SAMPLE_CATALOG_PARTS))

const listTopNames = ({ possibleContents }) =>
    possibleContents.map(({ tops }) => tops.map(top => top.name))

it.each(['BX-23', 'bx23', ' bx 23 ', 'phoenix wing', 'Soar Phoenix'])(
    'finds BX-23 by %j',
    query => {
        expect(searchProducts(index, query).map(({ product }) => product.code)).toEqual(['BX-23'])
    },
)

it('returns only the product of a whole code', () => {
    const products = [{ ...TEST_PRODUCTS[0], code: 'BX-36' }, TEST_PRODUCTS[0]]
    const ratchetIndex = createProductSearchIndex(products, indexById(SAMPLE_CATALOG_PARTS))

    expect(searchProducts(ratchetIndex, 'bx 36').map(({ product }) => product.code)).toEqual([
        'BX-36',
    ])
})

it('puts every top of a set in one box', () => {
    const [result] = searchProducts(index, 'dual pack')

    expect(listTopNames(result)).toEqual([['Helm Knight 4-60N', 'Arrow Wizard 4-60T']])
})

it('offers each top of a Random Booster separately', () => {
    const [result] = searchProducts(index, 'BX-14')

    expect(listTopNames(result)).toEqual([['Dran Sword 3-80B'], ['Hells Scythe 4-80LF']])
})

it('narrows a Random Booster to the tops that match', () => {
    const [result] = searchProducts(index, 'booster scythe')

    expect(listTopNames(result)).toEqual([['Hells Scythe 4-80LF']])
})

it('omits a product whose parts are not in the catalogue', () => {
    expect(createProductSearchIndex(TEST_PRODUCTS, new Map())).toEqual([])
})

it('lists the products that can hold a part', () => {
    expect(listProductCodes(index, findSamplePart('Dran Sword').id)).toEqual(['BX-01', 'BX-14'])
})
