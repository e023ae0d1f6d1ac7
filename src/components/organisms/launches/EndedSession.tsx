import { useMemo } from 'react'

import Badge from '@ripline/components/atoms/Badge'
import Button from '@ripline/components/atoms/Button'
import ButtonRow from '@ripline/components/atoms/ButtonRow'
import Banner from '@ripline/components/molecules/Banner'
import EmptyState from '@ripline/components/molecules/EmptyState'
import Screen from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { formatCount, formatLaunchCount, joinDetails } from '@ripline/domain/format'
import { buildLaunchEntries } from '@ripline/domain/launches/launchEntries'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import type { SessionEndReason } from '@ripline/services/sensor/sensorState'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { selectRecordedSessions } from '@ripline/store/launches/liveSessionSelectors'
import { selectIgnoredReadingCount } from '@ripline/store/launches/liveSessionSlice'

import LaunchList from './LaunchList'
import SessionTrendCard from './SessionTrendCard'
import UnsavedLaunchesBanner from './UnsavedLaunchesBanner'

interface EndedSessionProps {
    reason: SessionEndReason
    onConnectAgain: () => void
    onDone: () => void
}

const REASON_MESSAGES: Record<SessionEndReason, string> = {
    requested: 'The sensor is disconnected.',
    background: 'Ripline went to the background, which disconnects the sensor.',
    connectionLost: 'The connection to the sensor was lost.',
}

/** Summarises every session of the connection that ended. */
export default function EndedSession({ reason, onConnectAgain, onDone }: EndedSessionProps) {
    const sessions = useAppSelector(selectRecordedSessions)
    const combosById = useAppSelector(selectAssembledCombosById)
    const ignoredCount = useAppSelector(selectIgnoredReadingCount)
    const allLaunches = useMemo(() => sessions.flatMap(({ launches }) => launches), [sessions])
    const sections = sessions
        .map(({ session, launches, previousBestRpm }) => ({
            id: session.id,
            title: joinDetails([
                getComboLabel(combosById, session.comboId, session.isComboDeleted),
                session.technique,
            ]),
            detail: formatLaunchCount(launches.length),
            entries: buildLaunchEntries(launches, previousBestRpm),
        }))
        .reverse()
    const hasLaunches = allLaunches.length > 0
    const hasNewBest = sections.some(({ entries }) => entries.some(entry => entry.isNewBest))
    const counts = joinDetails([
        hasLaunches && `${formatLaunchCount(allLaunches.length)} saved`,
        ignoredCount > 0 && formatCount(ignoredCount, 'ignored reading'),
    ])
    const message = `${REASON_MESSAGES[reason]}\n${counts}`.trim()

    const screenProps = {
        title: 'Session ended',
        navigationButton: 'close',
        banner: (
            <>
                <Banner
                    tone={reason === 'requested' && hasLaunches ? 'success' : 'info'}
                    message={message}
                />
                <UnsavedLaunchesBanner />
            </>
        ),
        footer: (
            <ButtonRow>
                <Button label="Connect again" variant="secondary" onPress={onConnectAgain} />
                <Button label="Done" onPress={onDone} />
            </ButtonRow>
        ),
    } as const

    if (!hasLaunches) {
        return (
            <ScrollScreen {...screenProps}>
                <EmptyState
                    icon="speedometer"
                    iconColor="textMuted"
                    title="No launches recorded"
                    message="A session without launches is not kept."
                />
            </ScrollScreen>
        )
    }
    const badge = hasNewBest && <Badge label="New personal best" icon="trophy" color="primary" />
    return (
        <Screen {...screenProps}>
            <LaunchList
                sections={sections}
                header={<SessionTrendCard launches={allLaunches} badge={badge} />}
            />
        </Screen>
    )
}
