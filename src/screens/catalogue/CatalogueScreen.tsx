import type { ListRenderItem } from '@shopify/flash-list'
import xor from 'lodash/xor'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import { showInfoToast } from '@ripline/components/molecules/toast'
import CatalogueBrowser from '@ripline/components/organisms/catalogue/CatalogueBrowser'
import CataloguePartRow from '@ripline/components/organisms/catalogue/CataloguePartRow'
import {
    MAX_COMPARED_PART_COUNT,
    MIN_COMPARED_PART_COUNT,
} from '@ripline/domain/catalogue/comparison'
import { useCatalogueQuery } from '@ripline/hooks/catalogue/useCatalogueQuery'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectOwnedQuantities } from '@ripline/store/collection/collectionSelectors'
import { spacing } from '@ripline/theme'
import type { HomeScreenProps } from '@ripline/types/navigation'
import type { CatalogPart } from '@ripline/types/records'

export default function CatalogueScreen({ navigation }: HomeScreenProps<'Catalogue'>) {
    const query = useCatalogueQuery(useAppSelector(selectOwnedQuantities))
    const [comparedIds, setComparedIds] = useState<string[]>([])

    const toggleCompared = useCallback(
        (part: CatalogPart) => {
            const nextIds = xor(comparedIds, [part.id])
            if (nextIds.length > MAX_COMPARED_PART_COUNT) {
                showInfoToast(`Compare up to ${MAX_COMPARED_PART_COUNT}`)
            } else {
                setComparedIds(nextIds)
            }
        },
        [comparedIds],
    )

    const renderItem = useCallback<ListRenderItem<CatalogPart>>(
        ({ item }) => (
            <CataloguePartRow
                part={item}
                control="compare"
                isCompared={comparedIds.includes(item.id)}
                onControlPress={toggleCompared}
            />
        ),
        [comparedIds, toggleCompared],
    )

    const canCompare = comparedIds.length >= MIN_COMPARED_PART_COUNT
    const footer = comparedIds.length > 0 && (
        <View style={styles.footer}>
            <Button
                variant="secondary"
                label="Clear"
                onPress={() => setComparedIds([])}
                style={styles.clearButton}
            />
            <Button
                label={canCompare ? `Compare ${comparedIds.length} parts` : 'Tick one more part'}
                variant={canCompare ? 'primary' : 'secondary'}
                disabled={!canCompare}
                onPress={() => navigation.navigate('Compare', { catalogPartIds: comparedIds })}
                style={styles.compareButton}
            />
        </View>
    )

    return (
        <CatalogueBrowser
            title="Catalogue"
            navigationButton="menu"
            query={query}
            controlLabel="Compare"
            renderItem={renderItem}
            footer={footer}
        />
    )
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: spacing.md },
    clearButton: { flex: 1 },
    compareButton: { flex: 2 },
})
