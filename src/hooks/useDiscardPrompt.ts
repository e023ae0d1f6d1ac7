import {
    type NavigationAction,
    StackActions,
    useNavigation,
    usePreventRemove,
    useRoute,
} from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'

import type { ConfirmDialogProps } from '@ripline/components/molecules/ConfirmDialog'

interface DiscardPrompt {
    /** Spread onto a `ConfirmDialog`. */
    discardDialogProps: ConfirmDialogProps
    /** Call it after a successful save or delete, immediately before navigating away. */
    allowRemoval: () => void
}

/** The prompt's text, for sheets that guard their own edits. */
export const DISCARD_DIALOG_TEXT = {
    title: 'Discard changes?',
    message: 'Your changes have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
    const navigation = useNavigation()
    const route = useRoute()
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
    // A ref, because a save navigates before the form has rendered as clean.
    const isRemovalAllowedRef = useRef(false)

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        if (isRemovalAllowedRef.current) {
            navigation.dispatch(data.action)
        } else {
            if (!navigation.isFocused()) {
                // The screen that covers the form asked for the removal; the prompt needs the form.
                navigation.dispatch(StackActions.popTo(route.name, route.params))
            }
            setBlockedAction(data.action)
        }
    })

    const allowRemoval = useCallback(() => {
        isRemovalAllowedRef.current = true
    }, [])

    return {
        allowRemoval,
        discardDialogProps: {
            ...DISCARD_DIALOG_TEXT,
            visible: blockedAction !== null,
            onCancel: () => setBlockedAction(null),
            onConfirm: () => {
                setBlockedAction(null)
                if (blockedAction) {
                    navigation.dispatch(blockedAction)
                }
            },
        },
    }
}
