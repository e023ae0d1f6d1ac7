import Button from '@ripline/components/atoms/Button'
import IconButton from '@ripline/components/atoms/IconButton'
import Banner from '@ripline/components/molecules/Banner'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import FormTextField from '@ripline/components/molecules/FormTextField'
import RejectionBanner from '@ripline/components/molecules/RejectionBanner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import CollectionBanner from '@ripline/components/organisms/collection/CollectionBanner'
import ComboNameField from '@ripline/components/organisms/combos/ComboNameField'
import ComboRecordSection from '@ripline/components/organisms/combos/ComboRecordSection'
import ComboSlots from '@ripline/components/organisms/combos/ComboSlots'
import { validateComboNotes } from '@ripline/domain/combos/comboForm'
import { LIMITS } from '@ripline/domain/limits.generated'
import { cleanSingleLineText } from '@ripline/domain/text'
import { useComboForm } from '@ripline/hooks/combos/useComboForm'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { selectComboAnalysis } from '@ripline/store/analysis/analysisSelectors'
import { selectHasUnresolvedParts } from '@ripline/store/collection/collectionSelectors'
import { selectComboSummariesById } from '@ripline/store/combos/comboSelectors'
import { deleteCombo, saveCombo } from '@ripline/store/combos/comboThunks'
import type { AppThunk } from '@ripline/store/types'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function ComboEditorScreen({ navigation, route }: RootScreenProps<'ComboEditor'>) {
    const { comboId, copiedComboId } = route.params ?? {}
    const summariesById = useAppSelector(selectComboSummariesById)
    const summary = summariesById.get(comboId ?? '')
    const analysis = useAppSelector(state => summary && selectComboAnalysis(state, summary.id))
    const { form, parts, partsError, hasChangedParts, suggestedName, setName, setSlot, getValues } =
        useComboForm(summary ?? summariesById.get(copiedComboId ?? ''), copiedComboId !== undefined)
    const hasUnresolvedParts = useAppSelector(selectHasUnresolvedParts)
    const { isDirty } = form.formState
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(isDirty)
    const historyDialog = useDisclosure()
    const deleteDialog = useDisclosure()
    const save = useSave()

    const saveAndClose = useSingleSubmit(
        async (thunk: AppThunk<Promise<unknown>>, message: string) => {
            const { isSaved } = await save(thunk)
            if (isSaved) {
                allowRemoval()
                navigation.goBack()
                showSuccessToast(message)
            } else {
                historyDialog.close()
                deleteDialog.close()
            }
        },
    )
    const saveChanges = () => saveAndClose(saveCombo(getValues(), comboId), 'Combo saved')

    const hasHistory = Boolean(analysis?.appearanceCount || summary?.launchTotals.count)
    // The name is the only trace of the part that an incomplete combo has lost.
    const isOriginalBuild = summary?.isIncomplete && suggestedName === summary.combo.name
    const closeEditor = useSingleSubmit(navigation.goBack)
    const submit = form.handleSubmit(() => {
        // An unchanged combo is not stamped, so that it cannot beat another phone's pending edit.
        if (summary && !isDirty && !summary.isIncomplete && !summary.combo.rejection) {
            return closeEditor()
        }
        return hasHistory && hasChangedParts && !isOriginalBuild
            ? historyDialog.open()
            : saveChanges()
    })

    // The new combo takes the suggested name unless the player has given it one of its own.
    const typedName = cleanSingleLineText(getValues().name)
    const newComboValues = {
        ...getValues(),
        name: typedName === summary?.combo.name ? suggestedName : typedName,
    }

    return (
        <ScrollScreen
            title={comboId ? 'Edit combo' : 'New combo'}
            navigationButton="back"
            actions={
                summary && (
                    <>
                        <IconButton
                            icon="content-copy"
                            size={22}
                            label="Duplicate combo"
                            onPress={() =>
                                navigation.replace('ComboEditor', { copiedComboId: summary.id })
                            }
                        />
                        <IconButton
                            icon="trash-can-outline"
                            label="Delete combo"
                            onPress={deleteDialog.open}
                        />
                    </>
                )
            }
            footer={
                <>
                    {partsError && <Banner tone="error" message={partsError} />}
                    <Button label="Save combo" onPress={submit} />
                </>
            }
        >
            {comboId && !summary && !deleteDialog.isOpen && (
                <Banner tone="warning" message="This combo was deleted. Saving restores it." />
            )}
            {hasUnresolvedParts && <CollectionBanner />}
            <RejectionBanner record={summary?.combo} />
            {summary?.isIncomplete && (
                <Banner
                    tone="warning"
                    message="Incomplete: a part has left your collection. Check the parts and save."
                />
            )}
            <ComboNameField
                control={form.control}
                suggestedName={suggestedName}
                hasChangedParts={hasChangedParts}
                onAcceptSuggestion={setName}
                onSubmitEditing={() => form.setFocus('notes')}
            />
            <ComboSlots parts={parts} onChange={setSlot} />
            <FormTextField
                control={form.control}
                name="notes"
                rules={{ validate: validateComboNotes }}
                label="Notes"
                placeholder="How to launch it, and what it beats"
                characterLimit={LIMITS.Combo.notes.maxLength}
                multiline
            />
            {summary && analysis && (
                <>
                    <ComboRecordSection summary={summary} analysis={analysis} />
                    <ConfirmDialog
                        visible={historyDialog.isOpen}
                        title="Different parts"
                        message={
                            `“${summary.combo.name}” earned its record with its old parts. ` +
                            `Save this build as “${newComboValues.name}” to keep the two records apart.`
                        }
                        confirmLabel="Save as new combo"
                        alternative={{ label: 'Change this combo', onPress: saveChanges }}
                        onConfirm={() =>
                            saveAndClose(saveCombo(newComboValues), 'Saved as a new combo')
                        }
                        onCancel={historyDialog.close}
                    />
                    <ConfirmDialog
                        visible={deleteDialog.isOpen}
                        destructive
                        title="Delete this combo?"
                        message={`The matches and launches of “${summary.combo.name}” are kept, shown as “Deleted combo”. Its parts stay in your collection.`}
                        confirmLabel="Delete"
                        onConfirm={() => saveAndClose(deleteCombo(summary.combo), 'Combo deleted')}
                        onCancel={deleteDialog.close}
                    />
                </>
            )}
            <ConfirmDialog {...discardDialogProps} />
        </ScrollScreen>
    )
}
