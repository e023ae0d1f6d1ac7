import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { SyncActivity } from '@ripline/services/sync/SyncScheduler'
import { signedOut } from '@ripline/store/account/accountSlice'

interface SyncSliceState {
    isOnline: boolean
    activity: SyncActivity
}

const initialState: SyncSliceState = { isOnline: true, activity: 'idle' }

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        onlineChanged(state, action: PayloadAction<boolean>) {
            state.isOnline = action.payload
        },
        syncActivityChanged(state, action: PayloadAction<SyncActivity>) {
            state.activity = action.payload
        },
    },
    extraReducers: builder => builder.addCase(signedOut, () => initialState),
})

export const { onlineChanged, syncActivityChanged } = syncSlice.actions
