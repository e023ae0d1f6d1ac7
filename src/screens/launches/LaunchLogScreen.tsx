import { useState } from 'react'

import Button from '@ripline/components/atoms/Button'
import ButtonRow from '@ripline/components/atoms/ButtonRow'
import EmptyState from '@ripline/components/molecules/EmptyState'
import NoResultsState from '@ripline/components/molecules/NoResultsState'
import Screen from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SkeletonRows from '@ripline/components/molecules/SkeletonRows'
import LaunchLogFilters from '@ripline/components/organisms/launches/LaunchLogFilters'
import LaunchLogList from '@ripline/components/organisms/launches/LaunchLogList'
import MeanChangeBadge from '@ripline/components/organisms/launches/MeanChangeBadge'
import TrendCard from '@ripline/components/organisms/launches/TrendCard'
import UnsavedLaunchesBanner from '@ripline/components/organisms/launches/UnsavedLaunchesBanner'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import FirstSyncError from '@ripline/components/organisms/profile/FirstSyncError'
import { getCalendarDate } from '@ripline/domain/dates'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import {
    selectLaunchReport,
    selectSessionSummariesOfCombo,
} from '@ripline/store/launches/launchSelectors'
import {
    selectIsFirstSyncBlocked,
    selectIsFirstSyncRunning,
} from '@ripline/store/sync/syncSelectors'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import type { HomeScreenProps } from '@ripline/types/navigation'

const DEFAULT_DAY_COUNT = 30

export default function LaunchLogScreen({ navigation, route }: HomeScreenProps<'LaunchLog'>) {
    const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT)
    const combo = useAppSelector(state => selectRecordById(state, 'combos', route.params?.comboId))
    const comboId = combo?.id ?? null
    const summaries = useAppSelector(state => selectSessionSummariesOfCombo(state, comboId))
    const report = useAppSelector(state =>
        selectLaunchReport(state, comboId, dayCount, getCalendarDate(Date.now())),
    )
    const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning)
    const isFirstSyncBlocked = useAppSelector(selectIsFirstSyncBlocked)
    const refreshProps = usePullToRefresh()
    const changeCombo = (id: string | null) => navigation.setParams({ comboId: id ?? undefined })

    const screenProps = {
        title: 'Launch Log',
        navigationButton: 'menu',
        banner: (
            <>
                <OfflineBanner />
                <UnsavedLaunchesBanner />
            </>
        ),
        toolbar: (combo || summaries.length > 0) && (
            <LaunchLogFilters
                combo={combo}
                dayCount={dayCount}
                onComboChange={changeCombo}
                onDayCountChange={setDayCount}
            />
        ),
        footer: (
            <ButtonRow>
                <Button
                    variant="secondary"
                    label="Manual entry"
                    onPress={() => navigation.navigate('ManualEntry', { comboId: combo?.id })}
                />
                <Button
                    label="Connect sensor"
                    icon="bluetooth"
                    onPress={() => navigation.navigate('Sensor', { comboId: combo?.id })}
                />
            </ButtonRow>
        ),
    } as const

    if (summaries.length === 0) {
        const emptyState = combo ? (
            <NoResultsState
                title="No launches with this combo"
                message="Connect your sensor or enter a speed to start its trend."
                onClear={() => changeCombo(null)}
            />
        ) : (
            <EmptyState
                title="No launches yet"
                message="Connect your sensor or enter a speed to see your trend and personal best."
            />
        )
        return (
            <ScrollScreen {...screenProps} {...refreshProps}>
                {isFirstSyncBlocked && <FirstSyncError compact />}
                {isFirstSyncRunning ? <SkeletonRows label="Loading launches" /> : emptyState}
            </ScrollScreen>
        )
    }

    const changePercent = report.meanChangePercent
    return (
        <Screen {...screenProps}>
            <LaunchLogList
                header={
                    <TrendCard
                        statistics={report.statistics}
                        points={report.trendPoints}
                        best={{ label: 'Personal best', rpm: report.personalBestRpm }}
                        emptyMessage={`No launches in the last ${dayCount} days`}
                        badge={
                            changePercent !== null && (
                                <MeanChangeBadge
                                    changePercent={changePercent}
                                    dayCount={dayCount}
                                />
                            )
                        }
                    />
                }
                techniques={report.techniques}
                summaries={summaries}
                onOpenSession={sessionId => navigation.navigate('SessionDetail', { sessionId })}
            />
        </Screen>
    )
}
