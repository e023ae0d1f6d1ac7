import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Divider from '@ripline/components/atoms/Divider'
import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import Statistic from '@ripline/components/molecules/Statistic'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import { formatInteger, formatLaunchCount } from '@ripline/domain/format'
import {
    type LaunchStatistics,
    MIN_LAUNCH_COUNT_FOR_CONSISTENCY,
} from '@ripline/domain/launches/launchStatistics'
import type { TrendPoint } from '@ripline/domain/launches/launchTrend'
import { describeTrendPoint } from '@ripline/domain/launches/trendAxes'
import { createStylesHook, spacing } from '@ripline/theme'

import TrendChart from './TrendChart'

interface TrendCardProps {
    statistics: LaunchStatistics
    points: readonly TrendPoint[]
    best: { label: string; rpm: number | null }
    badge?: ReactNode
    /** Replaces the chart when there are no launches. */
    emptyMessage?: string
}

export default function TrendCard({
    statistics: { count, meanRpm, consistency, standardDeviation },
    points,
    best,
    badge,
    emptyMessage = 'No launches',
}: TrendCardProps) {
    const styles = useStyles()
    const [touchedPoint, setTouchedPoint] = useState<TrendPoint>()
    return (
        <Card>
            <View style={styles.summary}>
                {/* It keeps its space under the read-out, so that the chart does not move. */}
                <View style={[styles.header, touchedPoint && styles.hidden]}>
                    <Statistic
                        size="display"
                        label={`Mean · ${formatLaunchCount(count)}`}
                        value={formatInteger(meanRpm)}
                        unit="RPM"
                    />
                    {badge}
                </View>
                {touchedPoint && (
                    <View style={styles.readout}>
                        <Statistic
                            size="display"
                            label={describeTrendPoint(touchedPoint)}
                            value={formatInteger(touchedPoint.rpm)}
                            unit="RPM"
                            color="accent"
                        />
                    </View>
                )}
            </View>
            {meanRpm === null ? (
                <View style={styles.emptyChart}>
                    <Icon name="chart-line-variant" size={32} />
                    <Text color="textMuted" align="center">
                        {emptyMessage}
                    </Text>
                </View>
            ) : (
                <TrendChart
                    points={points}
                    meanRpm={meanRpm}
                    touchedPoint={touchedPoint}
                    onTouchPoint={setTouchedPoint}
                />
            )}
            <Divider />
            <StatisticRow
                statistics={[
                    { label: 'Consistency', value: formatInteger(consistency) },
                    { label: 'Std. deviation', value: formatInteger(standardDeviation) },
                    { label: best.label, value: formatInteger(best.rpm), color: 'accent' },
                ]}
            />
            {count > 0 && consistency === null && (
                <Text variant="secondary">
                    {`Consistency appears from ${MIN_LAUNCH_COUNT_FOR_CONSISTENCY} launches.`}
                </Text>
            )}
        </Card>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    // A read-out that wraps covers the top of the chart.
    summary: { zIndex: 1 },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
    },
    hidden: { opacity: 0 },
    readout: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.surface },
    emptyChart: { minHeight: 150, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
}))
