import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'

import { validateComboParts } from '@ripline/domain/combos/comboForm'
import { createSearchIndex, querySearchIndex, type SearchIndex } from '@ripline/domain/searchIndex'
import { getSearchKey } from '@ripline/domain/text'
import type { CatalogPart, Product } from '@ripline/types/records'

import { getNameSortKey } from './catalogueOrder'

export interface BoxedTop {
    name: string
    parts: CatalogPart[]
}

/** What one box holds: every top of a set, or one possible top of a Random Booster. */
export interface BoxContents {
    product: Product
    /** The product's name, such as "Random Booster Vol. 1". */
    productName: string
    tops: BoxedTop[]
}

export interface ProductSearchResult {
    product: Product
    productName: string
    /** One entry, or for a Random Booster one for each top that matches the search. */
    possibleContents: BoxContents[]
}

/** The tops of a set carry its name: "Dran Sword 3-60F (Battle Entry Set)". */
const SET_NAME_PATTERN = /\s*\(([^()]+)\)$/

/** Numbered releases, such as BX-23, are listed before limited and Hasbro codes. */
const MAIN_LINE_CODE_PATTERN = /^[A-Z]X-/

function listPossibleContents(
    product: Product,
    partsById: ReadonlyMap<string, CatalogPart>,
): BoxContents[] {
    const [firstTop, secondTop] = product.tops
    const setName = firstTop && secondTop && SET_NAME_PATTERN.exec(firstTop.name)?.[1]
    const tops = product.tops
        .map(({ name, partIds }) => ({
            name: setName ? name.replace(SET_NAME_PATTERN, '') : name,
            parts: partIds.flatMap(partId => partsById.get(partId) ?? []),
        }))
        .filter(top => top.parts.length > 0)
    if (tops.length === 0) {
        return []
    }
    const productName = setName ?? uniq(tops.map(top => top.name)).join(' & ')
    return product.isRandomBooster
        ? tops.map(top => ({ product, productName, tops: [top] }))
        : [{ product, productName, tops }]
}

export function listBoxedParts({ tops }: BoxContents): CatalogPart[] {
    return tops.flatMap(top => top.parts)
}

/** Returns the tops whose parts make a valid combo. */
export function listComboTops({ tops }: BoxContents): BoxedTop[] {
    return tops.filter(top => validateComboParts(top.parts) === undefined)
}

export function createProductSearchIndex(
    products: readonly Product[],
    partsById: ReadonlyMap<string, CatalogPart>,
): SearchIndex<BoxContents> {
    const sortedProducts = sortBy(products, [
        ({ code }) => !MAIN_LINE_CODE_PATTERN.test(code),
        ({ code }) => getNameSortKey(code),
    ])
    return createSearchIndex(
        sortedProducts.flatMap(product => listPossibleContents(product, partsById)),
        contents => [
            contents.product.code,
            contents.productName,
            ...contents.tops.map(top => top.name),
            ...listBoxedParts(contents).flatMap(part => [part.name, ...part.aliases]),
        ],
    )
}

/**
 * Searches by product code, product name, and the names and aliases of the parts inside. A whole
 * code returns only its product: the "16" of "BX 16" also matches every ratchet named 1-60.
 */
export function searchProducts(
    index: SearchIndex<BoxContents>,
    query: string,
): ProductSearchResult[] {
    const resultsByProduct = new Map<Product, ProductSearchResult>()
    for (const contents of querySearchIndex(index, query)) {
        const { product, productName } = contents
        const result = resultsByProduct.get(product) ?? {
            product,
            productName,
            possibleContents: [],
        }
        result.possibleContents.push(contents)
        resultsByProduct.set(product, result)
    }
    const results = [...resultsByProduct.values()]
    const queryKey = getSearchKey(query)
    const codeMatch = results.find(({ product }) => getSearchKey(product.code) === queryKey)
    return codeMatch ? [codeMatch] : results
}

/** Returns the codes of the products that can hold the part. */
export function listProductCodes(index: SearchIndex<BoxContents>, catalogPartId: string): string[] {
    const entries = index.filter(({ item }) =>
        listBoxedParts(item).some(part => part.id === catalogPartId),
    )
    return uniq(entries.map(({ item }) => item.product.code))
}
