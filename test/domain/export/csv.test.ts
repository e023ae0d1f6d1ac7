import Papa from 'papaparse'

import { formatCsv } from '@ripline/domain/export/csv'

function getWrittenCell(cell: string | number) {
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

it.each(['9-60', '1-60', '4-2', '4:2', '1/2', '007', '９-６０', 'May 2026', '3 March'])(
    'keeps the date-like or number-like %j as text',
    text => {
        expect(getWrittenCell(text)).toBe(`'${text}`)
    },
)

it.each(['Wizard Rod 9-60B', 'Said "wow", twice\nthen lost', '2027-01-09', '2027-01-09 18:20:05'])(
    'leaves %j unchanged',
    text => {
        expect(getWrittenCell(text)).toBe(text)
    },
)

it('leaves a number unchanged', () => {
    expect(getWrittenCell(8500)).toBe('8500')
})
