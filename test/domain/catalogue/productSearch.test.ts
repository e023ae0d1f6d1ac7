import {
    createProductSearchIndex,
    listProductCodes,
    searchProducts,
} from '@ripline/domain/catalogue/productSearch'
import { indexById } from '@ripline/domain/indexById'

import { SAMPLE_CATALOG_PARTS } from '../../../dev/sampleCatalogue'
import { findSamplePart, TEST_PRODUCTS } from '../../support/sampleCollection'

const createIndex = products => createProductSearchIndex(products, indexById(SAMPLE_CATALOG_PARTS))

const index = createIndex(TEST_PRODUCTS)

const listTopNames = ({ possibleContents }) =>
    possibleContents.map(({ tops }) => tops.map(top => top.name))

it.each([
    'BX-23',
    'bx23',
    ' bx 23 ',
    'phoenix wing',
    'Soar Phoenix',
    'Beyblade X Soar Phoenix Starter Pack',
    'BX-23 Phoenix Wing Launcher Set',
])('finds BX-23 by %j', query => {
    expect(searchProducts(index, query).map(({ product }) => product.code)).toEqual(['BX-23'])
})

it('finds a code that is typed without its leading zero', () => {
    expect(searchProducts(index, 'ux3')).toMatchObject([{ product: { code: 'UX-03' } }])
})

it('lists the box of a Hasbro name before others with the same parts', () => {
    const [product] = TEST_PRODUCTS
    const tops = [{ ...product.tops[0], name: 'Sword Dran 3-60F' }]
    const products = [product, { ...product, code: 'F9580', tops }]

    expect(searchProducts(createIndex(products), 'sword dran')).toMatchObject([
        { product: { code: 'F9580' } },
        { product: { code: 'BX-01' } },
    ])
})

it('finds a limited edition by the code on its box', () => {
    const products = [TEST_PRODUCTS[0], { ...TEST_PRODUCTS[0], code: 'BXG-49' }]

    expect(searchProducts(createIndex(products), 'BX-00 Dran Sword')).toMatchObject([
        { product: { code: 'BXG-49' } },
    ])
})

it('names a Random Booster with one possible top like any other', () => {
    const booster = TEST_PRODUCTS.find(product => product.isRandomBooster)
    const products = [{ ...booster, tops: booster.tops.slice(0, 1) }]

    const [result] = searchProducts(createIndex(products), 'BX-14')

    expect(result.productName).toBe('Random Booster Vol. 1')
})

it('returns only the product of a whole code', () => {
    const products = [{ ...TEST_PRODUCTS[0], code: 'BX-36' }, TEST_PRODUCTS[0]]

    expect(
        searchProducts(createIndex(products), 'bx 36').map(({ product }) => product.code),
    ).toEqual(['BX-36'])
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
