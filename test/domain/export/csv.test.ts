import Papa from 'papaparse'

import { type CsvCell, formatCsv } from '@ripline/domain/export/csv'

function getWrittenCell(cell: CsvCell) {
    const csv = formatCsv({ fields: ['Id', 'Cell'], data: [[1, cell]] })
    return Papa.parse<string[]>(csv).data[1]![1]
}

it('starts with a byte order mark and ends lines with CRLF', () => {
    const csv = formatCsv({ fields: ['Name', 'Weight'], data: [['ドランソード', 34.9]] })

    expect(csv).toBe('\ufeffName,Weight\r\nドランソード,34.9')
})

it.each(['=1+1', '+1 point', '-ish', '@kai', ' =A1', '＝A1', '=SUM(A1)\nsecond line'])(
    'keeps the formula-like %j as text',
    text => {
        expect(getWrittenCell(text)).toBe(`'${text}`)
    },
)

it.each(['won;=1+1', 'won\t=1+1'])('quotes %j, which another delimiter would split', text => {
    expect(formatCsv({ fields: ['Notes'], data: [[text]] })).toContain(`"${text}"`)
})

it.each([
    ...['9-60', '4:2', '1/2', '９-６０', '9月6日', 'May 2026', '3 March', '2027-01-09', '3 pm'],
    ...['007', '1e5', '5%', '$5', '(5)', '.5', 'TRUE'],
])('keeps the date-like or number-like %j as text with an invisible prefix', text => {
    expect(getWrittenCell(text)).toBe(`\u200b${text}`)
})

it.each(['Wizard Rod 9-60B', 'Said "wow", twice\nthen lost'])('leaves %j unchanged', text => {
    expect(getWrittenCell(text)).toBe(text)
})

it('writes a date without a prefix', () => {
    expect(getWrittenCell({ date: '2027-01-09 18:20:05' })).toBe('2027-01-09 18:20:05')
})

it('leaves a number unchanged', () => {
    expect(getWrittenCell(8500)).toBe('8500')
})
