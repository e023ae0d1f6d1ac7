import { useState } from 'react'

import IconTile from '@ripline/components/atoms/IconTile'
import Banner from '@ripline/components/molecules/Banner'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import ListRow from '@ripline/components/molecules/ListRow'
import { showErrorToast } from '@ripline/components/molecules/toast'
import { describeAccountError } from '@ripline/hooks/account/accountErrors'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { deleteAccount } from '@ripline/store/account/accountThunks'
import { selectIsOnline } from '@ripline/store/sync/syncSelectors'

export default function DeleteAccountRow() {
    const dispatch = useAppDispatch()
    const dialog = useDisclosure()
    const isOnline = useAppSelector(selectIsOnline)
    const [isDeleting, setIsDeleting] = useState(false)
    const [errorMessage, setErrorMessage] = useState<string | null>(null)

    const requestConfirmation = () => {
        if (isOnline) {
            setErrorMessage(null)
            dialog.open()
        } else {
            showErrorToast('Deleting your account needs a connection.')
        }
    }

    const confirmDeletion = useSingleSubmit(async () => {
        setErrorMessage(null)
        setIsDeleting(true)
        try {
            await dispatch(deleteAccount())
        } catch (error) {
            setErrorMessage(describeAccountError(error).message)
            setIsDeleting(false)
        }
    })

    return (
        <>
            <ListRow
                leading={<IconTile icon="delete-outline" color="error" />}
                title="Delete account"
                titleColor="error"
                subtitle={isOnline ? undefined : 'Needs a connection'}
                onPress={requestConfirmation}
            />
            <ConfirmDialog
                visible={dialog.isOpen}
                title="Delete your account?"
                message="Your parts, combos, launches, opponents and matches are deleted from the server and this phone. This cannot be undone."
                confirmLabel="Delete permanently"
                destructive
                loading={isDeleting}
                onConfirm={confirmDeletion}
                onCancel={dialog.close}
            >
                {errorMessage !== null && <Banner tone="warning" message={errorMessage} />}
            </ConfirmDialog>
        </>
    )
}
