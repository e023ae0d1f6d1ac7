import IconTile from '@ripline/components/atoms/IconTile'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import ListRow from '@ripline/components/molecules/ListRow'
import { showErrorToast } from '@ripline/components/molecules/toast'
import { formatCount } from '@ripline/domain/format'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { signOut } from '@ripline/store/account/accountThunks'
import { selectPendingCount, selectRejectedCount } from '@ripline/store/sync/syncSelectors'

export default function SignOutRow() {
    const dispatch = useAppDispatch()
    const dialog = useDisclosure()
    const unsyncedCount = useAppSelector(
        state => selectPendingCount(state) + selectRejectedCount(state),
    )
    const hasUnsyncedRecords = unsyncedCount > 0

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
                    hasUnsyncedRecords
                        ? `${formatCount(unsyncedCount, 'change')} not synced`
                        : 'Sign out?'
                }
                message={
                    hasUnsyncedRecords
                        ? 'Unsynced changes stay on this phone until you sign in here again. Uninstalling Ripline would lose them.'
                        : 'Your records are safe on the server and will be removed from this phone. You need a connection to sign in again.'
                }
                confirmLabel={hasUnsyncedRecords ? 'Sign out anyway' : 'Sign out'}
                destructive={hasUnsyncedRecords}
                onConfirm={confirmSignOut}
                onCancel={dialog.close}
            />
        </>
    )
}
