import { type ReactNode, useEffect } from 'react'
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
    const { control, handleSubmit, formState, getValues, setValue, reset } = useForm({
        defaultValues: { analysis: storedAnalysis },
        mode: 'onChange',
    })
    const { isDirty, isSubmitting, defaultValues } = formState
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(isDirty)
    const save = useSave()
    const isOutdated = storedAnalysis !== defaultValues?.analysis && !isSubmitting

    useEffect(() => {
        if (isOutdated && !isDirty) {
            reset({ analysis: storedAnalysis })
        }
    }, [isOutdated, isDirty, storedAnalysis, reset])

    const saveAndClose = useSingleSubmit(async ({ analysis }: { analysis: string }) => {
        if ((await save(createSaveThunk(analysis))).isSaved) {
            allowRemoval()
            onSaved()
        }
    })
    const includeStoredAnalysis = () => {
        const typedAnalysis = getValues('analysis')
        reset({ analysis: storedAnalysis })
        setValue('analysis', joinAnalyses([typedAnalysis, storedAnalysis]), {
            shouldDirty: true,
            shouldValidate: true,
        })
    }

    return (
        <ScrollScreen
            title={title}
            navigationButton="close"
            footer={<Button label={saveLabel} onPress={handleSubmit(saveAndClose)} />}
        >
            {children}
            {isOutdated && isDirty && (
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
