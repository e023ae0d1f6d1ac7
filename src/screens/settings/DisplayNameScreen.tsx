import { useForm } from 'react-hook-form'

import Button from '@ripline/components/atoms/Button'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import FormTextField from '@ripline/components/molecules/FormTextField'
import RejectionBanner from '@ripline/components/molecules/RejectionBanner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { DISPLAY_NAME_FIELD_PROPS } from '@ripline/components/organisms/auth/fieldProps'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { saveDisplayName } from '@ripline/store/profile/profileThunks'
import { selectProfile } from '@ripline/store/userData/userDataSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function DisplayNameScreen({ navigation }: RootScreenProps<'DisplayName'>) {
    const profile = useAppSelector(selectProfile)
    const save = useSave()
    const { control, formState, handleSubmit } = useForm({
        defaultValues: { displayName: profile?.displayName ?? '' },
    })
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(formState.isDirty)

    const submitForm = handleSubmit(
        useSingleSubmit(async ({ displayName }) => {
            if (profile && (await save(saveDisplayName(profile, displayName))).isSaved) {
                allowRemoval()
                navigation.goBack()
            }
        }),
    )

    return (
        <ScrollScreen
            title="Display name"
            navigationButton="back"
            footer={<Button label="Save" onPress={() => submitForm()} />}
        >
            <RejectionBanner record={profile} />
            <FormTextField
                {...DISPLAY_NAME_FIELD_PROPS}
                control={control}
                hint="Shown on your Profile. Other players cannot see it."
                autoFocus
                returnKeyType="done"
                onSubmitEditing={() => submitForm()}
            />
            <ConfirmDialog {...discardDialogProps} />
        </ScrollScreen>
    )
}
