import sortBy from 'lodash/sortBy'
import { View } from 'react-native'

import SectionHeader from '@ripline/components/molecules/SectionHeader'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectUserValues } from '@ripline/store/userData/userDataSelectors'
import type { SensorDevice } from '@ripline/types/sensor'

import SensorRow from './SensorRow'

interface SensorScanResultsProps {
    devices: readonly SensorDevice[]
    /** Null once the scan has finished. */
    remainingSeconds: number | null
    onConnect: (device: SensorDevice) => void
    onScanAgain: () => void
}

/** Lists the remembered sensor first. */
export default function SensorScanResults({
    devices,
    remainingSeconds,
    onConnect,
    onScanAgain,
}: SensorScanResultsProps) {
    const rememberedId = useAppSelector(state => selectUserValues(state).lastSensor?.id)
    return (
        <View>
            {remainingSeconds === null ? (
                <SectionHeader
                    title="Nearby"
                    action={{ label: 'Search again', onPress: onScanAgain }}
                />
            ) : (
                <SectionHeader title="Nearby" detail={`${remainingSeconds} s left`} />
            )}
            {sortBy(devices, ({ id }) => id !== rememberedId).map((device, index) => (
                <SensorRow
                    key={device.id}
                    device={device}
                    isRemembered={device.id === rememberedId}
                    isFirst={index === 0}
                    isLast={index === devices.length - 1}
                    onPress={() => onConnect(device)}
                />
            ))}
        </View>
    )
}
