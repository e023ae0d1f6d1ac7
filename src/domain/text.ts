import { formatInteger } from './format'

/** Compares by code unit, which orders RFC 3339 timestamps, calendar dates and ids. */
export function compareStrings(left: string, right: string): number {
    return left < right ? -1 : left > right ? 1 : 0
}

/** Compares names as a player reads them: ignoring case, and "9-60" before "10-60". */
export const compareNames = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare

/** Counts as the server does: an emoji outside the Basic Multilingual Plane is one, not two. */
export function countCodePoints(text: string): number {
    return Array.from(text).length
}

export function truncateCodePoints(text: string, maxLength: number): string {
    return Array.from(text).slice(0, maxLength).join('')
}

/**
 * Prepares typed notes for storage: trimmed, without control characters except line breaks and
 * tabs, and without the half of a surrogate pair that a cut through an emoji leaves.
 */
export function cleanMultilineText(text: string): string {
    // eslint-disable-next-line no-control-regex
    return text.replace(/[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ud800-\udfff]/gu, '').trim()
}

/** Prepares a typed name or label for storage: trimmed, with single spaces. */
export function cleanSingleLineText(text: string): string {
    return cleanMultilineText(text).replace(/\s+/g, ' ')
}

/** Returns the key under which typed names are one name: " kai " and "Kai", or "Flat" and "FLAT". */
export function getLabelKey(label: string): string {
    return label.normalize('NFKC').toLowerCase().replace(/\s+/g, '')
}

/**
 * Returns the form in which text is searched: without case, spaces, accents or separators. The
 * apostrophe of "Hell's" is dropped; that of "Xtreme'" stays, because it names another part.
 */
export function getSearchKey(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u2010-\u2015\s\-_.,:/・]|['\u2018\u2019](?=s)/g, '')
        .replace(/[\u2018\u2019]/g, "'")
}

/** Returns a predicate that accepts a search key which contains every word of `query`. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
    const wordKeys = query.split(/\s+/).map(getSearchKey)
    return searchKey => wordKeys.every(wordKey => searchKey.includes(wordKey))
}

/** Returns the message for a cleaned `text` above `maxLength`, or undefined. */
export function validateTextLength(text: string, maxLength: number): string | undefined {
    const excessCount = countCodePoints(text) - maxLength
    return excessCount > 0
        ? `Use at most ${formatInteger(maxLength)} characters (${formatInteger(
              excessCount,
          )} too many)`
        : undefined
}
