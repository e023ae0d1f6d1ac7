import { useCallback } from 'react'

import { showUndoToast } from '@ripline/components/molecules/toast'
import { formatInteger } from '@ripline/domain/format'
import { useSave } from '@ripline/hooks/useSave'
import { deleteLaunch, restoreLaunch } from '@ripline/store/launches/launchThunks'
import type { Launch } from '@ripline/types/records'

/** Returns a function that deletes a launch and offers Undo. */
export function useDeleteLaunch() {
    const save = useSave()
    return useCallback(
        async (launch: Launch) => {
            const outcome = await save(deleteLaunch(launch))
            if (outcome.isSaved) {
                showUndoToast(`Deleted the ${formatInteger(launch.rpm)} RPM launch`, () =>
                    save(restoreLaunch(outcome.result)),
                )
            }
        },
        [save],
    )
}
