import { configureStore } from '@reduxjs/toolkit'
import { Mutex } from 'async-mutex'

import type { AppDependencies } from '@ripline/types/dependencies'

import { rootReducer } from './rootReducer'
import type { ThunkContext } from './types'

export function createAppStore(dependencies: AppDependencies, getCurrentTime = () => Date.now()) {
    const extraArgument: ThunkContext = {
        dependencies,
        getCurrentTime,
        account: null,
        accountMutex: new Mutex(),
    }
    return configureStore({
        reducer: rootReducer,
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument },
                // These development checks visit every record on every action.
                immutableCheck: false,
                serializableCheck: false,
            }),
    })
}

export type AppStore = ReturnType<typeof createAppStore>
