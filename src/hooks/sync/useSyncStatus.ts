import type { IconName } from '@ripline/components/atoms/Icon'
import { formatCount } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import {
    selectPendingCount,
    selectRejectedCount,
    selectSyncStatus,
    type SyncStatus,
} from '@ripline/store/sync/syncSelectors'
import type { ColorName } from '@ripline/theme'

const APPEARANCES: Record<SyncStatus, { icon: IconName; color: ColorName }> = {
    synced: { icon: 'cloud-check-outline', color: 'success' },
    pending: { icon: 'cloud-upload-outline', color: 'info' },
    running: { icon: 'cloud-sync-outline', color: 'info' },
    offline: { icon: 'cloud-off-outline', color: 'info' },
    serverFailed: { icon: 'cloud-alert-outline', color: 'warning' },
    storageFailed: { icon: 'cloud-alert-outline', color: 'warning' },
    rejected: { icon: 'alert-circle-outline', color: 'error' },
}

export const formatPendingCount = (count: number) => `${formatCount(count, 'change')} waiting`

/** Returns the sync status with its icon, its colour and a short label. */
export function useSyncStatus() {
    const status = useAppSelector(selectSyncStatus)
    const pendingCount = useAppSelector(selectPendingCount)
    const rejectedCount = useAppSelector(selectRejectedCount)
    const pendingLabel = formatPendingCount(pendingCount)
    const labels: Record<SyncStatus, string> = {
        synced: 'Everything is synced',
        pending: pendingLabel,
        running: 'Syncing…',
        offline: pendingCount > 0 ? `Offline · ${pendingLabel}` : 'Offline',
        serverFailed: 'Cannot reach the server',
        storageFailed: 'Cannot save to this phone',
        rejected: `${formatCount(rejectedCount, 'change')} could not sync`,
    }
    return { status, label: labels[status], ...APPEARANCES[status] }
}
