import sortBy from 'lodash/sortBy'
import xor from 'lodash/xor'
import { useController, useForm } from 'react-hook-form'
import { useStore } from 'react-redux'

import type { AssembledCombo } from '@ripline/domain/combos/assembledCombo'
import {
    type ComboFormValues,
    EMPTY_COMBO_FORM,
    getCopyName,
    validateComboParts,
} from '@ripline/domain/combos/comboForm'
import { suggestNameForParts } from '@ripline/domain/combos/comboName'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCollectionPartsById } from '@ripline/store/collection/collectionSelectors'
import type { RootState } from '@ripline/store/types'
import type { PartType } from '@ripline/types/records'

/** Sorted, so that picking the original part again makes the form clean. */
const listPartIds = (parts: readonly { id: string }[]) => sortBy(parts.map(part => part.id))

function getSavedValues({ combo, parts }: AssembledCombo): ComboFormValues {
    const { name, isFavorite, notes } = combo
    return { name, partIds: listPartIds(parts), isFavorite, notes }
}

function getCopyValues(source: AssembledCombo): ComboFormValues {
    return { ...getSavedValues(source), name: getCopyName(source.combo.name), isFavorite: false }
}

/** Holds the form that edits `source`, or a copy of it. Without `source` the form starts empty. */
export function useComboForm(source: AssembledCombo | undefined, isCopy: boolean) {
    const store = useStore<RootState>()
    const partsById = useAppSelector(selectCollectionPartsById)
    const form = useForm({
        defaultValues: source && isCopy ? getCopyValues(source) : EMPTY_COMBO_FORM,
        // A synced change updates the fields that the player has not touched.
        values: source && !isCopy ? getSavedValues(source) : undefined,
        resetOptions: { keepDirtyValues: true, keepErrors: true },
    })
    const { control, formState } = form
    // It reads the store, because a part that the picker has just added has not been rendered yet.
    const findParts = (partIds: string[]) =>
        partIds.flatMap(partId => selectCollectionPartsById(store.getState()).get(partId) ?? [])
    const { field: partIdsField, fieldState: partIdsState } = useController({
        control,
        name: 'partIds',
        rules: { validate: partIds => validateComboParts(findParts(partIds)) },
    })
    const parts = partIdsField.value.flatMap(partId => partsById.get(partId) ?? [])
    const suggestedName = suggestNameForParts(parts)

    const setName = (name: string) =>
        form.setValue('name', name, { shouldDirty: true, shouldValidate: formState.isSubmitted })

    /** The name follows the parts until the player has chosen one. */
    const setSlot = (type: PartType, partId: string | null) => {
        const otherParts = parts.filter(part => part.type !== type)
        const partIds = sortBy([...listPartIds(otherParts), ...(partId ? [partId] : [])])
        const name = form.getValues('name')
        const isNameGenerated =
            name.trim() === '' ||
            name === suggestedName ||
            (isCopy && name === formState.defaultValues?.name)
        partIdsField.onChange(partIds)
        if (isNameGenerated) {
            setName(suggestNameForParts(findParts(partIds)))
        }
    }

    return {
        form,
        parts,
        partsError: partIdsState.error?.message,
        hasChangedParts: xor(listPartIds(parts), listPartIds(source?.parts ?? [])).length > 0,
        suggestedName,
        setName,
        setSlot,
        /** Leaves out the parts that have left the collection since they were picked. */
        getValues: (): ComboFormValues => ({ ...form.getValues(), partIds: listPartIds(parts) }),
    }
}
