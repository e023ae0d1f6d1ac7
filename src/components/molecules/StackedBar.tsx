import { StyleSheet, View } from 'react-native'

import ProgressBar from '@ripline/components/atoms/ProgressBar'
import Text from '@ripline/components/atoms/Text'
import { formatInteger } from '@ripline/domain/format'
import { type ColorName, radii, spacing, useTheme } from '@ripline/theme'

export interface BarSegment {
    label: string
    count: number
    color: ColorName
}

interface StackedBarProps {
    segments: readonly BarSegment[]
    showLegend?: boolean
}

const formatSegment = ({ label, count }: BarSegment) => `${label} ${formatInteger(count)}`

export default function StackedBar({ segments, showLegend = true }: StackedBarProps) {
    const { colors } = useTheme()
    const visibleSegments = segments.filter(segment => segment.count > 0)
    return (
        <View
            accessible
            role="img"
            aria-label={segments.map(formatSegment).join(', ')}
            style={styles.container}
        >
            <View style={styles.bar}>
                {visibleSegments.length === 0 && (
                    <ProgressBar fraction={0} style={styles.emptyTrack} />
                )}
                {visibleSegments.map(({ label, count, color }) => (
                    <View
                        key={label}
                        style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
                    />
                ))}
            </View>
            {showLegend && (
                <View style={styles.legend}>
                    {segments.map(segment => (
                        <View key={segment.label} style={styles.legendItem}>
                            <View
                                style={[styles.swatch, { backgroundColor: colors[segment.color] }]}
                            />
                            <Text variant="secondary">{formatSegment(segment)}</Text>
                        </View>
                    ))}
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { gap: spacing.sm },
    bar: { height: 10, flexDirection: 'row', gap: 3 },
    emptyTrack: { flex: 1, height: '100%' },
    segment: { minWidth: 4, borderRadius: 4 },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    swatch: { width: 8, height: 8, borderRadius: radii.pill },
})
