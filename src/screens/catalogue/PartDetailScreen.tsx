import { StyleSheet, View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import IconButton from '@ripline/components/atoms/IconButton'
import Text from '@ripline/components/atoms/Text'
import Banner from '@ripline/components/molecules/Banner'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import AddToCollectionSheet from '@ripline/components/organisms/catalogue/AddToCollectionSheet'
import CatalogueUnavailableState from '@ripline/components/organisms/catalogue/CatalogueUnavailableState'
import ComparePickerSheet from '@ripline/components/organisms/catalogue/ComparePickerSheet'
import OwnershipSection from '@ripline/components/organisms/catalogue/OwnershipSection'
import PartFactsSection from '@ripline/components/organisms/catalogue/PartFactsSection'
import PartHero from '@ripline/components/organisms/catalogue/PartHero'
import PartRatingBars from '@ripline/components/organisms/catalogue/PartRatingBars'
import { formatPartType, SPIN_LABELS } from '@ripline/domain/catalogue/partLabels'
import { hasEstimatedRatings, RATING_BASIS_NOTES } from '@ripline/domain/catalogue/ratings'
import { joinDetails } from '@ripline/domain/format'
import { LIMITS } from '@ripline/domain/limits.generated'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectCatalogPartsById } from '@ripline/store/catalogue/catalogueSelectors'
import { selectAddableQuantity } from '@ripline/store/collection/addCatalogPart'
import { spacing } from '@ripline/theme'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function PartDetailScreen({ navigation, route }: RootScreenProps<'PartDetail'>) {
    const { catalogPartId } = route.params
    const part = useAppSelector(selectCatalogPartsById).get(catalogPartId)
    const canAdd = useAppSelector(state => selectAddableQuantity(state, catalogPartId) > 0)
    const addSheet = useDisclosure()
    const comparePicker = useDisclosure()

    if (!part) {
        return (
            <ScrollScreen navigationButton="back">
                <CatalogueUnavailableState />
            </ScrollScreen>
        )
    }
    return (
        <ScrollScreen
            navigationButton="back"
            actions={
                <IconButton
                    icon="compare-horizontal"
                    label="Compare with another part"
                    onPress={comparePicker.open}
                />
            }
            footer={
                <Button
                    icon={canAdd ? 'plus' : 'check'}
                    label={
                        canAdd
                            ? 'Add to collection'
                            : `You own the maximum of ${LIMITS.OwnedPart.quantity.maximum}`
                    }
                    disabled={!canAdd}
                    onPress={addSheet.open}
                />
            }
        >
            <PartHero part={part} heightRatio={0.21} />
            <View>
                <Text role="heading" variant="display">
                    {part.name}
                </Text>
                <Text color="textMuted">
                    {joinDetails([
                        formatPartType(part),
                        part.series,
                        `${part.generation} generation`,
                        part.spin && SPIN_LABELS[part.spin],
                    ])}
                </Text>
            </View>
            {part.retiredAt !== null && (
                <Banner message="No longer listed in the Catalogue. It still works in your collection and combos." />
            )}
            <Card>
                <PartRatingBars part={part} />
                <View style={styles.ratingBasis}>
                    {hasEstimatedRatings(part) && (
                        <Badge label="Estimated ratings" color="warning" />
                    )}
                    <Text variant="secondary">{RATING_BASIS_NOTES[part.ratingBasis]}</Text>
                </View>
            </Card>
            <OwnershipSection catalogPartId={part.id} />
            <PartFactsSection part={part} />
            <AddToCollectionSheet visible={addSheet.isOpen} part={part} onClose={addSheet.close} />
            <ComparePickerSheet
                visible={comparePicker.isOpen}
                comparedParts={[part]}
                onPick={otherPart =>
                    navigation.push('Compare', { catalogPartIds: [part.id, otherPart.id] })
                }
                onClose={comparePicker.close}
            />
        </ScrollScreen>
    )
}

const styles = StyleSheet.create({
    ratingBasis: { alignItems: 'flex-start', gap: spacing.xs },
})
