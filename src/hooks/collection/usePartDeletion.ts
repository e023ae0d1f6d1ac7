import { useCallback, useState } from 'react'

import type { ConfirmDialogProps } from '@ripline/components/molecules/ConfirmDialog'
import { showUndoToast } from '@ripline/components/molecules/toast'
import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { formatDeletionWarning } from '@ripline/domain/collection/deletionWarning'
import { useAppDispatch } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { deleteOwnedPart, restoreOwnedPart } from '@ripline/store/collection/deleteOwnedPart'
import { selectCombosUsingPart } from '@ripline/store/collection/partUsageSelectors'

interface PartDeletionControls {
    /** Deletes the part with Undo, after a warning if combos use it. */
    requestDeletion: (part: CollectionPart) => void
    /** Spread onto a `ConfirmDialog`. */
    warningDialogProps: ConfirmDialogProps
}

/** `onBeforeDelete` lets a screen of the part close before it would render the part as deleted. */
export function usePartDeletion(onBeforeDelete?: () => void): PartDeletionControls {
    const dispatch = useAppDispatch()
    const save = useSave()
    const [warning, setWarning] = useState<{ part: CollectionPart; message: string } | null>(null)

    const deletePart = useCallback(
        async ({ ownedPart, name }: CollectionPart) => {
            onBeforeDelete?.()
            const outcome = await save(deleteOwnedPart(ownedPart))
            if (outcome.isSaved) {
                showUndoToast(`${name} deleted`, () => save(restoreOwnedPart(outcome.result)))
            }
        },
        [save, onBeforeDelete],
    )

    const requestDeletion = useCallback(
        (part: CollectionPart) => {
            const combos = dispatch((_, getState) => selectCombosUsingPart(getState(), part.id))
            if (combos.length === 0) {
                void deletePart(part)
            } else {
                setWarning({ part, message: formatDeletionWarning(combos.map(({ name }) => name)) })
            }
        },
        [dispatch, deletePart],
    )

    return {
        requestDeletion,
        warningDialogProps: {
            visible: warning !== null,
            title: `Delete ${warning?.part.name}?`,
            message: warning?.message,
            confirmLabel: 'Delete part',
            destructive: true,
            onCancel: () => setWarning(null),
            onConfirm: () => {
                setWarning(null)
                if (warning) {
                    void deletePart(warning.part)
                }
            },
        },
    }
}
