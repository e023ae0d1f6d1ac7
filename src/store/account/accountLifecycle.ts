import { listUnsyncedRecords } from '@ripline/domain/records/recordTables'
import { clearUserData, loadUserData } from '@ripline/services/local/userDataStorage'
import { SignedInAccount } from '@ripline/services/sync/SignedInAccount'
import { refreshCatalogueIfStale } from '@ripline/store/catalogue/catalogueThunks'
import { onlineChanged, syncActivityChanged } from '@ripline/store/sync/syncSlice'
import type { AppThunk } from '@ripline/store/types'
import { userDataChanged } from '@ripline/store/userData/userDataReducer'
import type { Tokens } from '@ripline/types/api'

import { signedIn, signedOut, type SignOutReason } from './accountSlice'

/** Loads the local data of the tokens' user, shows it, and starts to sync. Needs no network. */
export const openAccount =
    (tokens: Tokens): AppThunk<Promise<void>> =>
    async (dispatch, _, context) => {
        const { dependencies, getCurrentTime } = context
        const data = await loadUserData(dependencies.keyValueStore, tokens.userId)
        await context.account?.close()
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
export const closeAccount =
    (account: SignedInAccount, reason: SignOutReason): AppThunk<Promise<void>> =>
    async (dispatch, _, context) => {
        if (context.account !== account) {
            return
        }
        const { tokenStore, keyValueStore } = context.dependencies
        context.account = null
        try {
            await account.close()
            const isFullyUploaded = listUnsyncedRecords(account.database.data.tables).length === 0
            if (reason === 'accountDeleted' || (reason === 'requested' && isFullyUploaded)) {
                await clearUserData(keyValueStore, account.userId)
            }
        } finally {
            await tokenStore.clear().finally(() => dispatch(signedOut(reason)))
        }
    }
