import isEmail from 'validator/lib/isEmail'

import { LIMITS } from '@ripline/domain/limits.generated'
import { cleanSingleLineText, countCodePoints, validateTextLength } from '@ripline/domain/text'

export const RESET_CODE_LENGTH = 8

/** Accepts an address typed in full-width characters, in capitals or between spaces. */
export function cleanEmail(text: string): string {
    return cleanSingleLineText(text.normalize('NFKC')).toLowerCase()
}

/** Accepts a code typed in full-width digits, or grouped with spaces or hyphens. */
export function cleanResetCode(text: string): string {
    return text.normalize('NFKC').replace(/[\s-]/g, '')
}

export function validateEmail(text: string): string | undefined {
    const email = cleanEmail(text)
    if (email === '') {
        return 'Enter your e-mail address'
    }
    return (
        validateTextLength(email, LIMITS.Email.maxLength) ??
        (isEmail(email) ? undefined : 'Enter an e-mail address like name@example.com')
    )
}

/** The maximum counts bytes of UTF-8, which is the limit of the server's password hash. */
export function validateNewPassword(password: string): string | undefined {
    const { minLength, maxLength } = LIMITS.NewPassword
    if (countCodePoints(password) < minLength) {
        return `Use at least ${minLength} characters`
    }
    if (password.trim() === '') {
        return 'Use more than spaces'
    }
    return (
        validateTextLength(password, maxLength) ??
        (new TextEncoder().encode(password).length <= maxLength
            ? undefined
            : 'Use a shorter password. Emoji, accents and Japanese take extra room')
    )
}

export function validateDisplayName(text: string): string | undefined {
    const displayName = cleanSingleLineText(text)
    return displayName === ''
        ? 'Enter a display name'
        : validateTextLength(displayName, LIMITS.DisplayName.maxLength)
}

export function validateResetCode(text: string): string | undefined {
    const code = cleanResetCode(text)
    return code.length === RESET_CODE_LENGTH && /^\d+$/.test(code)
        ? undefined
        : `Enter the ${RESET_CODE_LENGTH}-digit code from the e-mail`
}
