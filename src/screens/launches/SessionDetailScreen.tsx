import { useMemo } from 'react'

import Badge from '@ripline/components/atoms/Badge'
import IconButton from '@ripline/components/atoms/IconButton'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import DeletedRecordScreen from '@ripline/components/molecules/DeletedRecordScreen'
import RejectionBanner from '@ripline/components/molecules/RejectionBanner'
import Screen from '@ripline/components/molecules/Screen'
import { showInfoToast } from '@ripline/components/molecules/toast'
import LaunchList from '@ripline/components/organisms/launches/LaunchList'
import SessionSetupChips from '@ripline/components/organisms/launches/SessionSetupChips'
import SessionTrendCard from '@ripline/components/organisms/launches/SessionTrendCard'
import { formatDayAndTime } from '@ripline/domain/dates'
import { formatLaunchCount } from '@ripline/domain/format'
import { buildLaunchEntries } from '@ripline/domain/launches/launchEntries'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { useSave } from '@ripline/hooks/useSave'
import { selectSessionLaunches } from '@ripline/store/launches/launchSelectors'
import { changeSessionSetup, deleteSession } from '@ripline/store/launches/launchThunks'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

const SOURCE_BADGES = {
    sensor: { label: 'Sensor', icon: 'bluetooth' },
    manual: { label: 'Manual', icon: 'pencil-outline' },
} as const

export default function SessionDetailScreen({
    navigation,
    route,
}: RootScreenProps<'SessionDetail'>) {
    const { sessionId } = route.params
    const save = useSave()
    const deleteDialog = useDisclosure()
    const session = useAppSelector(state => selectRecordById(state, 'sessions', sessionId))
    const launches = useAppSelector(state => selectSessionLaunches(state, sessionId))
    const entries = useMemo(() => buildLaunchEntries(launches, null), [launches])

    if (!session) {
        return (
            <DeletedRecordScreen
                title="Session deleted"
                message="It is no longer in your Launch Log."
            />
        )
    }

    const confirmDeletion = async () => {
        deleteDialog.close()
        // Leaving first keeps the session on screen during the transition.
        navigation.goBack()
        if ((await save(deleteSession(session))).isSaved) {
            showInfoToast('Session deleted')
        }
    }

    return (
        <Screen
            title={formatDayAndTime(session.startedAt)}
            navigationButton="back"
            actions={
                <IconButton
                    icon="trash-can-outline"
                    label="Delete session"
                    onPress={deleteDialog.open}
                />
            }
            banner={<RejectionBanner record={session} />}
            toolbar={
                <SessionSetupChips
                    setup={session}
                    onChange={async changes =>
                        (await save(changeSessionSetup(session, changes))).isSaved
                    }
                />
            }
        >
            <LaunchList
                header={
                    <SessionTrendCard
                        launches={launches}
                        badge={<Badge {...SOURCE_BADGES[session.source]} color="info" />}
                    />
                }
                sections={[{ id: sessionId, title: 'Launches', detail: 'RPM', entries }]}
            />
            <ConfirmDialog
                destructive
                visible={deleteDialog.isOpen}
                title="Delete this session?"
                message={`This removes ${formatLaunchCount(
                    launches.length,
                )} from your log and your statistics.`}
                confirmLabel="Delete"
                onConfirm={confirmDeletion}
                onCancel={deleteDialog.close}
            />
        </Screen>
    )
}
