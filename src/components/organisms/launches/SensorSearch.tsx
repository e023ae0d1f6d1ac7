import Button from '@ripline/components/atoms/Button'
import EmptyState from '@ripline/components/molecules/EmptyState'
import type { SensorState } from '@ripline/services/sensor/sensorState'
import type { SensorDevice } from '@ripline/types/sensor'

import ScanIndicator from './ScanIndicator'
import SensorScanResults from './SensorScanResults'
import SensorUnavailableState from './SensorUnavailableState'

interface SensorSearchProps {
    state: SensorState
    onSearch: () => void
    onConnect: (device: SensorDevice) => void
}

const ADVERTISING_INSTRUCTIONS =
    'Switch the sensor on, then hold its button until the light flashes green and orange.'

/** The content of each phase before a session. */
export default function SensorSearch({ state, onSearch, onConnect }: SensorSearchProps) {
    if (state.phase === 'unavailable') {
        return <SensorUnavailableState reason={state.reason} onRetry={onSearch} />
    }
    if (state.phase === 'connectionFailed') {
        return (
            <EmptyState
                icon="bluetooth-off"
                iconColor="error"
                title="Could not connect"
                message="Bring the sensor closer, disconnect it from other apps, and hold its button until the light flashes."
                action={{ label: 'Retry', onPress: () => onConnect(state.device) }}
                secondaryAction={{ label: 'Search again', onPress: onSearch }}
            />
        )
    }
    if (state.phase === 'connecting') {
        return (
            <>
                <ScanIndicator
                    isActive
                    title="Connecting…"
                    message="Keep the sensor close to this phone."
                />
                <Button variant="text" label="Cancel" onPress={onSearch} />
            </>
        )
    }
    const isFinished = state.phase === 'scanFinished'
    if (isFinished && state.devices.length === 0) {
        return (
            <EmptyState
                icon="bluetooth-connect"
                iconColor="info"
                title="No sensor found"
                message={ADVERTISING_INSTRUCTIONS}
                action={{ label: 'Retry', onPress: onSearch }}
            />
        )
    }
    return (
        <>
            <ScanIndicator
                isActive={!isFinished}
                title={isFinished ? 'Choose your sensor' : 'Searching…'}
                message={ADVERTISING_INSTRUCTIONS}
            />
            {(isFinished || state.phase === 'scanning') && (
                <SensorScanResults
                    devices={state.devices}
                    remainingSeconds={isFinished ? null : state.remainingSeconds}
                    onConnect={onConnect}
                    onScanAgain={onSearch}
                />
            )}
        </>
    )
}
