import { useFormContext, useWatch } from 'react-hook-form'

import type { MatchDraft } from '@ripline/domain/matches/matchDraft'

/** Reads and edits the form that the screens of the match editor share. */
export function useMatchDraft() {
    const { control, getValues, setValues, trigger, formState } = useFormContext<MatchDraft>()
    const draft = useWatch({ control, compute: (values: MatchDraft) => values })
    const { errors, isSubmitted } = formState

    /** `edit` receives the latest values, also when the previous edit has not rendered yet. */
    const editDraft = (edit: (current: MatchDraft) => Partial<MatchDraft>) => {
        setValues(edit(getValues()))
        if (isSubmitted) {
            void trigger()
        }
    }

    return { draft, errors, control, editDraft }
}
