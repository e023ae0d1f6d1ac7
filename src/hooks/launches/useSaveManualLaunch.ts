import { useState } from 'react'
import { v4 as createUuid } from 'uuid'

import { showSuccessToast } from '@ripline/components/molecules/toast'
import { formatInteger } from '@ripline/domain/format'
import { parseRpm } from '@ripline/domain/launches/rpm'
import { getManualSessionKey, type SessionSetup } from '@ripline/domain/launches/sessionSetup'
import { useSave } from '@ripline/hooks/useSave'
import { saveLaunch } from '@ripline/store/launches/launchThunks'

export interface ManualEntryValues extends SessionSetup {
    rpmText: string
    /** Null stands for the moment of saving. */
    time: Date | null
}

/** Returns a function that saves valid form values and resolves to whether it succeeded. */
export function useSaveManualLaunch() {
    const save = useSave()
    const [sessionIdsByKey] = useState(() => new Map<string, string>())

    return async ({ rpmText, time, ...setup }: ManualEntryValues): Promise<boolean> => {
        const rpm = parseRpm(rpmText)
        const launchTime = time ?? new Date()
        const sessionKey = getManualSessionKey(setup, launchTime)
        const sessionId = sessionIdsByKey.get(sessionKey) ?? createUuid()
        sessionIdsByKey.set(sessionKey, sessionId)
        const { isSaved } = await save(
            saveLaunch({
                ...setup,
                sessionId,
                source: 'manual',
                sensorId: null,
                rpm,
                recordedAt: launchTime.toISOString(),
            }),
        )
        if (isSaved) {
            showSuccessToast(`Saved ${formatInteger(rpm)} RPM`)
        }
        return isSaved
    }
}
