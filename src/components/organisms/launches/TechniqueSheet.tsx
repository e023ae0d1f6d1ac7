import { useController, useForm } from 'react-hook-form'

import Button from '@ripline/components/atoms/Button'
import Text from '@ripline/components/atoms/Text'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import { validateTechnique } from '@ripline/domain/launches/sessionSetup'
import { cleanSingleLineText } from '@ripline/domain/text'
import { DISCARD_DIALOG_TEXT } from '@ripline/hooks/useDiscardPrompt'
import { useDisclosure } from '@ripline/hooks/useDisclosure'

import TechniqueField from './TechniqueField'

interface TechniqueSheetProps {
    technique: string
    note?: string
    onSubmit: (technique: string) => void
    onClose: () => void
}

/** Mount it only while it is open, so that each opening starts from `technique`. */
export default function TechniqueSheet({
    technique,
    note,
    onSubmit,
    onClose,
}: TechniqueSheetProps) {
    const discardDialog = useDisclosure()
    const { control, handleSubmit } = useForm({ defaultValues: { technique } })
    const { field, fieldState } = useController({
        control,
        name: 'technique',
        rules: { validate: validateTechnique },
    })
    const submit = handleSubmit(values => onSubmit(cleanSingleLineText(values.technique)))
    // The prompt replaces the sheet: iOS leaves a modal on screen if it closes with one nested in it.
    return (
        <>
            <BottomSheet
                visible={!discardDialog.isOpen}
                title="Technique"
                onClose={fieldState.isDirty ? discardDialog.open : onClose}
                footer={<Button label="Done" onPress={submit} />}
            >
                {note ? <Text color="textMuted">{note}</Text> : null}
                <TechniqueField
                    value={field.value}
                    error={fieldState.error?.message}
                    onChangeText={field.onChange}
                    onSubmitEditing={() => submit()}
                />
            </BottomSheet>
            <ConfirmDialog
                {...DISCARD_DIALOG_TEXT}
                visible={discardDialog.isOpen}
                onConfirm={onClose}
                onCancel={discardDialog.close}
            />
        </>
    )
}
