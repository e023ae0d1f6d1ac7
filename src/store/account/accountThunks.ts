import noop from 'lodash/noop'

import { migrateStorage, NewerStorageFormatError } from '@ripline/services/local/storageFormat'
import { loadCachedCatalogue } from '@ripline/store/catalogue/catalogueThunks'
import { loadSettings } from '@ripline/store/settings/settingsThunks'
import type { AppThunk } from '@ripline/store/types'
import type {
    PasswordResetConfirmation,
    SignInRequest,
    SignUpRequest,
    Tokens,
} from '@ripline/types/api'

import { closeAccount, openAccount, releaseAccount, withAccountLock } from './accountLifecycle'
import { signedOut, startupBegan, startupFailed } from './accountSlice'
import { getAccount } from './getAccount'

/** Reads what the phone has stored. After a failure nothing is written, and it can be repeated. */
export const startApp = () =>
    withAccountLock(async (dispatch, _, { dependencies }) => {
        dispatch(startupBegan())
        try {
            await migrateStorage(dependencies.keyValueStore)
            const [tokens] = await Promise.all([
                // A keychain can lose its key for good. A sign-in replaces the entry and finds the data.
                dependencies.tokenStore.load().catch(() => 'unreadable' as const),
                dispatch(loadSettings()),
                dispatch(loadCachedCatalogue()),
            ])
            if (tokens === 'unreadable') {
                dispatch(signedOut('expired'))
            } else if (tokens) {
                await dispatch(openAccount(tokens))
            } else {
                dispatch(signedOut(null))
            }
        } catch (error) {
            const isNewerFormat = error instanceof NewerStorageFormatError
            dispatch(startupFailed(isNewerFormat ? 'newerStorageFormat' : 'storageUnreadable'))
        }
    })

/** Stops the account's requests and timers without signing out. */
export const stopApp = () => withAccountLock(releaseAccount())

const completeSignIn = (tokens: Tokens) =>
    withAccountLock(async (dispatch, _, { dependencies }) => {
        await dependencies.tokenStore.save(tokens)
        await dispatch(openAccount(tokens))
    })

export const signUp =
    (request: SignUpRequest): AppThunk<Promise<void>> =>
    async (dispatch, _, { dependencies }) =>
        dispatch(completeSignIn(await dependencies.apiClient.signUp(request)))

export const signIn =
    (request: SignInRequest): AppThunk<Promise<void>> =>
    async (dispatch, _, { dependencies }) =>
        dispatch(completeSignIn(await dependencies.apiClient.signIn(request)))

export const requestPasswordReset =
    (email: string): AppThunk<Promise<void>> =>
    (_dispatch, _getState, { dependencies }) =>
        dependencies.apiClient.requestPasswordReset(email)

export const confirmPasswordReset =
    (confirmation: PasswordResetConfirmation): AppThunk<Promise<void>> =>
    (_dispatch, _getState, { dependencies }) =>
        dependencies.apiClient.confirmPasswordReset(confirmation)

export const signOut = (): AppThunk<Promise<void>> => async (dispatch, _, context) => {
    const account = getAccount(context)
    try {
        await dispatch(closeAccount(account, 'requested'))
    } finally {
        // Signing out works offline: a refresh token that is not revoked here expires on the server.
        context.dependencies.apiClient.signOut(account.authorizer.tokens.refreshToken).catch(noop)
    }
}

export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch, _, context) => {
    const account = getAccount(context)
    const { apiClient } = context.dependencies
    await account.database.writeValues({ isAccountDeletionRequested: true })
    try {
        await account.authorizer.send(request => apiClient.deleteAccount(request))
    } catch (error) {
        // A retry after a lost response, or the socket's closing, finds the account already gone.
        if (!account.authorizer.isAccountDeleted) {
            throw error
        }
    }
    await dispatch(closeAccount(account, 'accountDeleted'))
}
