import { useState } from 'react'

import Badge from '@ripline/components/atoms/Badge'
import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import ListRow from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import Section from '@ripline/components/molecules/Section'
import SwitchRow from '@ripline/components/molecules/SwitchRow'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import OwnedBadge from '@ripline/components/organisms/catalogue/OwnedBadge'
import { formatPartType } from '@ripline/domain/catalogue/partLabels'
import {
    type BoxContents,
    listBoxedParts,
    listComboTops,
} from '@ripline/domain/catalogue/productSearch'
import { suggestComboName } from '@ripline/domain/combos/comboName'
import { formatCount, formatWeight, joinDetails } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { addProduct } from '@ripline/store/collection/addProduct'
import { selectOwnedQuantities } from '@ripline/store/collection/collectionSelectors'

interface ProductContentsSheetProps {
    contents: BoxContents
    onAdded: () => void
    onClose: () => void
}

export default function ProductContentsSheet({
    contents,
    onAdded,
    onClose,
}: ProductContentsSheetProps) {
    const save = useSave()
    const ownedQuantities = useAppSelector(selectOwnedQuantities)
    const [shouldCreateCombos, setShouldCreateCombos] = useState(false)
    const partCountText = formatCount(listBoxedParts(contents).length, 'part')
    const comboNames = listComboTops(contents).map(top => suggestComboName(top.parts))

    const addContents = useSingleSubmit(async () => {
        const outcome = await save(addProduct(contents, shouldCreateCombos))
        if (outcome.isSaved) {
            onAdded()
            showSuccessToast(
                formatAddedMessage(partCountText, shouldCreateCombos ? outcome.result : null),
            )
        }
    })

    return (
        <BottomSheet
            visible
            title={`Inside ${contents.product.code}`}
            onClose={onClose}
            footer={
                <>
                    {comboNames.length > 0 && (
                        <SwitchRow
                            label={
                                comboNames.length === 1
                                    ? 'Also add as a combo'
                                    : `Also add as ${comboNames.length} combos`
                            }
                            description={
                                comboNames.length === 1 ? comboNames[0] : 'One for each top'
                            }
                            value={shouldCreateCombos}
                            onChange={setShouldCreateCombos}
                        />
                    )}
                    <Button icon="plus" label={`Add ${partCountText}`} onPress={addContents} />
                </>
            }
        >
            {contents.tops.map((top, topIndex) => (
                <Section key={topIndex} title={top.name}>
                    <Card padded={false}>
                        {top.parts.map((part, partIndex) => {
                            const ownedQuantity = ownedQuantities.get(part.id)
                            return (
                                <ListRow
                                    key={partIndex}
                                    isFirst={partIndex === 0}
                                    leading={<PartPicture part={part} size={48} />}
                                    title={part.name}
                                    subtitle={joinDetails([
                                        formatPartType(part),
                                        part.weightG !== null && formatWeight(part.weightG),
                                    ])}
                                    trailing={
                                        ownedQuantity ? (
                                            <OwnedBadge quantity={ownedQuantity} />
                                        ) : (
                                            <Badge label="New" color="primary" />
                                        )
                                    }
                                />
                            )
                        })}
                    </Card>
                </Section>
            ))}
        </BottomSheet>
    )
}

/** `newComboCount` is null when the player asked for no combos. */
function formatAddedMessage(partCountText: string, newComboCount: number | null): string {
    if (newComboCount === null) {
        return `Added ${partCountText}`
    }
    return newComboCount === 0
        ? `Added ${partCountText}. They are already in your combos.`
        : `Added ${partCountText} and ${formatCount(newComboCount, 'combo')}`
}
