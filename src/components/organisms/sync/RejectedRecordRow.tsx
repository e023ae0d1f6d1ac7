import { useNavigation } from '@react-navigation/native'

import type { IconName } from '@ripline/components/atoms/Icon'
import IconTile from '@ripline/components/atoms/IconTile'
import Text from '@ripline/components/atoms/Text'
import ListRow from '@ripline/components/molecules/ListRow'
import { formatDay, formatDayAndTime } from '@ripline/domain/dates'
import { formatInteger, joinDetails } from '@ripline/domain/format'
import { getOpponentLabel } from '@ripline/domain/matches/matchLabels'
import { getRejectionReason } from '@ripline/domain/records/rejectionReason'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCollectionPartsById } from '@ripline/store/collection/collectionSelectors'
import { selectOpponentsById } from '@ripline/store/opponents/opponentSelectors'
import type { RootState } from '@ripline/store/types'
import type { RecordType, TypedRecord } from '@ripline/types/records'

interface RejectedRecordRowProps {
    entry: TypedRecord
    isFirst: boolean
    isLast: boolean
}

const RECORD_KINDS: Record<RecordType, { label: string; icon: IconName }> = {
    profile: { label: 'Display name', icon: 'account-circle-outline' },
    ownedParts: { label: 'Part', icon: 'view-grid-outline' },
    combos: { label: 'Combo', icon: 'layers-triple-outline' },
    sessions: { label: 'Launch session', icon: 'speedometer' },
    launches: { label: 'Launch', icon: 'speedometer' },
    opponents: { label: 'Opponent', icon: 'account-group-outline' },
    matches: { label: 'Match', icon: 'sword-cross' },
}

function selectRecordTitle(state: RootState, { type, record }: TypedRecord): string {
    switch (type) {
        case 'profile':
            return record.displayName
        case 'ownedParts':
            return selectCollectionPartsById(state).get(record.id)?.name ?? 'Deleted part'
        case 'combos':
        case 'opponents':
            return record.name
        case 'sessions':
            return formatDayAndTime(record.startedAt)
        case 'launches':
            return `${formatInteger(record.rpm)} RPM`
        case 'matches':
            return joinDetails([
                getOpponentLabel(selectOpponentsById(state), record.opponentId),
                formatDay(record.date),
            ])
    }
}

export default function RejectedRecordRow({ entry, isFirst, isLast }: RejectedRecordRowProps) {
    const navigation = useNavigation()
    const title = useAppSelector(state => selectRecordTitle(state, entry))
    const { type, record } = entry
    const { label, icon } = RECORD_KINDS[type]
    const isDeleted = record.deletedAt !== null

    const openEditor = () => {
        switch (type) {
            case 'profile':
                return navigation.navigate('DisplayName')
            case 'ownedParts':
                return navigation.navigate('OwnedPart', { ownedPartId: record.id })
            case 'combos':
                return navigation.navigate('ComboEditor', { comboId: record.id })
            case 'sessions':
                return navigation.navigate('SessionDetail', { sessionId: record.id })
            case 'launches':
                return navigation.navigate('SessionDetail', { sessionId: record.sessionId })
            case 'opponents':
                return navigation.navigate('OpponentDetail', { opponentId: record.id })
            case 'matches':
                return navigation.navigate('MatchEditor', { matchId: record.id })
        }
    }

    return (
        <ListRow
            isFirst={isFirst}
            isLast={isLast}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={joinDetails([label, isDeleted && 'deleted on this phone'])}
            chevron={!isDeleted}
            onPress={isDeleted ? undefined : openEditor}
        >
            <Text variant="secondary" color="error">
                {getRejectionReason(record.rejection?.field ?? '')}
            </Text>
        </ListRow>
    )
}
