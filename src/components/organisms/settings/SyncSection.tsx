import { StyleSheet } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import IconTile from '@ripline/components/atoms/IconTile'
import ListRow from '@ripline/components/molecules/ListRow'
import Section from '@ripline/components/molecules/Section'
import { showErrorToast, showSuccessToast } from '@ripline/components/molecules/toast'
import { formatDayAndTime } from '@ripline/domain/dates'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { formatPendingCount, useSyncStatus } from '@ripline/hooks/sync/useSyncStatus'
import {
    selectLastSyncedAt,
    selectPendingCount,
    selectSyncActivity,
} from '@ripline/store/sync/syncSelectors'
import { syncAndGetOutcome } from '@ripline/store/sync/syncThunks'
import { spacing } from '@ripline/theme'

interface SyncSectionProps {
    onOpenRejected: () => void
}

export default function SyncSection({ onOpenRejected }: SyncSectionProps) {
    const dispatch = useAppDispatch()
    const { status, icon, color, label } = useSyncStatus()
    const lastSyncedAt = useAppSelector(selectLastSyncedAt)
    const pendingCount = useAppSelector(selectPendingCount)
    const isRunning = useAppSelector(selectSyncActivity) === 'running'
    const hasRejections = status === 'rejected'
    const isCountInLabel = status === 'pending' || status === 'offline'

    const runSync = async () => {
        const outcome = await dispatch(syncAndGetOutcome())
        if (outcome === 'synced') {
            showSuccessToast('Up to date')
        } else if (outcome === 'serverFailed') {
            showErrorToast('Could not reach the server. Your changes are saved on this phone.')
        } else if (outcome === 'storageFailed') {
            showErrorToast('Could not sync. Check that this phone has free space.')
        }
    }

    return (
        <Section
            title="Sync"
            detail={
                pendingCount > 0 && !isCountInLabel ? formatPendingCount(pendingCount) : undefined
            }
        >
            <Card padded={false}>
                <ListRow
                    isFirst
                    leading={<IconTile icon={icon} color={color} />}
                    title={label}
                    subtitle={`Last sync: ${
                        lastSyncedAt ? formatDayAndTime(lastSyncedAt) : 'never'
                    }`}
                    chevron={hasRejections}
                    onPress={hasRejections ? onOpenRejected : undefined}
                />
                <Button
                    variant="secondary"
                    icon="sync"
                    label="Sync now"
                    loading={isRunning}
                    onPress={runSync}
                    style={styles.button}
                />
            </Card>
        </Section>
    )
}

const styles = StyleSheet.create({ button: { margin: spacing.md, marginTop: spacing.xs } })
