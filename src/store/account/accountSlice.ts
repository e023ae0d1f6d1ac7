import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type StartupFailure = 'storageUnreadable' | 'newerStorageFormat'

export type SignOutReason = 'requested' | 'expired' | 'accountDeleted'

export type AccountState =
    | { phase: 'starting' }
    | { phase: 'failed'; failure: StartupFailure }
    | { phase: 'signedOut'; reason: SignOutReason | null }
    | { phase: 'signedIn'; userId: string }

export const accountSlice = createSlice({
    name: 'account',
    initialState: { phase: 'starting' } as AccountState,
    reducers: {
        startupBegan: () => ({ phase: 'starting' as const }),
        startupFailed: (_, action: PayloadAction<StartupFailure>) => ({
            phase: 'failed' as const,
            failure: action.payload,
        }),
        signedIn: (_, action: PayloadAction<string>) => ({
            phase: 'signedIn' as const,
            userId: action.payload,
        }),
        signedOut: (_, action: PayloadAction<SignOutReason | null>) => ({
            phase: 'signedOut' as const,
            reason: action.payload,
        }),
    },
    selectors: { selectAccount: state => state },
})

export const { startupBegan, startupFailed, signedIn, signedOut } = accountSlice.actions
export const { selectAccount } = accountSlice.selectors
