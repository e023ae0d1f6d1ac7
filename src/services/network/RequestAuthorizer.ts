import { Mutex } from 'async-mutex'
import { jwtDecode } from 'jwt-decode'

import type { ApiClient, RequestContext, Tokens } from '@ripline/types/api'
import type { TokenStore } from '@ripline/types/dependencies'

import { ApiError, isAccountNotFoundError, isUnauthorizedError } from './ApiError'

const EXPIRY_MARGIN_MS = 30_000

interface RequestAuthorizerOptions {
    apiClient: ApiClient
    tokenStore: TokenStore
    tokens: Tokens
    /** Called when the server refuses the refresh token. */
    onSignInExpired: () => void
}

/** Sends one user's requests with their access token, and refreshes it when it is refused. */
export class RequestAuthorizer {
    private readonly abortController = new AbortController()
    private readonly tokenStoreMutex = new Mutex()
    private pendingRefresh: Promise<void> | null = null
    /** True once the server has answered that the account no longer exists. */
    isAccountDeleted = false
    tokens: Tokens

    constructor(private readonly options: RequestAuthorizerOptions) {
        this.tokens = options.tokens
    }

    /** Sends `request`. After a 401 it refreshes the tokens once and sends it again. */
    async send<Response>(request: (context: RequestContext) => Promise<Response>) {
        const { accessToken } = this.tokens
        try {
            return await this.sendOnce(request)
        } catch (error) {
            if (!isUnauthorizedError(error)) {
                throw error
            }
            this.isAccountDeleted = isAccountNotFoundError(error)
            // A concurrent request may already have replaced the refused token.
            if (accessToken === this.tokens.accessToken) {
                await this.refreshTokens()
            }
            return this.sendOnce(request)
        }
    }

    /** Returns an access token for a connection that cannot be retried after a 401. */
    async getUnexpiredAccessToken(currentTime: number): Promise<string> {
        const { exp: expiresAtSeconds = 0 } = jwtDecode(this.tokens.accessToken)
        if (expiresAtSeconds * 1000 - EXPIRY_MARGIN_MS < currentTime) {
            await this.refreshTokens()
        }
        return this.tokens.accessToken
    }

    /** Cancels the requests in flight and every later one. Afterwards no tokens are stored. */
    async close(): Promise<void> {
        this.abortController.abort()
        await this.tokenStoreMutex.waitForUnlock()
    }

    private async sendOnce<Response>(request: (context: RequestContext) => Promise<Response>) {
        this.throwIfAborted()
        const { signal } = this.abortController
        const response = await request({ accessToken: this.tokens.accessToken, signal })
        this.throwIfAborted()
        return response
    }

    private refreshTokens(): Promise<void> {
        this.pendingRefresh ??= this.rotateTokens().finally(() => {
            this.pendingRefresh = null
        })
        return this.pendingRefresh
    }

    private async rotateTokens(): Promise<void> {
        const { apiClient, tokenStore, onSignInExpired } = this.options
        try {
            const tokens = await this.sendOnce(() =>
                apiClient.refreshTokens(this.tokens.refreshToken),
            )
            // Using the new refresh token revokes the old one, so it must be stored first.
            await this.tokenStoreMutex.runExclusive(() => tokenStore.save(tokens))
            this.tokens = tokens
        } catch (error) {
            this.throwIfAborted()
            if (isUnauthorizedError(error)) {
                onSignInExpired()
            }
            throw error
        }
    }

    private throwIfAborted(): void {
        if (this.abortController.signal.aborted) {
            throw new ApiError('cancelled')
        }
    }
}
