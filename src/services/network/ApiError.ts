import type { ErrorBody } from '@ripline/types/api'

export type ApiErrorKind = 'unreachable' | 'timeout' | 'cancelled' | 'response'

export interface ApiErrorDetails extends Partial<ErrorBody> {
    status?: number
    retryAfterSeconds?: number
}

/** A failed request. Only the kind `response` has a status. */
export class ApiError extends Error {
    readonly kind: ApiErrorKind
    readonly status?: number
    readonly code?: ErrorBody['code']
    readonly field?: string
    readonly retryAfterSeconds?: number

    constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
        super(details.message ?? `request failed: kind ${kind}, status ${details.status ?? 'none'}`)
        this.name = 'ApiError'
        this.kind = kind
        this.status = details.status
        this.code = details.code
        this.field = details.field
        this.retryAfterSeconds = details.retryAfterSeconds
    }
}

export function isUnauthorizedError(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status === 401
}

export function isAccountNotFoundError(error: unknown): boolean {
    return error instanceof ApiError && error.code === 'account_not_found'
}

/** Returns true when the server gave no answer. */
export function isConnectionError(error: unknown): boolean {
    return error instanceof ApiError && (error.kind === 'unreachable' || error.kind === 'timeout')
}
