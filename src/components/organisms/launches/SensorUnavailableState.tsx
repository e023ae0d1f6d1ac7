import { Platform } from 'react-native'

import type { IconName } from '@ripline/components/atoms/Icon'
import EmptyState from '@ripline/components/molecules/EmptyState'
import { useDependencies } from '@ripline/hooks/useDependencies'
import type { ScanFailureReason } from '@ripline/services/sensor/sensorState'

interface SensorUnavailableStateProps {
    reason: ScanFailureReason
    onRetry: () => void
}

// Android's settings list no permission named Bluetooth.
const PERMISSION_NAME_HINT =
    Platform.OS === 'android' ? ' Allow Nearby devices, or Location before Android 12.' : ''

const EXPLANATIONS: Record<ScanFailureReason, { icon: IconName; title: string; message: string }> =
    {
        permissionDenied: {
            icon: 'shield-lock-outline',
            title: 'Allow Bluetooth access',
            message: `Ripline needs Bluetooth permission to read your sensor. It never uses Bluetooth in the background.${PERMISSION_NAME_HINT}`,
        },
        bluetoothOff: {
            icon: 'bluetooth-off',
            title: 'Turn on Bluetooth',
            message: 'Bluetooth is off on this phone. Turn it on, then try again.',
        },
        locationOff: {
            icon: 'map-marker-off-outline',
            title: 'Turn on Location',
            message:
                'This version of Android finds Bluetooth devices only while Location is on. Ripline does not read your location.',
        },
        unsupported: {
            icon: 'bluetooth-off',
            title: 'Bluetooth is not available',
            message:
                'This phone cannot connect to the sensor. You can still log launches with Manual entry.',
        },
        failed: {
            icon: 'alert-circle-outline',
            title: 'Could not search',
            message: 'Bluetooth did not start the search. Wait half a minute, then try again.',
        },
    }

export default function SensorUnavailableState({ reason, onRetry }: SensorUnavailableStateProps) {
    const { systemSettings } = useDependencies()
    const retryAction = { label: 'Retry', onPress: onRetry }
    const settingsAction = {
        label: 'Open settings',
        onPress: () => systemSettings.openAppSettings(),
    }
    const [action, secondaryAction] =
        reason === 'permissionDenied' ? [settingsAction, retryAction] : [retryAction]
    return (
        <EmptyState
            {...EXPLANATIONS[reason]}
            iconColor={reason === 'failed' ? 'error' : 'info'}
            action={reason === 'unsupported' ? undefined : action}
            secondaryAction={secondaryAction}
        />
    )
}
