import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'

import { validateComboParts } from '@ripline/domain/combos/comboForm'
import { memoizeByReference } from '@ripline/domain/memoizeByReference'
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

/** A limited edition has a code such as BXG-24, but its box is printed with one of the codes below. */
const LIMITED_EDITION_CODE_PATTERN = /^(BX[A-Z]|BBLD)-/
const LIMITED_EDITION_BOX_CODES = ['BX-00', 'UX-00', 'CX-00']

/** These words are on most boxes and in no product's name. */
const PACKAGING_WORDS_PATTERN = /\b(beyblade( x)?|starter( pack)?)\b/gi

/** Equal for "UX-03", "ux 03" and "ux3". */
function getCodeKey(code: string): string {
    return getSearchKey(code).replace(/^([a-z]+)0+/, '$1')
}

const getProductCodeKey = memoizeByReference((product: Product) => getCodeKey(product.code))

const getProductNameKey = memoizeByReference((contents: BoxContents) =>
    getSearchKey(contents.productName),
)

/** Returns the product whose whole code is `text`. */
function findProductByCode(products: readonly Product[], text: string): Product | undefined {
    const codeKey = getCodeKey(text)
    return products.find(product => getProductCodeKey(product) === codeKey)
}

function listPossibleContents(
    product: Product,
    partsById: ReadonlyMap<string, CatalogPart>,
): BoxContents[] {
    const isSet = product.tops.length > 1 || product.isRandomBooster
    const setName = isSet ? SET_NAME_PATTERN.exec(product.tops[0]?.name ?? '')?.[1] : undefined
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
            ...(LIMITED_EDITION_CODE_PATTERN.test(contents.product.code)
                ? LIMITED_EDITION_BOX_CODES
                : []),
            contents.productName,
            ...contents.tops.map(top => top.name),
            ...listBoxedParts(contents).flatMap(part => [part.name, ...part.aliases]),
        ],
    )
}

/** A box that bears the typed name precedes one that holds the same part under another name. */
function searchContentsByText(index: SearchIndex<BoxContents>, text: string): BoxContents[] {
    const textKey = getSearchKey(text)
    return sortBy(
        querySearchIndex(index, text),
        contents => !getProductNameKey(contents).includes(textKey),
    )
}

function findMatchingContents(index: SearchIndex<BoxContents>, query: string): BoxContents[] {
    const allContents = index.map(({ item }) => item)
    const products = uniq(allContents.map(({ product }) => product))
    const listContentsByCode = (text: string) => {
        const product = findProductByCode(products, text)
        return allContents.filter(contents => contents.product === product)
    }
    // A whole code comes first, because the "16" of "BX 16" also matches every ratchet named 1-60.
    const codeMatches = listContentsByCode(query)
    if (codeMatches.length > 0) {
        return codeMatches
    }
    const textMatches = searchContentsByText(index, query.replace(PACKAGING_WORDS_PATTERN, ''))
    // A shop's title, such as "BX-23 Phoenix Wing Launcher Set", has words that no product has.
    return textMatches.length > 0
        ? textMatches
        : uniq(query.split(/\s+/).flatMap(listContentsByCode))
}

/** Searches by product code, product name, and the names and aliases of the parts inside. */
export function searchProducts(
    index: SearchIndex<BoxContents>,
    query: string,
): ProductSearchResult[] {
    const resultsByProduct = new Map<Product, ProductSearchResult>()
    for (const contents of findMatchingContents(index, query)) {
        const { product, productName } = contents
        const result = resultsByProduct.get(product) ?? {
            product,
            productName,
            possibleContents: [],
        }
        result.possibleContents.push(contents)
        resultsByProduct.set(product, result)
    }
    return [...resultsByProduct.values()]
}

/** Returns the codes of the products that can hold the part. */
export function listProductCodes(index: SearchIndex<BoxContents>, catalogPartId: string): string[] {
    const entries = index.filter(({ item }) =>
        listBoxedParts(item).some(part => part.id === catalogPartId),
    )
    return uniq(entries.map(({ item }) => item.product.code))
}

/** Returns the parts of `index` that the product with the code `text` can hold. */
export function listPartsByProductCode(
    index: SearchIndex<CatalogPart>,
    products: readonly Product[],
    text: string,
): CatalogPart[] {
    const partIds = findProductByCode(products, text)?.tops.flatMap(top => top.partIds)
    return partIds ? index.map(({ item }) => item).filter(part => partIds.includes(part.id)) : []
}
