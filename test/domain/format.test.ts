import { formatDay } from '@ripline/domain/dates'
import { formatInteger, formatLaunchCount, formatWeight } from '@ripline/domain/format'

it.each([
    [999.5, '1,000'],
    [1_234_567, '1,234,567'],
    [null, '—'],
])('formats the integer %p as %p', (value, expected) => {
    expect(formatInteger(value)).toBe(expected)
})

it.each([
    [38, '38.0 g'],
    [34.85, '34.85 g'],
    [34.9 + 6.2 + 2.1, '43.2 g'],
    [null, '—'],
])('formats the weight %p as %p', (weightG, expected) => {
    expect(formatWeight(weightG)).toBe(expected)
})

it.each([
    [1, '1 launch'],
    [1284, '1,284 launches'],
])('formats %p launches as %p', (count, expected) => {
    expect(formatLaunchCount(count)).toBe(expected)
})

it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-09', 'Sat 9 Jan'],
    ['2026-12-28', '28 Dec 2026'],
])('formats the date %s as %p', (date, expected) => {
    expect(formatDay(date, new Date(2027, 0, 11, 12).getTime())).toBe(expected)
})
