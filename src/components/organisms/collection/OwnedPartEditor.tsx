import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useForm } from 'react-hook-form'

import Button from '@ripline/components/atoms/Button'
import IconButton from '@ripline/components/atoms/IconButton'
import Banner from '@ripline/components/molecules/Banner'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import RejectionBanner from '@ripline/components/molecules/RejectionBanner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import {
    getOwnedPartFormValues,
    type OwnedPartFormValues,
} from '@ripline/domain/collection/ownedPartForm'
import { usePartDeletion } from '@ripline/hooks/collection/usePartDeletion'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { selectOwnedPartUsage } from '@ripline/store/collection/partUsageSelectors'
import { updateOwnedPart } from '@ripline/store/collection/saveOwnedPart'

import OwnedPartFields from './OwnedPartFields'
import OwnedPartHeader from './OwnedPartHeader'
import PartUsageSection from './PartUsageSection'

interface OwnedPartEditorProps {
    part: CollectionPart
    /** True when the part has left the collection since the editor opened. */
    isDeleted: boolean
}

export default function OwnedPartEditor({ part, isDeleted }: OwnedPartEditorProps) {
    const navigation = useNavigation()
    const save = useSave()
    const { ownedPart, catalogPart } = part
    const usage = useAppSelector(state => selectOwnedPartUsage(state, part.id))
    // A synced change updates the fields that the player has not touched.
    const values = useMemo(() => getOwnedPartFormValues(ownedPart), [ownedPart])
    const form = useForm({ values, resetOptions: { keepDirtyValues: true, keepErrors: true } })
    const { isDirty } = form.formState
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(isDirty)
    const closeEditor = () => {
        allowRemoval()
        navigation.goBack()
    }
    const { requestDeletion, warningDialogProps } = usePartDeletion(closeEditor)

    const savePart = useSingleSubmit(async (formValues: OwnedPartFormValues) => {
        // An unchanged part is not stamped, so that it cannot beat another phone's pending edit.
        if (!isDirty && !isDeleted && !ownedPart.rejection) {
            closeEditor()
        } else if ((await save(updateOwnedPart(ownedPart, formValues))).isSaved) {
            closeEditor()
            showSuccessToast('Part saved')
        }
    })
    const deletePart = useSingleSubmit(() => requestDeletion(part))

    return (
        <ScrollScreen
            title="Your part"
            navigationButton="back"
            actions={
                !isDeleted && (
                    <IconButton
                        icon="trash-can-outline"
                        label="Delete from collection"
                        onPress={deletePart}
                    />
                )
            }
            footer={<Button label="Save" onPress={form.handleSubmit(savePart)} />}
        >
            {isDeleted && (
                <Banner tone="warning" message="This part was deleted. Save to add it back." />
            )}
            <RejectionBanner record={ownedPart} />
            <OwnedPartHeader part={part} />
            <OwnedPartFields
                form={form}
                isCustom={ownedPart.catalogPartId === null}
                isTypeLocked={usage.combos.length > 0}
                catalogWeightG={catalogPart?.weightG}
            />
            <PartUsageSection usage={usage} />
            <ConfirmDialog {...warningDialogProps} />
            <ConfirmDialog {...discardDialogProps} />
        </ScrollScreen>
    )
}
