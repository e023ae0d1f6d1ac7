import { useState } from 'react'

import EmptyState from '@ripline/components/molecules/EmptyState'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import OwnedPartEditor from '@ripline/components/organisms/collection/OwnedPartEditor'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCollectionPartsById } from '@ripline/store/collection/collectionSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function OwnedPartScreen({ navigation, route }: RootScreenProps<'OwnedPart'>) {
    const currentPart = useAppSelector(selectCollectionPartsById).get(route.params.ownedPartId)
    // Keeps the editor and its typed text when a sync deletes the part.
    const [lastKnownPart, setLastKnownPart] = useState(currentPart)
    if (currentPart && currentPart !== lastKnownPart) {
        setLastKnownPart(currentPart)
    }

    if (!lastKnownPart) {
        return (
            <ScrollScreen title="Your part" navigationButton="back">
                <EmptyState
                    icon="trash-can-outline"
                    iconColor="textMuted"
                    title="Part deleted"
                    message="It is no longer in your collection."
                    secondaryAction={{ label: 'Go back', onPress: navigation.goBack }}
                />
            </ScrollScreen>
        )
    }
    return <OwnedPartEditor key={lastKnownPart.id} part={lastKnownPart} isDeleted={!currentPart} />
}
