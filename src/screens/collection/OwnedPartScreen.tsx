import { useState } from 'react'

import DeletedRecordScreen from '@ripline/components/molecules/DeletedRecordScreen'
import OwnedPartEditor from '@ripline/components/organisms/collection/OwnedPartEditor'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCollectionPartsById } from '@ripline/store/collection/collectionSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function OwnedPartScreen({ route }: RootScreenProps<'OwnedPart'>) {
    const currentPart = useAppSelector(selectCollectionPartsById).get(route.params.ownedPartId)
    // Keeps the editor and its typed text when a sync deletes the part.
    const [lastKnownPart, setLastKnownPart] = useState(currentPart)
    if (currentPart && currentPart !== lastKnownPart) {
        setLastKnownPart(currentPart)
    }

    if (!lastKnownPart) {
        return (
            <DeletedRecordScreen
                title="Part deleted"
                message="It is no longer in your collection."
            />
        )
    }
    return <OwnedPartEditor part={lastKnownPart} isDeleted={!currentPart} />
}
