import { clearUserData, loadUserData } from '@ripline/services/local/userDataStorage'
import { SignedInAccount } from '@ripline/services/sync/SignedInAccount'
import { refreshCatalogueIfStale } from '@ripline/store/catalogue/catalogueThunks'
import { selectUnsyncedChangeCount } from '@ripline/store/sync/syncSelectors'
import { onlineChanged, syncActivityChanged } from '@ripline/store/sync/syncSlice'
import type { AppThunk } from '@ripline/store/types'
import { userDataChanged } from '@ripline/store/userData/userDataReducer'
import type { Tokens } from '@ripline/types/api'

import { signedIn, signedOut, type SignOutReason } from './accountSlice'

/** Runs `thunk` after every earlier one, so that a double tap cannot leave two accounts syncing. */
export const withAccountLock =
    (thunk: AppThunk<Promise<void>>): AppThunk<Promise<void>> =>
    (dispatch, _, { accountMutex }) =>
        accountMutex.runExclusive(() => dispatch(thunk))

/** Stops the open account, if any, and waits for its writes. The caller holds the account lock. */
export const releaseAccount =
    (): AppThunk<Promise<void>> => async (_dispatch, _getState, context) => {
        const { account } = context
        context.account = null
        await account?.close()
    }

/**
 * Loads the local data of the tokens' user, shows it, and starts to sync. It needs no network. The
 * caller holds the account lock.
 */
export const openAccount =
    (tokens: Tokens): AppThunk<Promise<void>> =>
    async (dispatch, _, context) => {
        const { dependencies, getCurrentTime } = context
        await dispatch(releaseAccount())
        const data = await loadUserData(dependencies.keyValueStore, tokens.userId)
        const account: SignedInAccount = new SignedInAccount({
            dependencies,
            getCurrentTime,
            tokens,
            data,
            onDataChange: changedData => dispatch(userDataChanged(changedData)),
            onOnlineChange: isOnline => dispatch(onlineChanged(isOnline)),
            onSyncActivityChange: activity => {
                dispatch(syncActivityChanged(activity))
                if (activity === 'running') {
                    void dispatch(refreshCatalogueIfStale())
                }
            },
            onSignInExpired: () => {
                const { isAccountDeleted } = account.authorizer
                const { isAccountDeletionRequested } = account.database.data.values
                const reason =
                    isAccountDeleted && isAccountDeletionRequested ? 'accountDeleted' : 'expired'
                // If the keychain keeps the refused tokens, the next start ends up here again.
                dispatch(closeAccount(account, reason)).catch(console.warn)
            },
        })
        context.account = account
        dispatch(userDataChanged(data))
        account.startSyncing()
        dispatch(signedIn(tokens.userId))
    }

/**
 * Leaves `account` and returns to Welcome. Its local data stays when the sign-in expired, and on a
 * sign-out while the server lacks some of it, so that the next sign-in can upload it.
 */
export const closeAccount = (account: SignedInAccount, reason: SignOutReason) =>
    withAccountLock(async (dispatch, getState, context) => {
        if (context.account !== account) {
            return
        }
        const { tokenStore, keyValueStore } = context.dependencies
        try {
            await dispatch(releaseAccount())
            const isFullyUploaded = selectUnsyncedChangeCount(getState()) === 0
            if (reason === 'accountDeleted' || (reason === 'requested' && isFullyUploaded)) {
                await clearUserData(keyValueStore, account.userId)
            }
        } finally {
            await tokenStore.clear().finally(() => dispatch(signedOut(reason)))
        }
    })
