import { useNavigation } from '@react-navigation/native'
import isEmpty from 'lodash/isEmpty'
import isEqual from 'lodash/isEqual'
import mapValues from 'lodash/mapValues'
import { useEffect, useRef, useState } from 'react'
import { type Resolver, useForm, useWatch } from 'react-hook-form'
import { Keyboard } from 'react-native'

import { RESULT_LABELS } from '@ripline/components/atoms/ResultBadge'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import { mergeDraftChanges } from '@ripline/domain/matches/draftMerge'
import {
    convertMatchToDraft,
    createMatchDraft,
    type MatchDraft,
    validateMatchDraft,
} from '@ripline/domain/matches/matchDraft'
import { formatScore } from '@ripline/domain/matches/matchLabels'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import {
    deleteMatch,
    saveEditedMatch,
    saveNewMatch,
    storeUnfinishedMatch,
} from '@ripline/store/matches/matchThunks'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'

export interface MatchEditorOptions {
    /** `resume` continues the stored unfinished match, which is also a new match. */
    mode: 'create' | 'resume' | 'edit'
    initialDraft: MatchDraft
}

export type MatchEditorActions = ReturnType<typeof useMatchEditor>['actions']

const resolveMatchDraft: Resolver<MatchDraft> = values => {
    const errors = mapValues(validateMatchDraft(values), message => ({ type: 'validate', message }))
    return isEmpty(errors) ? { values, errors: {} } : { values: {}, errors }
}

/** Owns the match editor's form, and stores a new match after each change until it is saved. */
export function useMatchEditor({ mode, initialDraft }: MatchEditorOptions) {
    const navigation = useNavigation()
    const save = useSave()
    const isNew = mode !== 'edit'
    const form = useForm({ defaultValues: initialDraft, resolver: resolveMatchDraft })
    const [unchangedDraft, setUnchangedDraft] = useState(initialDraft)
    const draft = useWatch({ control: form.control, compute: (values: MatchDraft) => values })
    const isResumed = mode === 'resume' && draft.matchId === initialDraft.matchId
    const hasChanges = isResumed || !isEqual(draft, unchangedDraft)
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(hasChanges)

    // A synced change updates the fields that the player has not touched.
    const storedMatch = useAppSelector(state =>
        isNew ? undefined : selectRecordById(state, 'matches', initialDraft.matchId),
    )
    useEffect(() => {
        const stored = storedMatch && convertMatchToDraft(storedMatch)
        if (stored && !isEqual(stored, unchangedDraft)) {
            const edited = form.getValues()
            form.setValues(mergeDraftChanges({ initial: unchangedDraft, edited, stored }))
            setUnchangedDraft(stored)
        }
    }, [form, storedMatch, unchangedDraft])

    // A change that arrives during a save must not store the saved match as unfinished again.
    const savedMatchIdRef = useRef<string | null>(null)
    const storedDraftRef = useRef(mode === 'resume' ? initialDraft : null)
    useEffect(() => {
        const unfinishedMatch = hasChanges ? draft : null
        const isSaved = draft.matchId === savedMatchIdRef.current
        if (isNew && !isSaved && !isEqual(unfinishedMatch, storedDraftRef.current)) {
            storedDraftRef.current = unfinishedMatch
            void save(storeUnfinishedMatch(unfinishedMatch))
        }
    }, [draft, hasChanges, isNew, save])

    const closeEditor = () => {
        allowRemoval()
        navigation.goBack()
    }

    const startNextMatch = (savedDraft: MatchDraft) => {
        const nextDraft = createMatchDraft(savedDraft)
        Keyboard.dismiss()
        setUnchangedDraft(nextDraft)
        form.reset(nextDraft)
    }

    const submit = useSingleSubmit((onSaved: (savedDraft: MatchDraft) => void) =>
        form.handleSubmit(async validDraft => {
            savedMatchIdRef.current = validDraft.matchId
            const outcome = await save(
                isNew ? saveNewMatch(validDraft) : saveEditedMatch(unchangedDraft, validDraft),
            )
            if (!outcome.isSaved) {
                savedMatchIdRef.current = null
                return
            }
            const { result } = outcome
            showSuccessToast(`Match saved: ${RESULT_LABELS[result.result]} ${formatScore(result)}`)
            onSaved(validDraft)
        })(),
    )

    const removeMatch = useSingleSubmit(async () => {
        if ((await save(deleteMatch(initialDraft.matchId))).isSaved) {
            showSuccessToast('Match deleted')
            closeEditor()
        }
    })

    const discardUnfinishedMatch = async () => {
        if ((await save(storeUnfinishedMatch(null))).isSaved) {
            discardDialogProps.onConfirm()
        }
    }

    return {
        form,
        actions: {
            saveAndClose: () => submit(closeEditor),
            saveAndStartNext: () => submit(startNextMatch),
            removeMatch,
        },
        leaveDialogProps: isNew
            ? {
                  ...discardDialogProps,
                  title: 'Leave this match?',
                  message: 'It is not saved yet. Keep it to finish later from Matches.',
                  onConfirm: discardUnfinishedMatch,
                  alternative: { label: 'Finish later', onPress: discardDialogProps.onConfirm },
              }
            : discardDialogProps,
    }
}
