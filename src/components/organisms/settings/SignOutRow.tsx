import IconTile from '@ripline/components/atoms/IconTile'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import ListRow from '@ripline/components/molecules/ListRow'
import { showErrorToast } from '@ripline/components/molecules/toast'
import { formatCount } from '@ripline/domain/format'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { signOut } from '@ripline/store/account/accountThunks'
import { selectUnsyncedChangeCount } from '@ripline/store/sync/syncSelectors'

export default function SignOutRow() {
    const dispatch = useAppDispatch()
    const dialog = useDisclosure()
    const unsyncedCount = useAppSelector(selectUnsyncedChangeCount)
    const hasUnsyncedChanges = unsyncedCount > 0

    const confirmSignOut = useSingleSubmit(async () => {
        dialog.close()
        try {
            await dispatch(signOut())
        } catch (error) {
            console.warn('sign-out failed', error)
            showErrorToast('Some of your data could not be removed from this phone.')
        }
    })

    return (
        <>
            <ListRow
                isFirst
                leading={<IconTile icon="logout" />}
                title="Sign out"
                onPress={dialog.open}
            />
            <ConfirmDialog
                visible={dialog.isOpen}
                title={
                    hasUnsyncedChanges
                        ? `${formatCount(unsyncedCount, 'change')} not synced`
                        : 'Sign out?'
                }
                message={
                    hasUnsyncedChanges
                        ? 'Unsynced changes stay on this phone until you sign in here again. Uninstalling Ripline would lose them.'
                        : 'Your records are safe on the server and will be removed from this phone. You need a connection to sign in again.'
                }
                confirmLabel={hasUnsyncedChanges ? 'Sign out anyway' : 'Sign out'}
                destructive={hasUnsyncedChanges}
                onConfirm={confirmSignOut}
                onCancel={dialog.close}
            />
        </>
    )
}
