import memoize from 'lodash/memoize'
import sortBy from 'lodash/sortBy'

import { getGenerationRank } from '@ripline/domain/catalogue/catalogueOrder'
import { cleanSingleLineText, getSearchKey } from '@ripline/domain/text'
import type { CatalogPart } from '@ripline/types/records'

/** What an opponent played, as read from free text. */
export interface OpposingBlade {
    /** Equal for every text that names the same blade, and for equal unrecognised texts. */
    key: string
    name: string
    /** Null for unrecognised text. */
    catalogPart: CatalogPart | null
}

/** Returns null for blank text. */
export type BladeRecognizer = (comboText: string) => OpposingBlade | null

/** A name or an alias of a blade. */
interface BladeTerm {
    key: string
    isSingleWord: boolean
    catalogPart: CatalogPart
}

// A run of Latin letters, of digits or of katakana; any other letter is a word by itself.
const WORD_PATTERN = /[a-z]+|\d+|[\u30a1-\u30fa\u30fc\u3099\u309a]+|[^ -\u00bf\u2000-\u303f\u30fb]/g

const X_RATCHET_PATTERN = /\d-[5-8][05]/

const INDEX_PREFIX_LENGTH = 3

function splitWords(text: string): string[] {
    const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
    return unaccentedText.toLowerCase().match(WORD_PATTERN) ?? []
}

/** Lists the terms of every blade: longest first, then the newest generation, then names. */
function listTermsByPriority(catalogParts: readonly CatalogPart[]): BladeTerm[] {
    const terms = catalogParts
        .filter(catalogPart => catalogPart.type === 'blade')
        .flatMap(catalogPart =>
            [catalogPart.name, ...catalogPart.aliases].map((term, index) => {
                const words = splitWords(term)
                const key = words.join('')
                return { key, isSingleWord: words.length === 1, isAlias: index > 0, catalogPart }
            }),
        )
    return sortBy(terms, [
        term => -term.key.length,
        term => getGenerationRank(term.catalogPart.generation),
        term => term.isAlias,
        // "Valtryek" is an alias of Valkyrie and of each of its successors, such as Ace Valkyrie.
        term => term.catalogPart.name.length,
        term => term.catalogPart.name,
    ])
}

/** Maps the first characters of a key to the ascending indexes of the terms that start with them. */
function indexTermsByPrefix(terms: readonly BladeTerm[]): Map<string, number[]> {
    const termIndexesByPrefix = new Map<string, number[]>()
    terms.forEach(({ key }, termIndex) => {
        const prefix = key.slice(0, INDEX_PREFIX_LENGTH)
        termIndexesByPrefix.set(prefix, [...(termIndexesByPrefix.get(prefix) ?? []), termIndex])
    })
    return termIndexesByPrefix
}

/**
 * Returns a function, memoized per text, that finds a blade's name or alias of at least three
 * characters, ignoring case, spaces and punctuation. The longest match wins, then the newest
 * generation.
 */
export function createBladeRecognizer(catalogParts: readonly CatalogPart[]): BladeRecognizer {
    const terms = listTermsByPriority(catalogParts)
    const termIndexesByPrefix = indexTermsByPrefix(terms)

    function findBlade(text: string): CatalogPart | undefined {
        const words = splitWords(text)
        const joinedWords = words.join('')
        const wordBoundaries = [0]
        let endOffset = 0
        for (const word of words) {
            endOffset += word.length
            wordBoundaries.push(endOffset)
        }
        const hasXRatchet = X_RATCHET_PATTERN.test(text)

        const isTermAt = ({ key, isSingleWord, catalogPart }: BladeTerm, offset: number) => {
            if (!joinedWords.startsWith(key, offset)) {
                return false
            }
            // A one-word name must be a whole word: "Sol" is not in "solid". Beside an X ratchet,
            // an older one is a bit ("1-60 Cyclone") or half of a misspelling ("Pheonix Wing").
            return (
                !isSingleWord ||
                (wordBoundaries.includes(offset + key.length) &&
                    (!hasXRatchet || catalogPart.generation === 'X'))
            )
        }

        const matchingTermIndexes = wordBoundaries.flatMap(offset => {
            const prefix = joinedWords.slice(offset, offset + INDEX_PREFIX_LENGTH)
            const termIndexes = termIndexesByPrefix.get(prefix) ?? []
            return termIndexes.find(termIndex => isTermAt(terms[termIndex]!, offset)) ?? []
        })
        return terms[Math.min(...matchingTermIndexes)]?.catalogPart
    }

    return memoize((comboText: string) => {
        const text = cleanSingleLineText(comboText)
        if (text === '') {
            return null
        }
        const catalogPart = findBlade(text)
        return catalogPart
            ? { key: catalogPart.id, name: catalogPart.name, catalogPart }
            : { key: `text:${getSearchKey(text)}`, name: text, catalogPart: null }
    })
}
