import { v4 as createUuid } from 'uuid'

import { findManualSession, type SessionSetup } from '@ripline/domain/launches/sessionSetup'
import { cleanSingleLineText } from '@ripline/domain/text'
import type { AppThunk } from '@ripline/store/types'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { Launch, LaunchSession } from '@ripline/types/records'

import { selectSessionLaunches, selectSessions } from './launchSelectors'

/** A launch, with the fields of its session in case it is that session's first. */
export interface LaunchDraft
    extends SessionSetup,
        Pick<LaunchSession, 'source' | 'sensorId'>,
        Pick<Launch, 'sessionId' | 'rpm' | 'recordedAt'> {}

export interface DeletedLaunch {
    launch: Launch
    /** Its session, as it was before the deletion. */
    session: LaunchSession | undefined
}

/**
 * Stores a launch and creates or extends its session in the same transaction. A stored session is
 * therefore never empty and always has its end, also after the process is killed.
 */
export const saveLaunch = (draft: LaunchDraft): AppThunk<Promise<Launch>> =>
    saveRecords((transaction, state) => {
        const { sessionId, rpm, recordedAt, comboId, technique, source, sensorId } = draft
        const session = selectRecordById(state, 'sessions', sessionId)
        if (session) {
            transaction.update('sessions', session, {
                startedAt: recordedAt < session.startedAt ? recordedAt : session.startedAt,
                endedAt: recordedAt > session.endedAt ? recordedAt : session.endedAt,
            })
        } else {
            const fields = {
                comboId,
                isComboDeleted: false,
                technique: cleanSingleLineText(technique),
                source,
                sensorId,
                startedAt: recordedAt,
                endedAt: recordedAt,
            }
            transaction.create('sessions', fields, sessionId)
        }
        return transaction.create('launches', { sessionId, rpm, recordedAt })
    })

export const saveManualLaunch =
    (setup: SessionSetup, rpm: number, recordedAt: string): AppThunk<Promise<Launch>> =>
    (dispatch, getState) => {
        const session = findManualSession(selectSessions(getState()), setup, recordedAt)
        const sessionId = session?.id ?? createUuid()
        return dispatch(
            saveLaunch({ ...setup, sessionId, source: 'manual', sensorId: null, rpm, recordedAt }),
        )
    }

/** Deleting the only launch of a session deletes the session. */
export const deleteLaunch = (launch: Launch): AppThunk<Promise<DeletedLaunch>> =>
    saveRecords((transaction, state) => {
        const session = selectRecordById(state, 'sessions', launch.sessionId)
        const launches = selectSessionLaunches(state, launch.sessionId)
        transaction.remove('launches', launch)
        if (session && launches.every(({ id }) => id === launch.id)) {
            transaction.remove('sessions', session)
        }
        return { launch, session }
    })

export const restoreLaunch = ({ launch, session }: DeletedLaunch): AppThunk<Promise<void>> =>
    saveRecords((transaction, state) => {
        if (session && !selectRecordById(state, 'sessions', session.id)) {
            transaction.update('sessions', session)
        }
        transaction.update('launches', launch)
    })

export const changeSessionSetup = (
    session: LaunchSession,
    { comboId, technique }: Partial<SessionSetup>,
): AppThunk<Promise<void>> =>
    saveRecords(transaction => {
        transaction.update('sessions', session, {
            ...(comboId !== undefined && { comboId, isComboDeleted: false }),
            ...(technique !== undefined && { technique: cleanSingleLineText(technique) }),
        })
    })

export const deleteSession = (session: LaunchSession): AppThunk<Promise<void>> =>
    saveRecords((transaction, state) => {
        transaction.remove('sessions', session)
        for (const launch of selectSessionLaunches(state, session.id)) {
            transaction.remove('launches', launch)
        }
    })
