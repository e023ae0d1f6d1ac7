import { createSelector } from '@reduxjs/toolkit'

import type { RootState } from '@ripline/store/types'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'

import { selectSessionLaunches } from './launchSelectors'
import { selectRecordings } from './liveSessionSlice'

/** The stored sessions of the latest connection, oldest first, as are their launches. */
export const selectRecordedSessions = createSelector(
    [selectRecordings, (state: RootState) => state],
    (recordings, state) =>
        recordings.flatMap(({ sessionId, previousBestRpm }) => {
            const session = selectRecordById(state, 'sessions', sessionId)
            const launches = selectSessionLaunches(state, sessionId)
            return session ? [{ session, launches, previousBestRpm }] : []
        }),
)
