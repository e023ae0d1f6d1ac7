import { useState } from 'react'

import Button from '@ripline/components/atoms/Button'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import ListRow from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import QuantityRow from '@ripline/components/organisms/collection/QuantityRow'
import { formatCount } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { addCatalogPart, selectAddableQuantity } from '@ripline/store/collection/addCatalogPart'
import { selectOwnedQuantities } from '@ripline/store/collection/collectionSelectors'
import type { CatalogPart } from '@ripline/types/records'

interface AddToCollectionSheetProps {
    visible: boolean
    part: CatalogPart
    onClose: () => void
}

export default function AddToCollectionSheet({
    visible,
    part,
    onClose,
}: AddToCollectionSheetProps) {
    const save = useSave()
    const ownedQuantity = useAppSelector(selectOwnedQuantities).get(part.id) ?? 0
    const addableQuantity = useAppSelector(state => selectAddableQuantity(state, part.id))
    const [quantity, setQuantity] = useState(1)
    const addPart = useSingleSubmit(async () => {
        if ((await save(addCatalogPart(part.id, quantity))).isSaved) {
            onClose()
            setQuantity(1)
            showSuccessToast(`${part.name} added to your collection`)
        }
    })
    return (
        <BottomSheet
            visible={visible}
            title="Add to collection"
            onClose={onClose}
            footer={<Button label={`Add ${formatCount(quantity, 'part')}`} onPress={addPart} />}
        >
            <ListRow
                isFirst
                isLast
                leading={<PartPicture part={part} />}
                title={part.name}
                subtitle={
                    ownedQuantity === 0
                        ? 'New to your collection'
                        : `You own ${ownedQuantity} and will have ${ownedQuantity + quantity}`
                }
            />
            <QuantityRow value={quantity} maximum={addableQuantity} onChange={setQuantity} />
        </BottomSheet>
    )
}
