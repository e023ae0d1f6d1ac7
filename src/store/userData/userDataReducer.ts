import { createAction, type UnknownAction } from '@reduxjs/toolkit'

import { EMPTY_USER_DATA, type UserData } from '@ripline/services/local/userDataStorage'
import { signedOut } from '@ripline/store/account/accountSlice'

export const userDataChanged = createAction<UserData>('userData/changed')

/**
 * Mirrors the local database, which publishes its data after each stored write. It is not a slice,
 * because Immer would visit and freeze every record at start.
 */
export function userDataReducer(state = EMPTY_USER_DATA, action: UnknownAction): UserData {
    if (userDataChanged.match(action)) {
        return action.payload
    }
    return signedOut.match(action) ? EMPTY_USER_DATA : state
}
