import without from 'lodash/without'
import { useCallback, useState } from 'react'

import { showInfoToast } from '@ripline/components/molecules/toast'
import { LIMITS } from '@ripline/domain/limits.generated'
import { useDependencies } from '@ripline/hooks/useDependencies'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { addOnePart, undoPartAddition } from '@ripline/store/collection/partAdditions'
import type { CatalogPart } from '@ripline/types/records'

interface PartAddition {
    ownedPartId: string
    name: string
}

/** Adds catalogue parts one at a time, and keeps the additions so that each can be undone. */
export function usePartAdditions() {
    const save = useSave()
    const { haptics } = useDependencies()
    const [additions, setAdditions] = useState<PartAddition[]>([])
    const lastAddition = additions.at(-1)

    const addPart = useCallback(
        async ({ id, name }: CatalogPart) => {
            const outcome = await save(addOnePart(id))
            if (!outcome.isSaved) {
                return
            }
            const ownedPart = outcome.result
            if (ownedPart) {
                haptics.triggerTick()
                setAdditions(current => [...current, { ownedPartId: ownedPart.id, name }])
            } else {
                showInfoToast(`You own the maximum of ${LIMITS.OwnedPart.quantity.maximum}`)
            }
        },
        [save, haptics],
    )

    const undoLastAddition = useSingleSubmit(async () => {
        if (lastAddition && (await save(undoPartAddition(lastAddition.ownedPartId))).isSaved) {
            setAdditions(current => without(current, lastAddition))
        }
    })

    return { additionCount: additions.length, lastAddition, addPart, undoLastAddition }
}
