import { getCalendarDate } from '@ripline/domain/dates'
import { LIMITS } from '@ripline/domain/limits.generated'
import { cleanSingleLineText, getLabelKey, validateTextLength } from '@ripline/domain/text'
import type { LaunchSession } from '@ripline/types/records'

/** What the launches of one session have in common. */
export type SessionSetup = Pick<LaunchSession, 'comboId' | 'technique'>

/** Setups with equal keys differ at most in the case and spacing of the technique. */
export function getSetupKey({ comboId, technique }: SessionSetup): string {
    return `${comboId}/${getLabelKey(technique)}`
}

/** Consecutive manual entries with equal keys form one session. */
export function getManualSessionKey(setup: SessionSetup, recordedAt: Date): string {
    return `${getCalendarDate(recordedAt)}/${getSetupKey(setup)}`
}

export function validateTechnique(text: string): string | undefined {
    return validateTextLength(cleanSingleLineText(text), LIMITS.LaunchSession.technique.maxLength)
}

export function validateLaunchTime(time: Date, currentTime = Date.now()): string | undefined {
    return time.getTime() > currentTime ? 'Choose a time that is not in the future' : undefined
}
