import { useState } from 'react'

import { syncNow } from '@ripline/store/sync/syncThunks'
import type { AppThunk } from '@ripline/store/types'

import { useAppDispatch } from './storeHooks'

/** Returns the pull-to-refresh props of a list or a `ScrollScreen`. By default it syncs. */
export function usePullToRefresh(refresh: () => AppThunk<Promise<void>> = syncNow) {
    const dispatch = useAppDispatch()
    const [refreshing, setRefreshing] = useState(false)
    const onRefresh = async () => {
        setRefreshing(true)
        await dispatch(refresh())
        setRefreshing(false)
    }
    return { refreshing, onRefresh }
}
