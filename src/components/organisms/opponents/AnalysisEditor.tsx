import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'

import Button from '@ripline/components/atoms/Button'
import Banner from '@ripline/components/molecules/Banner'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import FormTextField from '@ripline/components/molecules/FormTextField'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { LIMITS } from '@ripline/domain/limits.generated'
import { joinAnalyses, validateAnalysis } from '@ripline/domain/opponents/opponentAnalysis'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import type { AppThunk } from '@ripline/store/types'

interface AnalysisEditorProps {
    title: string
    label: string
    /** It may exceed the limit, and a sync may change it while the editor is open. */
    storedAnalysis: string
    autoFocus?: boolean
    saveLabel: string
    createSaveThunk: (analysis: string) => AppThunk<Promise<unknown>>
    /** Navigates away. */
    onSaved: () => void
    /** Content above the field. */
    children?: ReactNode
}

/** A screen that edits analysis notes. Text above the limit is kept and blocks the save. */
export default function AnalysisEditor({
    title,
    label,
    storedAnalysis,
    autoFocus,
    saveLabel,
    createSaveThunk,
    onSaved,
    children,
}: AnalysisEditorProps) {
    const [loadedAnalysis, setLoadedAnalysis] = useState(storedAnalysis)
    const { control, handleSubmit, formState, getValues, setValue } = useForm({
        defaultValues: { analysis: storedAnalysis },
        mode: 'onChange',
    })
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(formState.isDirty)
    const save = useSave()

    const saveAndClose = useSingleSubmit(async ({ analysis }: { analysis: string }) => {
        if ((await save(createSaveThunk(analysis))).isSaved) {
            allowRemoval()
            onSaved()
        }
    })
    const includeStoredAnalysis = () => {
        const typedAnalysis = formState.isDirty ? getValues('analysis') : ''
        setValue('analysis', joinAnalyses([typedAnalysis, storedAnalysis]), {
            shouldDirty: true,
            shouldValidate: true,
        })
        setLoadedAnalysis(storedAnalysis)
    }

    return (
        <ScrollScreen
            title={title}
            navigationButton="close"
            footer={<Button label={saveLabel} onPress={handleSubmit(saveAndClose)} />}
        >
            {children}
            {storedAnalysis !== loadedAnalysis && !formState.isSubmitting && (
                <Banner
                    tone="warning"
                    message="These notes changed on another phone."
                    action={{ label: 'Add changes', onPress: includeStoredAnalysis }}
                />
            )}
            <FormTextField
                control={control}
                name="analysis"
                rules={{ validate: validateAnalysis }}
                label={label}
                placeholder="How they launch, what they open with, what beats them"
                characterLimit={LIMITS.Opponent.analysis.maxLength}
                autoFocus={autoFocus}
                multiline
                tall
            />
            <ConfirmDialog {...discardDialogProps} />
        </ScrollScreen>
    )
}
