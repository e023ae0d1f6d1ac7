import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import { formatCount, formatInteger } from '@ripline/domain/format'
import { buildLaunchEntries } from '@ripline/domain/launches/launchEntries'
import { calculateLaunchStatistics, sumLaunches } from '@ripline/domain/launches/launchStatistics'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectSessionLaunches } from '@ripline/store/launches/launchSelectors'
import { type Recording, selectIgnoredReadingCount } from '@ripline/store/launches/liveSessionSlice'
import { spacing } from '@ripline/theme'

import LaunchList from './LaunchList'
import SpeedGauge from './SpeedGauge'

interface LiveLaunchesProps {
    recording: Recording
}

/**
 * The only part of the live screen that renders for a reading. It reads only its own session, so a
 * reading costs the same on an account of any size.
 */
export default function LiveLaunches({ recording }: LiveLaunchesProps) {
    const { sessionId, previousBestRpm } = recording
    const launches = useAppSelector(state => selectSessionLaunches(state, sessionId))
    const ignoredCount = useAppSelector(selectIgnoredReadingCount)
    const entries = useMemo(
        () => buildLaunchEntries(launches, previousBestRpm),
        [launches, previousBestRpm],
    )
    const { meanRpm, consistency, bestRpm } = calculateLaunchStatistics(sumLaunches(launches))
    const detail = ignoredCount > 0 ? formatCount(ignoredCount, 'ignored reading') : undefined

    const header = (
        <View style={styles.header}>
            <SpeedGauge entry={entries[0]} bestRpm={Math.max(previousBestRpm, bestRpm ?? 0)} />
            <Card>
                <StatisticRow
                    statistics={[
                        { label: 'Mean', value: formatInteger(meanRpm) },
                        { label: 'Consistency', value: formatInteger(consistency) },
                        { label: 'Best', value: formatInteger(bestRpm), color: 'accent' },
                    ]}
                />
            </Card>
        </View>
    )
    const instructions = (
        <Card>
            <Text color="textMuted">
                Pick your combo and technique above, then launch. Each launch is saved as it
                arrives.
            </Text>
        </Card>
    )

    return (
        <LaunchList
            header={header}
            sections={[{ id: sessionId, title: 'This session', detail, entries }]}
            footer={entries.length === 0 ? instructions : null}
        />
    )
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingTop: spacing.sm } })
