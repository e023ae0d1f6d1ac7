import { useForm, useWatch } from 'react-hook-form'

import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import FormTextField from '@ripline/components/molecules/FormTextField'
import { LIMITS } from '@ripline/domain/limits.generated'
import { findOpponentByName, validateOpponentName } from '@ripline/domain/opponents/opponentName'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { selectOpponents } from '@ripline/store/opponents/opponentSelectors'
import type { Opponent } from '@ripline/types/records'

interface OpponentNameDialogProps {
    title: string
    /** The opponent to rename. */
    opponent?: Opponent
    confirmLabel: string
    onConfirm: (name: string) => Promise<void>
    /** Replaces the confirm button while the typed name belongs to another opponent. */
    duplicateAction: { label: string; onPress: (duplicate: Opponent) => void }
    onCancel: () => void
}

/** Mount it only while it is open, so that it starts from the current name. */
export default function OpponentNameDialog({
    title,
    opponent,
    confirmLabel,
    onConfirm,
    duplicateAction,
    onCancel,
}: OpponentNameDialogProps) {
    const otherOpponents = useAppSelector(selectOpponents).filter(({ id }) => id !== opponent?.id)
    const { control, handleSubmit } = useForm({ defaultValues: { name: opponent?.name ?? '' } })
    const duplicate = findOpponentByName(otherOpponents, useWatch({ control, name: 'name' }))
    const submit = handleSubmit(
        useSingleSubmit(({ name }: { name: string }) =>
            duplicate ? duplicateAction.onPress(duplicate) : onConfirm(name),
        ),
    )
    return (
        <ConfirmDialog
            visible
            title={title}
            confirmLabel={duplicate ? duplicateAction.label : confirmLabel}
            onConfirm={submit}
            onCancel={onCancel}
        >
            <FormTextField
                control={control}
                name="name"
                rules={{ validate: validateOpponentName }}
                label="Name"
                hint={duplicate && `You already have an opponent called ${duplicate.name}.`}
                characterLimit={LIMITS.Opponent.name.maxLength}
                autoFocus
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={() => submit()}
            />
        </ConfirmDialog>
    )
}
