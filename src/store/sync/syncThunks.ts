import { planResend } from '@ripline/services/sync/mergeRules'
import { getAccount } from '@ripline/store/account/getAccount'
import type { AppThunk } from '@ripline/store/types'

import { selectSyncActivity, selectSyncStatus, type SyncStatus } from './syncSelectors'

/** Syncs at once, ignoring the back-off. The outcome is in `selectSyncActivity`. */
export const syncNow =
    (): AppThunk<Promise<void>> =>
    async (_dispatch, _getState, { account }) =>
        account?.scheduler.syncNow()

/** Queues the rejected records again, unchanged, and syncs. */
export const resendRejectedRecords =
    (): AppThunk<Promise<void>> => async (dispatch, _, context) => {
        await getAccount(context).database.write(({ tables }) => ({ records: planResend(tables) }))
        await dispatch(syncNow())
    }

/** Returns the failure of the run if there is one, which the overall status can hide. */
export const syncAndGetOutcome =
    (): AppThunk<Promise<SyncStatus>> => async (dispatch, getState) => {
        await dispatch(syncNow())
        const activity = selectSyncActivity(getState())
        return activity === 'idle' ? selectSyncStatus(getState()) : activity
    }
