import { useForm } from 'react-hook-form'

import Button from '@ripline/components/atoms/Button'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import PartHero from '@ripline/components/organisms/catalogue/PartHero'
import OwnedPartFields from '@ripline/components/organisms/collection/OwnedPartFields'
import { createUnratedPicture } from '@ripline/domain/collection/collectionPart'
import {
    NEW_PART_FORM_VALUES,
    type OwnedPartFormValues,
} from '@ripline/domain/collection/ownedPartForm'
import { cleanSingleLineText } from '@ripline/domain/text'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { addCustomPart } from '@ripline/store/collection/saveOwnedPart'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function CustomPartScreen({ navigation }: RootScreenProps<'CustomPart'>) {
    const save = useSave()
    const form = useForm({ defaultValues: NEW_PART_FORM_VALUES })
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(form.formState.isDirty)
    const [name, type] = form.watch(['name', 'type'])

    const addPart = useSingleSubmit(async (values: OwnedPartFormValues) => {
        const outcome = await save(addCustomPart(values))
        if (outcome.isSaved) {
            allowRemoval()
            navigation.goBack()
            showSuccessToast(`${outcome.result.customName} added to your collection`)
        }
    })

    return (
        <ScrollScreen
            title="Add custom part"
            navigationButton="back"
            footer={
                <Button
                    icon="plus"
                    label="Add to collection"
                    onPress={form.handleSubmit(addPart)}
                />
            }
        >
            <PartHero
                part={createUnratedPicture(cleanSingleLineText(name), type)}
                heightRatio={0.13}
            />
            <OwnedPartFields form={form} isCustom />
            <ConfirmDialog {...discardDialogProps} />
        </ScrollScreen>
    )
}
