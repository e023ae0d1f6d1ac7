import { useCallback } from 'react'

import { showErrorToast } from '@ripline/components/molecules/toast'
import type { AppThunk } from '@ripline/store/types'

import { useAppDispatch } from './storeHooks'

export type SaveOutcome<Result> = { isSaved: true; result: Result } | { isSaved: false }

/** Returns a function that runs a thunk which writes to storage, and tells the player if it fails. */
export function useSave() {
    const dispatch = useAppDispatch()
    return useCallback(
        async <Result>(thunk: AppThunk<Promise<Result>>): Promise<SaveOutcome<Result>> => {
            try {
                return { isSaved: true, result: await dispatch(thunk) }
            } catch (error) {
                console.warn('save failed', error)
                showErrorToast(
                    'Could not save. Check that this phone has free space and try again.',
                )
                return { isSaved: false }
            }
        },
        [dispatch],
    )
}
