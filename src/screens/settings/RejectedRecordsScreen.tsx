import { StyleSheet } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Text from '@ripline/components/atoms/Text'
import EmptyState from '@ripline/components/molecules/EmptyState'
import Screen from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import VirtualList from '@ripline/components/molecules/VirtualList'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import RejectedRecordRow from '@ripline/components/organisms/sync/RejectedRecordRow'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSyncStatus } from '@ripline/hooks/sync/useSyncStatus'
import { useSave } from '@ripline/hooks/useSave'
import { selectRejectedRecords } from '@ripline/store/sync/syncSelectors'
import { resendRejectedRecords } from '@ripline/store/sync/syncThunks'
import { spacing } from '@ripline/theme'
import type { RootScreenProps } from '@ripline/types/navigation'

const HEADER_PROPS = { title: 'Refused changes', navigationButton: 'back' } as const

export default function RejectedRecordsScreen({ navigation }: RootScreenProps<'RejectedRecords'>) {
    const entries = useAppSelector(selectRejectedRecords)
    const syncStatus = useSyncStatus()
    const save = useSave()

    if (entries.length === 0) {
        return (
            <ScrollScreen {...HEADER_PROPS}>
                <EmptyState
                    icon={syncStatus.icon}
                    iconColor={syncStatus.color}
                    title="Nothing to fix"
                    message={syncStatus.label}
                    action={{ label: 'Done', onPress: () => navigation.goBack() }}
                />
            </ScrollScreen>
        )
    }
    return (
        <Screen
            {...HEADER_PROPS}
            banner={<OfflineBanner />}
            footer={
                <Button
                    variant="secondary"
                    icon="cloud-upload-outline"
                    label="Send again unchanged"
                    onPress={() => save(resendRejectedRecords())}
                />
            }
        >
            <VirtualList
                data={entries}
                keyExtractor={({ record }) => record.id}
                ListHeaderComponent={
                    <Text color="textMuted" style={styles.introduction}>
                        These are saved on this phone only. Open each one and correct or delete it.
                    </Text>
                }
                renderItem={({ item, index }) => (
                    <RejectedRecordRow
                        entry={item}
                        isFirst={index === 0}
                        isLast={index === entries.length - 1}
                    />
                )}
            />
        </Screen>
    )
}

const styles = StyleSheet.create({ introduction: { paddingBottom: spacing.lg } })
