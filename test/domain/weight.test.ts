import { parseWeight, validatePartWeight } from '@ripline/domain/weight'

it.each(['32,5', '32.5', ' 32.5 g', '32.5G', '３２．５', '32.50 grams'])(
    'reads %j as 32.5',
    text => {
        expect(parseWeight(text)).toBe(32.5)
        expect(validatePartWeight(text)).toBeUndefined()
    },
)

it('accepts a blank weight as no weight', () => {
    expect(parseWeight('  ')).toBeNull()
    expect(validatePartWeight('  ')).toBeUndefined()
})

it.each([
    ['heavy', 'Enter a weight in grams, such as 32.5'],
    ['-3', 'Enter a weight in grams, such as 32.5'],
    ['1e2', 'Enter a weight in grams, such as 32.5'],
    ['3.2.5', 'Enter a weight in grams, such as 32.5'],
    ['1,000', 'Use at most 2 decimal places'],
    ['0', 'Enter a weight from 0.01 to 500 g'],
    ['500.01', 'Enter a weight from 0.01 to 500 g'],
])('refuses %j', (text, expectedMessage) => {
    expect(validatePartWeight(text)).toBe(expectedMessage)
})
