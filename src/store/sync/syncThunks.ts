import type { AppThunk } from '@ripline/store/types'

/** Syncs at once, ignoring the back-off. The outcome is in `selectSyncActivity`. */
export const syncNow =
    (): AppThunk<Promise<void>> =>
    async (_dispatch, _getState, { account }) =>
        account?.scheduler.syncNow()
