import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Banner from '@ripline/components/molecules/Banner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SectionHeader from '@ripline/components/molecules/SectionHeader'
import ComparedPartCard from '@ripline/components/organisms/catalogue/ComparedPartCard'
import ComparePickerSheet from '@ripline/components/organisms/catalogue/ComparePickerSheet'
import ComparisonCellCard from '@ripline/components/organisms/catalogue/ComparisonCellCard'
import {
    compareParts,
    hasSameRatingScale,
    MAX_COMPARED_PART_COUNT,
} from '@ripline/domain/catalogue/comparison'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectCatalogPartsById } from '@ripline/store/catalogue/catalogueSelectors'
import { spacing } from '@ripline/theme'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function CompareScreen({ navigation, route }: RootScreenProps<'Compare'>) {
    const { catalogPartIds } = route.params
    const partsById = useAppSelector(selectCatalogPartsById)
    const picker = useDisclosure()
    const parts = useMemo(
        () => catalogPartIds.flatMap(partId => partsById.get(partId) ?? []),
        [catalogPartIds, partsById],
    )
    const hasMixedScales = parts.some(left => parts.some(right => !hasSameRatingScale(left, right)))
    return (
        <ScrollScreen
            title="Compare"
            navigationButton="back"
            footer={
                parts.length < MAX_COMPARED_PART_COUNT && (
                    <Button
                        variant="secondary"
                        icon="plus"
                        label="Add a third part"
                        onPress={picker.open}
                    />
                )
            }
        >
            {hasMixedScales && <Banner message="These parts are rated on different scales." />}
            <View>
                <View style={styles.columns}>
                    {parts.map(part => (
                        <ComparedPartCard
                            key={part.id}
                            part={part}
                            onPress={() =>
                                navigation.push('PartDetail', { catalogPartId: part.id })
                            }
                        />
                    ))}
                </View>
                {compareParts(parts).map(row => (
                    <View key={row.attribute} style={styles.attribute}>
                        <SectionHeader title={row.label} />
                        <View style={styles.columns}>
                            {row.cells.map(cell => (
                                <ComparisonCellCard key={cell.part.id} row={row} cell={cell} />
                            ))}
                        </View>
                    </View>
                ))}
            </View>
            <ComparePickerSheet
                visible={picker.isOpen}
                comparedParts={parts}
                onPick={part =>
                    navigation.setParams({ catalogPartIds: [...catalogPartIds, part.id] })
                }
                onClose={picker.close}
            />
        </ScrollScreen>
    )
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', gap: spacing.sm },
    attribute: { marginTop: spacing.xs },
})
