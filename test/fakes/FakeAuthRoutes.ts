import { encodeURI as encodeBase64Url } from 'js-base64'
import { v4 as createUuid } from 'uuid'

import { LIMITS } from '@ripline/domain/limits.generated'
import { ApiError } from '@ripline/services/network/ApiError'
import type {
    ErrorBody,
    PasswordResetConfirmation,
    SignInRequest,
    SignUpRequest,
    Tokens,
} from '@ripline/types/api'

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60

interface Account {
    userId: string
    email: string
    password: string
    resetCode: string | null
}

interface RefreshToken {
    userId: string
    /** Shared by every token that descends from one sign-in. */
    familyId: string
    predecessor: string | null
}

const normalizeEmail = (email: string) => email.trim().toLowerCase()

function createResponseError(status: number, code: ErrorBody['code'], field?: string) {
    return new ApiError('response', { status, code, field, message: code })
}

function validatePassword(password: string) {
    if ([...password].length < LIMITS.NewPassword.minLength) {
        throw createResponseError(400, 'invalid_request', 'password')
    }
}

/** The server's account routes, in memory. Failures are the `ApiError`s of the HTTP client. */
export class FakeAuthRoutes {
    /** The code of the most recent reset mail. */
    lastResetCode: string | null = null

    private readonly accounts = new Map<string, Account>()
    private readonly accessTokens = new Map<string, { userId: string; expiresAt: number }>()
    private readonly refreshTokensByValue = new Map<string, RefreshToken>()

    signUp({ email, password }: SignUpRequest): Tokens {
        validatePassword(password)
        if (this.findAccount(email)) {
            throw createResponseError(409, 'email_taken', 'email')
        }
        const userId = createUuid()
        this.accounts.set(userId, {
            userId,
            email: normalizeEmail(email),
            password,
            resetCode: null,
        })
        return this.issueTokens({ userId, familyId: createUuid(), predecessor: null })
    }

    signIn({ email, password }: SignInRequest): Tokens {
        const account = this.findAccount(email)
        if (!account || account.password !== password) {
            throw createResponseError(401, 'invalid_credentials')
        }
        const { userId } = account
        return this.issueTokens({ userId, familyId: createUuid(), predecessor: null })
    }

    /** A token stays valid until its successor is used. */
    refreshTokens(refreshToken: string): Tokens {
        const token = this.refreshTokensByValue.get(refreshToken)
        if (!token) {
            throw createResponseError(401, 'invalid_token')
        }
        if (token.predecessor !== null) {
            this.refreshTokensByValue.delete(token.predecessor)
        }
        return this.issueTokens({ ...token, predecessor: refreshToken })
    }

    signOut(refreshToken: string): void {
        const familyId = this.refreshTokensByValue.get(refreshToken)?.familyId
        this.deleteRefreshTokens(token => token.familyId === familyId)
    }

    requestPasswordReset(email: string): void {
        const account = this.findAccount(email)
        if (account) {
            account.resetCode = String(Math.floor(Math.random() * 1e8)).padStart(8, '0')
            this.lastResetCode = account.resetCode
        }
    }

    confirmPasswordReset({ email, code, password }: PasswordResetConfirmation): void {
        validatePassword(password)
        const account = this.findAccount(email)
        if (!account || account.resetCode !== code.replace(/[\s-]/g, '')) {
            throw createResponseError(400, 'invalid_reset_code', 'code')
        }
        account.password = password
        account.resetCode = null
        this.deleteRefreshTokens(token => token.userId === account.userId)
    }

    deleteAccount(userId: string): void {
        this.accounts.delete(userId)
        this.deleteRefreshTokens(token => token.userId === userId)
    }

    /** Returns the user id of a valid access token, or throws the server's 401. */
    authenticate(accessToken: string): string {
        const token = this.accessTokens.get(accessToken)
        if (token && !this.accounts.has(token.userId)) {
            throw createResponseError(401, 'account_not_found')
        }
        if (!token || token.expiresAt <= Date.now()) {
            throw createResponseError(401, 'invalid_token')
        }
        return token.userId
    }

    /** Refuses every access token issued so far, although its `exp` claim lies in the future. */
    expireAccessTokens(): void {
        this.accessTokens.forEach(token => {
            token.expiresAt = 0
        })
    }

    revokeRefreshTokens(): void {
        this.refreshTokensByValue.clear()
    }

    private findAccount(email: string): Account | undefined {
        return [...this.accounts.values()].find(account => account.email === normalizeEmail(email))
    }

    private deleteRefreshTokens(isSelected: (token: RefreshToken) => boolean): void {
        for (const [value, token] of this.refreshTokensByValue) {
            if (isSelected(token)) {
                this.refreshTokensByValue.delete(value)
            }
        }
    }

    private issueTokens(token: RefreshToken): Tokens {
        const { userId } = token
        const exp = Math.floor(Date.now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS
        const header = encodeBase64Url(JSON.stringify({ alg: 'none', typ: 'JWT' }))
        const claims = encodeBase64Url(JSON.stringify({ sub: userId, exp, jti: createUuid() }))
        const accessToken = `${header}.${claims}.`
        const refreshToken = createUuid()
        this.accessTokens.set(accessToken, { userId, expiresAt: exp * 1000 })
        this.refreshTokensByValue.set(refreshToken, token)
        return { userId, accessToken, refreshToken }
    }
}
