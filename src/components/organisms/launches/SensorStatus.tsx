import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Icon, { type IconName } from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import { formatPercent } from '@ripline/domain/format'
import { spacing } from '@ripline/theme'

interface SensorStatusProps {
    isConnected: boolean
    batteryPercent: number | null
}

const LOW_BATTERY_PERCENT = 20
// Below this window width, in points per unit of font scale, the badge would truncate the title.
const MIN_WIDTH_FOR_BADGE = 360

function getBatteryIcon(percent: number): IconName {
    if (percent <= LOW_BATTERY_PERCENT) {
        return 'battery-alert-variant-outline'
    }
    return percent <= 70 ? 'battery-50' : 'battery'
}

export default function SensorStatus({ isConnected, batteryPercent }: SensorStatusProps) {
    const { width, fontScale } = useWindowDimensions()
    const link = isConnected
        ? ({ label: 'Connected', icon: 'bluetooth', color: 'success' } as const)
        : ({ label: 'Reconnecting', icon: 'bluetooth-off', color: 'warning' } as const)
    const batteryColor = (batteryPercent ?? 100) <= LOW_BATTERY_PERCENT ? 'error' : 'textMuted'
    return (
        <View style={styles.row}>
            <View accessible role="img" aria-label={`Sensor: ${link.label}`}>
                {width / fontScale >= MIN_WIDTH_FOR_BADGE ? (
                    <Badge {...link} />
                ) : (
                    <Icon name={link.icon} color={link.color} size={20} />
                )}
            </View>
            {batteryPercent !== null && (
                <View
                    accessible
                    role="img"
                    aria-label={`Sensor battery: ${formatPercent(batteryPercent)}`}
                    style={styles.battery}
                >
                    <Icon name={getBatteryIcon(batteryPercent)} size={20} color={batteryColor} />
                    <Text variant="secondary" color={batteryColor}>
                        {formatPercent(batteryPercent)}
                    </Text>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: 10 },
    battery: { flexDirection: 'row', alignItems: 'center' },
})
