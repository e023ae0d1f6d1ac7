import { v4 as createUuid } from 'uuid'

import { isValidRpm } from '@ripline/domain/launches/rpm'
import { getSetupKey, type SessionSetup } from '@ripline/domain/launches/sessionSetup'
import type { AppThunk } from '@ripline/store/types'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import { saveUserValues } from '@ripline/store/userData/userDataThunks'
import type { SensorDevice } from '@ripline/types/sensor'

import { selectLastUsedComboId, selectLaunchTotals } from './launchSelectors'
import { type LaunchDraft, saveLaunch } from './launchThunks'
import {
    launchSaveFailed,
    previousBestRead,
    readingAccepted,
    readingIgnored,
    recordingStarted,
    selectCurrentRecording,
    selectLiveSession,
    selectUnsavedLaunches,
    sensorConnected,
    unsavedLaunchesDequeued,
} from './liveSessionSlice'

const startRecording = ({ comboId, technique }: SessionSetup) =>
    recordingStarted({ sessionId: createUuid(), comboId, technique })

/** Prepares for readings and remembers the sensor. The combo defaults to the last one used. */
export const startLiveSession =
    ({ id, name }: SensorDevice, setup: Partial<SessionSetup> = {}): AppThunk =>
    (dispatch, getState) => {
        const { comboId = selectLastUsedComboId(getState()), technique = '' } = setup
        dispatch(sensorConnected(id))
        dispatch(startRecording({ comboId, technique }))
        // The only effect of a failure is that the next scan does not list this sensor first.
        dispatch(saveUserValues({ lastSensor: { id, name } })).catch(console.warn)
    }

/** Starts a session with the setup of the previous connection. */
export const restartLiveSession =
    (device: SensorDevice): AppThunk =>
    (dispatch, getState) =>
        dispatch(startLiveSession(device, selectCurrentRecording(getState())))

/** Sends later readings to a new session, unless the setup stays the same. */
export const changeLiveSetup =
    (changes: Partial<SessionSetup>): AppThunk =>
    (dispatch, getState) => {
        const recording = selectCurrentRecording(getState())
        if (recording && getSetupKey({ ...recording, ...changes }) !== getSetupKey(recording)) {
            dispatch(startRecording({ ...recording, ...changes }))
        }
    }

const saveOrQueueLaunch =
    (draft: LaunchDraft): AppThunk<Promise<void>> =>
    async (dispatch, _, context) => {
        const { account } = context
        try {
            await dispatch(saveLaunch(draft))
            context.dependencies.haptics.triggerTick()
        } catch (error) {
            console.warn(`saving a launch of ${draft.rpm} rpm failed`, error)
            // A draft must not reach the account that signs in next.
            if (context.account === account) {
                dispatch(launchSaveFailed(draft))
            }
        }
    }

/** Stores a valid reading as a launch and counts any other as ignored. It never rejects. */
export const recordReading =
    (rpm: number): AppThunk<Promise<void>> =>
    async (dispatch, getState, { getCurrentTime }) => {
        const recording = selectCurrentRecording(getState())
        if (!recording || !isValidRpm(rpm)) {
            dispatch(readingIgnored())
            return
        }
        const { sensorId, lastReadingTime } = selectLiveSession(getState())
        // Launches recovered after a dropped link arrive together; distinct times keep their order.
        const time = Math.max(getCurrentTime(), lastReadingTime + 1)
        dispatch(readingAccepted(time))
        const { sessionId, comboId, technique } = recording
        // Only a session's first launch reads the whole account, so later ones cost the same in any.
        if (!selectRecordById(getState(), 'sessions', sessionId)) {
            dispatch(previousBestRead(selectLaunchTotals(getState()).bestRpm))
        }
        const recordedAt = new Date(time).toISOString()
        await dispatch(
            saveOrQueueLaunch({
                sessionId,
                comboId,
                technique,
                source: 'sensor',
                sensorId,
                rpm,
                recordedAt,
            }),
        )
    }

export const retryUnsavedLaunches = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const drafts = selectUnsavedLaunches(getState())
    dispatch(unsavedLaunchesDequeued())
    await Promise.all(drafts.map(draft => dispatch(saveOrQueueLaunch(draft))))
}
