import Papa from 'papaparse'

export interface CsvTable {
    fields: string[]
    data: (string | number | null)[][]
}

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*'
const DIGITS = '[\\d０-９][\\d０-９\\s.,:/-]*'

/** Matches the text that a spreadsheet would evaluate or convert. */
const CONVERTIBLE_TEXT_PATTERN = new RegExp(
    [
        // A formula. The library's own pattern misses text of several lines.
        '^\\s*[=+\\-@＝＋－＠]',
        // "9-60", "4-2" or "007", but not the ISO dates of the date columns.
        `^(?!\\d{4}-\\d\\d-\\d\\d)${DIGITS}$`,
        // "May 26" or "3 March".
        `^${MONTH}[\\s-]${DIGITS}$`,
        `^\\d+[\\s-]${MONTH}$`,
    ].join('|'),
    'i',
)

/**
 * Returns CSV with CRLF and a byte order mark, without which Excel misreads UTF-8. Text that a
 * spreadsheet would turn into a formula, a date or a number gets a leading apostrophe.
 */
export function formatCsv(table: CsvTable): string {
    const rows = Papa.unparse(table, { newline: '\r\n', escapeFormulae: CONVERTIBLE_TEXT_PATTERN })
    return `\ufeff${rows}`
}
