import { formatCount } from '@ripline/domain/format'
import { ApiError, isConnectionError } from '@ripline/services/network/ApiError'

export type AccountField = 'displayName' | 'email' | 'password' | 'code'

export interface AccountError {
    /** Absent when the failure concerns no field. */
    field?: AccountField
    message: string
}

const REFUSED_FIELD_ERRORS: AccountError[] = [
    { field: 'displayName', message: 'This name cannot be used. Choose another one' },
    { field: 'email', message: 'This e-mail address cannot be used. Check it for mistakes' },
    { field: 'password', message: 'This password cannot be used. Choose another one' },
]

const SERVER_ERROR = { message: 'The server had a problem. Try again in a moment.' }

function formatWait(seconds: number): string {
    return seconds < 60
        ? formatCount(seconds, 'second')
        : formatCount(Math.ceil(seconds / 60), 'minute')
}

/** Translates the failure of an account action into the player's words. */
export function describeAccountError(error: unknown): AccountError {
    if (!(error instanceof ApiError)) {
        return { message: 'Could not save to this phone. Check its free space and try again.' }
    }
    if (isConnectionError(error)) {
        return { message: 'No connection. Check your network and try again.' }
    }
    if (error.status === 429) {
        const wait = error.retryAfterSeconds ? formatWait(error.retryAfterSeconds) : 'a moment'
        return { message: `Too many attempts. Try again in ${wait}.` }
    }
    switch (error.code) {
        case 'invalid_credentials':
            return { field: 'password', message: 'Wrong e-mail or password' }
        case 'email_taken':
            return {
                field: 'email',
                message: 'This e-mail already has an account. Sign in instead',
            }
        case 'invalid_reset_code':
            return { field: 'code', message: 'This code is wrong or has expired' }
        case 'mail_unavailable':
            return { message: 'The server cannot send e-mail right now. Try again later.' }
        case 'invalid_request':
            return REFUSED_FIELD_ERRORS.find(({ field }) => field === error.field) ?? SERVER_ERROR
        default:
            return SERVER_ERROR
    }
}
