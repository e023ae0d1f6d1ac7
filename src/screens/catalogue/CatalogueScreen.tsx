import type { ListRenderItem } from '@shopify/flash-list'
import xorBy from 'lodash/xorBy'
import { useCallback, useState } from 'react'

import CatalogueBrowser from '@ripline/components/organisms/catalogue/CatalogueBrowser'
import CataloguePartRow from '@ripline/components/organisms/catalogue/CataloguePartRow'
import CompareBar from '@ripline/components/organisms/catalogue/CompareBar'
import { MAX_COMPARED_PART_COUNT } from '@ripline/domain/catalogue/comparison'
import { useCatalogueQuery } from '@ripline/hooks/catalogue/useCatalogueQuery'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectOwnedQuantities } from '@ripline/store/collection/collectionSelectors'
import type { CatalogPart } from '@ripline/types/records'

export default function CatalogueScreen() {
    const query = useCatalogueQuery(useAppSelector(selectOwnedQuantities))
    const [comparedParts, setComparedParts] = useState<CatalogPart[]>([])
    const [wasTickRefused, setWasTickRefused] = useState(false)

    const toggleCompared = useCallback(
        (part: CatalogPart) => {
            const nextParts = xorBy(comparedParts, [part], 'id')
            const exceedsLimit = nextParts.length > MAX_COMPARED_PART_COUNT
            setWasTickRefused(exceedsLimit)
            if (!exceedsLimit) {
                setComparedParts(nextParts)
            }
        },
        [comparedParts],
    )

    const renderItem = useCallback<ListRenderItem<CatalogPart>>(
        ({ item }) => (
            <CataloguePartRow
                part={item}
                control="compare"
                isCompared={comparedParts.some(part => part.id === item.id)}
                onControlPress={toggleCompared}
            />
        ),
        [comparedParts, toggleCompared],
    )

    return (
        <CatalogueBrowser
            title="Catalogue"
            navigationButton="menu"
            query={query}
            controlLabel="Compare"
            renderItem={renderItem}
            footer={
                comparedParts.length > 0 && (
                    <CompareBar
                        parts={comparedParts}
                        wasTickRefused={wasTickRefused}
                        onRemove={toggleCompared}
                        onClear={() => setComparedParts([])}
                    />
                )
            }
        />
    )
}
