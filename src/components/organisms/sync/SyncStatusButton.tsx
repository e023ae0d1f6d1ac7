import IconButton from '@ripline/components/atoms/IconButton'
import { useSyncStatus } from '@ripline/hooks/sync/useSyncStatus'

interface SyncStatusButtonProps {
    onPress: () => void
}

/** A header action that takes colour only when something is wrong. */
export default function SyncStatusButton({ onPress }: SyncStatusButtonProps) {
    const { icon, color, label } = useSyncStatus()
    return (
        <IconButton
            icon={icon}
            color={color === 'warning' || color === 'error' ? color : 'textMuted'}
            label={`Sync status: ${label}`}
            onPress={onPress}
        />
    )
}
