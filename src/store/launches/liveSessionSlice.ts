import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { SessionSetup } from '@ripline/domain/launches/sessionSetup'
import { signedOut } from '@ripline/store/account/accountSlice'

import type { LaunchDraft } from './launchThunks'

/** A part of a connection with one setup. Its first launch creates the session `sessionId`. */
export interface Recording extends SessionSetup {
    sessionId: string
    /** The all-time best before its first launch, or 0 without one. */
    previousBestRpm: number
}

interface LiveSessionState {
    sensorId: string | null
    /** Those of the latest connection, oldest first. The last one receives the readings. */
    recordings: Recording[]
    ignoredReadingCount: number
    lastReadingTime: number
    /** Readings that storage refused. They outlast the connection, so that they can be retried. */
    unsavedLaunches: LaunchDraft[]
}

const initialState: LiveSessionState = {
    sensorId: null,
    recordings: [],
    ignoredReadingCount: 0,
    lastReadingTime: 0,
    unsavedLaunches: [],
}

export const liveSessionSlice = createSlice({
    name: 'liveSession',
    initialState,
    reducers: {
        sensorConnected(state, action: PayloadAction<string>) {
            state.sensorId = action.payload
            state.recordings = []
            state.ignoredReadingCount = 0
        },
        recordingStarted(state, action: PayloadAction<Omit<Recording, 'previousBestRpm'>>) {
            state.recordings.push({ ...action.payload, previousBestRpm: 0 })
        },
        previousBestRead(state, action: PayloadAction<number>) {
            const recording = state.recordings.at(-1)
            if (recording) {
                recording.previousBestRpm = action.payload
            }
        },
        readingAccepted(state, action: PayloadAction<number>) {
            state.lastReadingTime = action.payload
        },
        readingIgnored(state) {
            state.ignoredReadingCount += 1
        },
        launchSaveFailed(state, action: PayloadAction<LaunchDraft>) {
            state.unsavedLaunches.push(action.payload)
        },
        unsavedLaunchesDequeued(state) {
            state.unsavedLaunches = []
        },
    },
    extraReducers: builder => builder.addCase(signedOut, () => initialState),
    selectors: {
        selectLiveSession: state => state,
        selectRecordings: state => state.recordings,
        selectCurrentRecording: state => state.recordings.at(-1),
        selectIgnoredReadingCount: state => state.ignoredReadingCount,
        selectUnsavedLaunches: state => state.unsavedLaunches,
    },
})

export const {
    sensorConnected,
    recordingStarted,
    previousBestRead,
    readingAccepted,
    readingIgnored,
    launchSaveFailed,
    unsavedLaunchesDequeued,
} = liveSessionSlice.actions

export const {
    selectLiveSession,
    selectRecordings,
    selectCurrentRecording,
    selectIgnoredReadingCount,
    selectUnsavedLaunches,
} = liveSessionSlice.selectors
