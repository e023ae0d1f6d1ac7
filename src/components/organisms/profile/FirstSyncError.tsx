import Banner from '@ripline/components/molecules/Banner'
import ErrorState from '@ripline/components/molecules/ErrorState'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { selectSyncActivity } from '@ripline/store/sync/syncSelectors'
import { syncNow } from '@ripline/store/sync/syncThunks'

interface FirstSyncErrorProps {
    /** Shows a banner, which leaves room for the records that the phone already has. */
    compact: boolean
}

export default function FirstSyncError({ compact }: FirstSyncErrorProps) {
    const dispatch = useAppDispatch()
    const isStorageFailure = useAppSelector(selectSyncActivity) === 'storageFailed'
    const retrySync = () => dispatch(syncNow())
    return compact ? (
        <Banner
            tone="warning"
            message="Some of your records may not be on this phone yet."
            action={{ label: 'Retry', onPress: retrySync }}
        />
    ) : (
        <ErrorState
            icon="cloud-alert-outline"
            title="Could not load your records"
            message={
                isStorageFailure
                    ? 'This phone could not store them. Free some space and try again.'
                    : 'Ripline cannot reach the server. Anything you log now is kept and syncs later.'
            }
            onRetry={retrySync}
        />
    )
}
