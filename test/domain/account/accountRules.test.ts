import {
    cleanEmail,
    cleanResetCode,
    validateDisplayName,
    validateEmail,
    validateNewPassword,
    validateResetCode,
} from '@ripline/domain/account/accountRules'

describe('e-mail', () => {
    it.each([' Mika@Example.com ', 'ｍｉｋａ＠ｅｘａｍｐｌｅ．ｃｏｍ'])('cleans "%s"', text => {
        expect(cleanEmail(text)).toBe('mika@example.com')
    })

    it('ignores half of an emoji', () => {
        expect(validateEmail('mika@example.com\ud83c')).toBeUndefined()
    })

    it('accepts an address between spaces', () => {
        expect(validateEmail(' mika+x@example.co.jp ')).toBeUndefined()
    })

    it.each(['mika', 'mika@example', 'mika@example,com', 'mi ka@example.com'])(
        'refuses "%s"',
        text => {
            expect(validateEmail(text)).toBe('Enter an e-mail address like name@example.com')
        },
    )
})

describe('new password', () => {
    it.each(['12345678', 'x'.repeat(72), 'ド'.repeat(24)])('accepts "%s"', password => {
        expect(validateNewPassword(password)).toBeUndefined()
    })

    it.each([
        ['1234567', 'Use at least 8 characters'],
        ['🌀'.repeat(7), 'Use at least 8 characters'],
        [' '.repeat(8), 'Use more than spaces'],
        ['x'.repeat(73), 'Use at most 72 characters (1 too many)'],
        ['ド'.repeat(25), 'Use a shorter password. Emoji, accents and Japanese take extra room'],
    ])('refuses "%s"', (password, expectedMessage) => {
        expect(validateNewPassword(password)).toBe(expectedMessage)
    })
})

describe('display name', () => {
    it('counts an emoji as one character', () => {
        expect(validateDisplayName('🌀'.repeat(30))).toBeUndefined()
    })

    it.each([
        ['   ', 'Enter a display name'],
        ['x'.repeat(31), 'Use at most 30 characters (1 too many)'],
    ])('refuses "%s"', (text, expectedMessage) => {
        expect(validateDisplayName(text)).toBe(expectedMessage)
    })
})

describe('reset code', () => {
    it.each(['1234 5678', '1234-5678', '１２３４５６７８'])('cleans "%s"', text => {
        expect(cleanResetCode(text)).toBe('12345678')
    })

    it.each(['', '1234567', '123456789', '1234567a'])('refuses "%s"', text => {
        expect(validateResetCode(text)).toBe('Enter the 8-digit code from the e-mail')
    })
})
