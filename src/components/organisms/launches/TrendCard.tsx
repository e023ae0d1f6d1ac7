import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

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
import { spacing } from '@ripline/theme'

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
    return (
        <Card>
            <View style={styles.header}>
                <Statistic
                    size="display"
                    label={`Mean · ${formatLaunchCount(count)}`}
                    value={formatInteger(meanRpm)}
                    unit="RPM"
                />
                {badge}
            </View>
            {meanRpm === null ? (
                <View style={styles.emptyChart}>
                    <Icon name="chart-line-variant" size={32} />
                    <Text color="textMuted" align="center">
                        {emptyMessage}
                    </Text>
                </View>
            ) : (
                <TrendChart points={points} meanRpm={meanRpm} />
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

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
    },
    emptyChart: { minHeight: 150, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
})
