import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'
import type { Mutex } from 'async-mutex'

import type { SignedInAccount } from '@ripline/services/sync/SignedInAccount'
import type { AppDependencies } from '@ripline/types/dependencies'

import type { rootReducer } from './rootReducer'

export interface ThunkContext {
    dependencies: AppDependencies
    getCurrentTime: () => number
    /** Null while nobody is signed in. */
    account: SignedInAccount | null
    /** Held while `account` is opened or closed. */
    accountMutex: Mutex
}

export type RootState = ReturnType<typeof rootReducer>

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>
