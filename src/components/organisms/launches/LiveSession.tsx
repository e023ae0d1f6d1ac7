import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import Banner from '@ripline/components/molecules/Banner'
import Screen from '@ripline/components/molecules/Screen'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import { formatCount, formatInteger } from '@ripline/domain/format'
import { buildLaunchEntries } from '@ripline/domain/launches/launchEntries'
import { calculateLaunchStatistics, sumLaunches } from '@ripline/domain/launches/launchStatistics'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { RECONNECT_ATTEMPT_COUNT, type SensorStateIn } from '@ripline/services/sensor/sensorState'
import { selectSessionLaunches } from '@ripline/store/launches/launchSelectors'
import { type Recording, selectIgnoredReadingCount } from '@ripline/store/launches/liveSessionSlice'
import { changeLiveSetup } from '@ripline/store/launches/liveSessionThunks'
import { spacing } from '@ripline/theme'

import LaunchList from './LaunchList'
import SensorStatus from './SensorStatus'
import SessionSetupChips from './SessionSetupChips'
import SpeedGauge from './SpeedGauge'
import UnsavedLaunchesBanner from './UnsavedLaunchesBanner'

interface LiveSessionProps {
    state: SensorStateIn<'connected' | 'reconnecting'>
    recording: Recording
    batteryPercent: number | null
    onEnd: () => void
}

/** It reads only its own session, so a reading costs the same on an account of any size. */
export default function LiveSession({ state, recording, batteryPercent, onEnd }: LiveSessionProps) {
    const dispatch = useAppDispatch()
    const { sessionId, previousBestRpm } = recording
    const launches = useAppSelector(rootState => selectSessionLaunches(rootState, sessionId))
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
        <Screen
            title="Live session"
            actions={
                <SensorStatus
                    isConnected={state.phase === 'connected'}
                    batteryPercent={batteryPercent}
                />
            }
            banner={
                <>
                    {state.phase === 'reconnecting' && (
                        <Banner
                            tone="warning"
                            message={`Connection lost. Reconnecting (${state.attemptNumber} of ${RECONNECT_ATTEMPT_COUNT})… Hold the sensor’s button until its light flashes.`}
                        />
                    )}
                    <UnsavedLaunchesBanner />
                </>
            }
            toolbar={
                <SessionSetupChips
                    setup={recording}
                    note={entries.length > 0 ? 'A change starts a new session.' : undefined}
                    onChange={changes => {
                        dispatch(changeLiveSetup(changes))
                        return true
                    }}
                />
            }
            footer={<Button label="End session" icon="stop" onPress={onEnd} />}
        >
            <LaunchList
                header={header}
                sections={[{ id: sessionId, title: 'This session', detail, entries }]}
                footer={entries.length === 0 ? instructions : null}
            />
        </Screen>
    )
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingTop: spacing.sm } })
