import type { components } from './api.generated'
import type { CatalogPart, Product } from './records'

type Schemas = components['schemas']

export type ErrorBody = Schemas['Error']
export type Tokens = Schemas['Tokens']
export type SignUpRequest = Schemas['SignUpRequest']
export type SignInRequest = Schemas['SignInRequest']
export type PasswordResetConfirmation = Schemas['PasswordResetConfirmation']
export type RecordSet = Schemas['RecordSet']
export type PushResult = Schemas['PushResult']
export type PullPage = Schemas['PullPage']
export type SyncEvent = Schemas['SyncEvent']

export interface RequestContext {
    accessToken: string
    signal?: AbortSignal
}

export interface SyncEventHandlers {
    onEvent: (event: SyncEvent) => void
    /** Called once when the socket closes or fails to open, unless the caller closed it. */
    onClose: () => void
}

/** The server's routes. It holds no tokens, and every failure is an `ApiError`. */
export interface ApiClient {
    signUp(request: SignUpRequest): Promise<Tokens>
    signIn(request: SignInRequest): Promise<Tokens>
    refreshTokens(refreshToken: string): Promise<Tokens>
    signOut(refreshToken: string): Promise<void>
    requestPasswordReset(email: string): Promise<void>
    confirmPasswordReset(confirmation: PasswordResetConfirmation): Promise<void>
    deleteAccount(context: RequestContext): Promise<void>
    listCatalogParts(context: RequestContext, updatedAfter: string | null): Promise<CatalogPart[]>
    listProducts(context: RequestContext): Promise<Product[]>
    /** Resolves for status 200 and 422. */
    pushRecords(context: RequestContext, recordSet: RecordSet): Promise<PushResult>
    pullRecords(context: RequestContext, cursor: string | null): Promise<PullPage>
    /** Opens the WebSocket and returns a function that closes it. */
    openSyncEvents(accessToken: string, handlers: SyncEventHandlers): () => void
}
