import dayjs from 'dayjs'

import { LIMITS } from '@ripline/domain/limits.generated'
import { cleanSingleLineText, getLabelKey, validateTextLength } from '@ripline/domain/text'
import type { LaunchSession } from '@ripline/types/records'

/** What the launches of one session have in common. */
export type SessionSetup = Pick<LaunchSession, 'comboId' | 'technique'>

/** Setups with equal keys differ at most in the case and spacing of the technique. */
export function getSetupKey({ comboId, technique }: SessionSetup): string {
    return `${comboId}/${getLabelKey(technique)}`
}

/** Manual entries of one calendar day with the same setup form one session. */
export function findManualSession(
    sessions: readonly LaunchSession[],
    setup: SessionSetup,
    recordedAt: string,
): LaunchSession | undefined {
    const dayStart = dayjs(recordedAt).startOf('day').toISOString()
    const dayEnd = dayjs(recordedAt).endOf('day').toISOString()
    return sessions.find(
        session =>
            session.startedAt >= dayStart &&
            session.startedAt <= dayEnd &&
            session.source === 'manual' &&
            !session.isComboDeleted &&
            getSetupKey(session) === getSetupKey(setup),
    )
}

export function validateTechnique(text: string): string | undefined {
    return validateTextLength(cleanSingleLineText(text), LIMITS.LaunchSession.technique.maxLength)
}

export function validateLaunchTime(time: Date, currentTime = Date.now()): string | undefined {
    return time.getTime() > currentTime ? 'Choose a time that is not in the future' : undefined
}
