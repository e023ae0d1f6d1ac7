import { showSuccessToast } from '@ripline/components/molecules/toast'
import { formatInteger } from '@ripline/domain/format'
import { parseRpm } from '@ripline/domain/launches/rpm'
import type { SessionSetup } from '@ripline/domain/launches/sessionSetup'
import { useSave } from '@ripline/hooks/useSave'
import { saveManualLaunch } from '@ripline/store/launches/launchThunks'

export interface ManualEntryValues extends SessionSetup {
    rpmText: string
    /** Null stands for the moment of saving. */
    time: Date | null
}

/** Returns a function that saves valid form values and resolves to whether it succeeded. */
export function useSaveManualLaunch() {
    const save = useSave()
    return async ({ rpmText, time, ...setup }: ManualEntryValues): Promise<boolean> => {
        const rpm = parseRpm(rpmText)
        const recordedAt = (time ?? new Date()).toISOString()
        const { isSaved } = await save(saveManualLaunch(setup, rpm, recordedAt))
        if (isSaved) {
            showSuccessToast(`Saved ${formatInteger(rpm)} RPM`)
        }
        return isSaved
    }
}
