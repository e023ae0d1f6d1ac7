import { isValidRpm, parseRpm, validateRpmText } from '@ripline/domain/launches/rpm'

it.each(['8500', '8,500', '8.500', '8 500', '8\u202f500', '８，５００', ' 8500 RPM '])(
    'reads %j as 8500',
    text => {
        expect(parseRpm(text)).toBe(8500)
    },
)

it.each(['1', '30,000'])('accepts the limit %s', text => {
    expect(validateRpmText(text)).toBeUndefined()
})

it.each(['', '0', '30001', '30,001', '-5', '1e3', 'fast'])('names the range for %j', text => {
    expect(validateRpmText(text)).toBe('Enter a speed from 1 to 30,000 RPM')
})

it.each(['85.5', '85,5', '0.500', '8500.000'])('asks for a whole number for %j', text => {
    expect(validateRpmText(text)).toBe('Enter a whole number, such as 8,500')
})

it.each([0, 30001, 8500.5, NaN])('refuses a reading of %d', rpm => {
    expect(isValidRpm(rpm)).toBe(false)
})
