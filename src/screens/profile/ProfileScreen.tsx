import Button from '@ripline/components/atoms/Button'
import ButtonRow from '@ripline/components/atoms/ButtonRow'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SkeletonRows from '@ripline/components/molecules/SkeletonRows'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import BattleRecordCard from '@ripline/components/organisms/profile/BattleRecordCard'
import FirstStepsSection from '@ripline/components/organisms/profile/FirstStepsSection'
import FirstSyncError from '@ripline/components/organisms/profile/FirstSyncError'
import LaunchSummarySection from '@ripline/components/organisms/profile/LaunchSummarySection'
import MostUsedCombosSection from '@ripline/components/organisms/profile/MostUsedCombosSection'
import SyncStatusButton from '@ripline/components/organisms/sync/SyncStatusButton'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { selectHasPlayed, selectHasPlayerRecords } from '@ripline/store/profile/profileSelectors'
import { selectIsFirstSyncBlocked, selectLastSyncedAt } from '@ripline/store/sync/syncSelectors'
import type { HomeScreenProps } from '@ripline/types/navigation'

export default function ProfileScreen({ navigation }: HomeScreenProps<'Profile'>) {
    const hasSynced = useAppSelector(state => selectLastSyncedAt(state) !== null)
    const isFirstSyncBlocked = useAppSelector(selectIsFirstSyncBlocked)
    const hasRecords = useAppSelector(selectHasPlayerRecords)
    const hasPlayed = useAppSelector(selectHasPlayed)
    // Before the first pull, a zero would be a guess about the account.
    const areFiguresKnown = hasSynced || hasRecords
    const isLoading = !areFiguresKnown && !isFirstSyncBlocked
    const openLaunchLog = () => navigation.navigate('LaunchLog', {})
    const firstSteps = hasSynced && (
        <FirstStepsSection
            onAddParts={() => navigation.navigate('Catalogue')}
            onBuildCombo={() => navigation.navigate('ComboEditor')}
            onLogLaunch={openLaunchLog}
        />
    )

    return (
        <ScrollScreen
            title="Profile"
            navigationButton="menu"
            actions={<SyncStatusButton onPress={() => navigation.navigate('Settings')} />}
            banner={<OfflineBanner />}
            {...usePullToRefresh()}
        >
            {isLoading && <SkeletonRows rowCount={2} label="Loading your record" />}
            {isFirstSyncBlocked && <FirstSyncError compact={areFiguresKnown} />}
            {areFiguresKnown && (
                <BattleRecordCard onPress={() => navigation.navigate('Matches', {})} />
            )}
            <ButtonRow>
                <Button
                    variant={isFirstSyncBlocked && !areFiguresKnown ? 'secondary' : 'primary'}
                    icon="sword-cross"
                    label="Log match"
                    onPress={() => navigation.navigate('MatchEditor')}
                />
                <Button
                    variant="secondary"
                    icon="bluetooth"
                    label="Connect sensor"
                    onPress={() => navigation.navigate('Sensor')}
                />
            </ButtonRow>
            {isLoading && <SkeletonRows rowCount={5} label="Loading your launches and combos" />}
            {!hasPlayed && firstSteps}
            {areFiguresKnown && (
                <LaunchSummarySection
                    onOpenLaunchLog={openLaunchLog}
                    onOpenSession={sessionId => navigation.navigate('SessionDetail', { sessionId })}
                />
            )}
            <MostUsedCombosSection
                onOpenCombo={comboId => navigation.navigate('ComboRecord', { comboId })}
            />
            {hasPlayed && firstSteps}
        </ScrollScreen>
    )
}
