import {
    getCopyName,
    validateComboName,
    validateComboNotes,
    validateComboParts,
} from '@ripline/domain/combos/comboForm'

it.each([
    ['🌀'.repeat(40), undefined],
    ['🌀'.repeat(41), 'Use at most 40 characters (1 too many)'],
    [' \t ', 'Enter a name'],
])('validates the name "%s"', (name, expected) => {
    expect(validateComboName(name)).toBe(expected)
})

it('refuses notes above 2,000 characters', () => {
    expect(validateComboNotes('a'.repeat(2001))).toBe('Use at most 2,000 characters (1 too many)')
})

it.each([
    [[], 'At least 2 parts'],
    [['blade'], 'At least 2 parts'],
    [['blade', 'blade'], 'At most one part of each type'],
    [['ratchet', 'bit'], undefined],
] as const)('validates the part types %j', (types, expected) => {
    expect(validateComboParts(types.map(type => ({ type })))).toBe(expected)
})

it('keeps the name of a copy within the limit', () => {
    expect(getCopyName('🌀'.repeat(40))).toBe(`${'🌀'.repeat(35)} copy`)
})
