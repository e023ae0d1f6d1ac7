import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { View } from 'react-native'

import Icon from '@ripline/components/atoms/Icon'
import SyncMark from '@ripline/components/atoms/SyncMark'
import PartPicture from '@ripline/components/molecules/PartPicture'
import SwipeToDeleteRow from '@ripline/components/molecules/SwipeToDeleteRow'
import type { CollectionEntry } from '@ripline/domain/collection/collectionList'
import { formatCount, formatWeight, joinDetails } from '@ripline/domain/format'

interface CollectionPartRowProps {
    entry: CollectionEntry
    isFirst: boolean
    isLast: boolean
    onDelete: (entry: CollectionEntry) => void
}

function CollectionPartRow({ entry, onDelete, ...position }: CollectionPartRowProps) {
    const navigation = useNavigation()
    const { ownedPart, comboCount } = entry
    return (
        <SwipeToDeleteRow
            {...position}
            recordId={entry.id}
            leading={<PartPicture part={entry.picture} />}
            title={entry.name}
            badge={
                <>
                    {ownedPart.notes !== '' && (
                        <View accessible role="img" aria-label="Has notes">
                            <Icon name="note-text-outline" size={16} />
                        </View>
                    )}
                    <SyncMark {...ownedPart} />
                </>
            }
            subtitle={joinDetails([
                ownedPart.catalogPartId === null && 'Custom',
                entry.series,
                entry.weightG !== null && formatWeight(entry.weightG),
                comboCount > 0 && `in ${formatCount(comboCount, 'combo')}`,
            ])}
            value={`×${ownedPart.quantity}`}
            onPress={() => navigation.navigate('OwnedPart', { ownedPartId: entry.id })}
            onDelete={() => onDelete(entry)}
        />
    )
}

export default memo(CollectionPartRow)
