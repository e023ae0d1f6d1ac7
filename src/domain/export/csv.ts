import Papa from 'papaparse'

/** A spreadsheet reads a number or a `date` in ISO 8601 as a value. A string stays text. */
export type CsvCell = string | number | { date: string } | null

export interface CsvTable {
    fields: string[]
    data: CsvCell[][]
}

const BYTE_ORDER_MARK = '\ufeff'
const ZERO_WIDTH_SPACE = '\u200b'

/** The library's own pattern misses text of several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/

/** A spreadsheet may also split unquoted text at these, and then evaluates the second half. */
const ALTERNATIVE_DELIMITER_PATTERN = /[;\t]/

/** Matches the text that a spreadsheet may convert to a date, a time, a number or a boolean. */
const CONVERTIBLE_TEXT_PATTERN = new RegExp(
    [
        // "9-60", "007", "3 March", "(5)" or "$5".
        '^[\\s(.,$£€¥￥]*[\\d０-９]',
        // "May 26" or "Mar5".
        '^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\\s.,/-]*[\\d０-９]',
        '^(true|false)$',
    ].join('|'),
    'i',
)

function formatCell(cell: CsvCell): string | number | null {
    if (typeof cell === 'string') {
        // An apostrophe would also prevent the conversion, but an imported cell displays it.
        return CONVERTIBLE_TEXT_PATTERN.test(cell) ? ZERO_WIDTH_SPACE + cell : cell
    }
    return cell === null || typeof cell === 'number' ? cell : cell.date
}

/** Returns CSV with CRLF and a byte order mark, without which Excel misreads UTF-8. */
export function formatCsv({ fields, data }: CsvTable): string {
    const rows = Papa.unparse(
        { fields, data: data.map(row => row.map(formatCell)) },
        {
            newline: '\r\n',
            escapeFormulae: FORMULA_PATTERN,
            quotes: value => ALTERNATIVE_DELIMITER_PATTERN.test(value),
        },
    )
    return BYTE_ORDER_MARK + rows
}
