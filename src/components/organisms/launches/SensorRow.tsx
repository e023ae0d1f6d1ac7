import Badge from '@ripline/components/atoms/Badge'
import Icon from '@ripline/components/atoms/Icon'
import ListRow, { type ListRowProps } from '@ripline/components/molecules/ListRow'
import { joinDetails } from '@ripline/domain/format'
import type { SensorDevice } from '@ripline/types/sensor'

interface SensorRowProps extends Pick<ListRowProps, 'isFirst' | 'isLast' | 'onPress'> {
    device: SensorDevice
    isRemembered: boolean
}

function getSignalLevel(rssi: number) {
    if (rssi >= -65) {
        return { label: 'Strong signal', icon: 'signal-cellular-3', color: 'success' } as const
    }
    return rssi >= -80
        ? ({ label: 'Fair signal', icon: 'signal-cellular-2', color: 'info' } as const)
        : ({ label: 'Weak signal', icon: 'signal-cellular-1', color: 'warning' } as const)
}

export default function SensorRow({ device, isRemembered, ...rowProps }: SensorRowProps) {
    const signal = getSignalLevel(device.rssi)
    return (
        <ListRow
            {...rowProps}
            chevron
            title={device.name}
            badge={isRemembered && <Badge label="Last used" color="info" />}
            subtitle={joinDetails([signal.label, `${device.rssi} dBm`.replace('-', '−')])}
            leading={<Icon name={signal.icon} color={signal.color} />}
        />
    )
}
