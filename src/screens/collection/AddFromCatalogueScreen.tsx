import type { ListRenderItem } from '@shopify/flash-list'
import { useCallback, useState } from 'react'

import Button from '@ripline/components/atoms/Button'
import Banner from '@ripline/components/molecules/Banner'
import CatalogueBrowser from '@ripline/components/organisms/catalogue/CatalogueBrowser'
import CataloguePartRow from '@ripline/components/organisms/catalogue/CataloguePartRow'
import { formatCount } from '@ripline/domain/format'
import { useCatalogueQuery } from '@ripline/hooks/catalogue/useCatalogueQuery'
import { usePartAdditions } from '@ripline/hooks/collection/usePartAdditions'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectOwnedQuantities } from '@ripline/store/collection/collectionSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'
import type { CatalogPart } from '@ripline/types/records'

export default function AddFromCatalogueScreen({
    navigation,
    route,
}: RootScreenProps<'AddFromCatalogue'>) {
    // The "Not owned" filter uses the opening quantities, so an added row stays under the finger.
    const [initialQuantities] = useState(useAppSelector(selectOwnedQuantities))
    const query = useCatalogueQuery(initialQuantities, route.params?.filters)
    const { additionCount, lastAddition, addPart, undoLastAddition } = usePartAdditions()

    const renderItem = useCallback<ListRenderItem<CatalogPart>>(
        ({ item }) => <CataloguePartRow part={item} control="add" onControlPress={addPart} />,
        [addPart],
    )

    return (
        <CatalogueBrowser
            title="Add parts"
            navigationButton="back"
            query={query}
            controlLabel="Add"
            renderItem={renderItem}
            footer={
                lastAddition && (
                    <>
                        <Banner
                            tone="success"
                            message={`${lastAddition.name} added`}
                            action={{ label: 'Undo', onPress: undoLastAddition }}
                        />
                        <Button
                            label={`Done · ${formatCount(additionCount, 'part')} added`}
                            onPress={navigation.goBack}
                        />
                    </>
                )
            }
        />
    )
}
