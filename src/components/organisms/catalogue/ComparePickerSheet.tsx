import partition from 'lodash/partition'
import { useCallback } from 'react'

import ListRow from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import PickerSheet from '@ripline/components/molecules/PickerSheet'
import { searchCatalogue } from '@ripline/domain/catalogue/catalogueSearch'
import { hasSameRatingScale } from '@ripline/domain/catalogue/comparison'
import { describeCatalogPart } from '@ripline/domain/catalogue/partLabels'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCatalogueSearchIndex } from '@ripline/store/catalogue/catalogueSelectors'
import { selectOwnedQuantities } from '@ripline/store/collection/collectionSelectors'
import type { CatalogPart } from '@ripline/types/records'

import OwnedBadge from './OwnedBadge'

interface ComparePickerSheetProps {
    visible: boolean
    comparedParts: readonly CatalogPart[]
    onPick: (part: CatalogPart) => void
    onClose: () => void
}

/** Lists the parts whose ratings are comparable first. It closes itself after a pick. */
export default function ComparePickerSheet({
    visible,
    comparedParts,
    onPick,
    onClose,
}: ComparePickerSheetProps) {
    const index = useAppSelector(selectCatalogueSearchIndex)
    const ownedQuantities = useAppSelector(selectOwnedQuantities)
    const getItems = useCallback(
        (query: string) =>
            partition(
                searchCatalogue(index, query).filter(part => !comparedParts.includes(part)),
                part => comparedParts.some(comparedPart => hasSameRatingScale(comparedPart, part)),
            ).flat(),
        [index, comparedParts],
    )
    return (
        <PickerSheet
            visible={visible}
            title="Compare with"
            onClose={onClose}
            searchPlaceholder="Search for a part to compare"
            getItems={getItems}
            keyExtractor={part => part.id}
            renderRow={(part, position) => (
                <ListRow
                    {...position}
                    leading={<PartPicture part={part} size={48} />}
                    title={part.name}
                    badge={<OwnedBadge quantity={ownedQuantities.get(part.id) ?? 0} />}
                    subtitle={describeCatalogPart(part)}
                    onPress={() => {
                        onClose()
                        onPick(part)
                    }}
                />
            )}
        />
    )
}
