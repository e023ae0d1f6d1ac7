import {
    cleanMultilineText,
    cleanSingleLineText,
    createSearchMatcher,
    getLabelKey,
    getSearchKey,
    validateTextLength,
} from '@ripline/domain/text'

it('counts an emoji as one character', () => {
    expect(validateTextLength('🌀'.repeat(40), 40)).toBeUndefined()
})

it('says by how much a text is too long', () => {
    expect(validateTextLength('a'.repeat(43), 40)).toBe('Use at most 40 characters (3 too many)')
})

it('collapses the spaces and line breaks of a pasted name', () => {
    expect(cleanSingleLineText('  Winter \n Open\u0000 ')).toBe('Winter Open')
})

it('keeps the line breaks of notes', () => {
    expect(cleanMultilineText('Opens soft.\r\nThen attacks. ')).toBe('Opens soft.\nThen attacks.')
})

it.each([' kai ', 'KAI', 'Ｋａｉ'])('gives %p the label key of "Kai"', label => {
    expect(getLabelKey(label)).toBe(getLabelKey('Kai'))
})

it.each([
    ['dransword', 'Dran Sword'],
    ['SWORD DRAN', 'Dran Sword'],
    ['zoe', 'Zoë'],
    ['９－６０', '9-60'],
    ['ﾄﾞﾗﾝ', 'ドランソード'],
])('finds %p in %p', (query, text) => {
    expect(createSearchMatcher(query)(getSearchKey(text))).toBe(true)
})

it('requires every word of a query', () => {
    expect(createSearchMatcher('dran dagger')(getSearchKey('Dran Sword'))).toBe(false)
})

it('drops half an emoji, which the server refuses, and keeps a whole one', () => {
    expect(cleanSingleLineText('Kai 🌀\ud83c')).toBe('Kai 🌀')
})
