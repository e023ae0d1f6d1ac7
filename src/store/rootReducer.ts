import { combineReducers } from '@reduxjs/toolkit'

import { accountSlice } from './account/accountSlice'
import { catalogueSlice } from './catalogue/catalogueSlice'
import { liveSessionSlice } from './launches/liveSessionSlice'
import { settingsSlice } from './settings/settingsSlice'
import { syncSlice } from './sync/syncSlice'
import { userDataReducer } from './userData/userDataReducer'

/** A reducer that holds anything of one user resets on `signedOut`. */
export const rootReducer = combineReducers({
    account: accountSlice.reducer,
    catalogue: catalogueSlice.reducer,
    liveSession: liveSessionSlice.reducer,
    settings: settingsSlice.reducer,
    sync: syncSlice.reducer,
    userData: userDataReducer,
})
