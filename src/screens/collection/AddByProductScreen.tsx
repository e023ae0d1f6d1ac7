import { useCallback, useState } from 'react'

import Text from '@ripline/components/atoms/Text'
import Screen from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SearchableList from '@ripline/components/molecules/SearchableList'
import CatalogueUnavailableState from '@ripline/components/organisms/catalogue/CatalogueUnavailableState'
import ProductContentsSheet from '@ripline/components/organisms/collection/ProductContentsSheet'
import ProductResultCard from '@ripline/components/organisms/collection/ProductResultCard'
import { type BoxContents, searchProducts } from '@ripline/domain/catalogue/productSearch'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectProductSearchIndex } from '@ripline/store/catalogue/catalogueSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

const HEADER_PROPS = { title: 'Add by product', navigationButton: 'back' } as const

export default function AddByProductScreen({ navigation }: RootScreenProps<'AddByProduct'>) {
    const index = useAppSelector(selectProductSearchIndex)
    const [pickedContents, setPickedContents] = useState<BoxContents | null>(null)
    const getItems = useCallback((query: string) => searchProducts(index, query), [index])

    if (index.length === 0) {
        return (
            <ScrollScreen {...HEADER_PROPS}>
                <CatalogueUnavailableState />
            </ScrollScreen>
        )
    }
    return (
        <Screen {...HEADER_PROPS}>
            <SearchableList
                autoFocus
                searchPlaceholder="Code or name, such as BX-23"
                header={
                    <Text variant="secondary">
                        X generation boxes. Add older parts from the Catalogue.
                    </Text>
                }
                getItems={getItems}
                keyExtractor={result => result.product.code}
                renderRow={result => (
                    <ProductResultCard result={result} onPick={setPickedContents} />
                )}
            />
            {pickedContents && (
                <ProductContentsSheet
                    contents={pickedContents}
                    onAdded={() => {
                        setPickedContents(null)
                        navigation.goBack()
                    }}
                    onClose={() => setPickedContents(null)}
                />
            )}
        </Screen>
    )
}
