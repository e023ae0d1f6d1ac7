import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import PartPicture from '@ripline/components/molecules/PartPicture'
import PartRatingBars from '@ripline/components/organisms/catalogue/PartRatingBars'
import { describeCatalogPart } from '@ripline/domain/catalogue/partLabels'
import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { spacing } from '@ripline/theme'

interface OwnedPartHeaderProps {
    part: CollectionPart
}

function describePart({ catalogPart, ownedPart }: CollectionPart): string {
    if (catalogPart) {
        return describeCatalogPart(catalogPart)
    }
    return ownedPart.catalogPartId === null
        ? 'Custom part'
        : 'Its details arrive with the Catalogue'
}

/** For a catalogue part, the card leads to its entry in the catalogue. */
export default function OwnedPartHeader({ part }: OwnedPartHeaderProps) {
    const navigation = useNavigation()
    const { catalogPart } = part
    const openPartDetail = catalogPart
        ? () => navigation.navigate('PartDetail', { catalogPartId: catalogPart.id })
        : undefined
    return (
        <Card accessibilityLabel={`${part.name}, open in the Catalogue`} onPress={openPartDetail}>
            <View style={styles.summary}>
                <PartPicture part={part.picture} size={80} tile={false} />
                <View style={styles.texts}>
                    <Text variant="title" numberOfLines={3}>
                        {part.name}
                    </Text>
                    <Text variant="secondary">{describePart(part)}</Text>
                </View>
                {catalogPart && <Icon name="chevron-right" size={22} />}
            </View>
            {catalogPart && (
                <PartRatingBars part={{ ...catalogPart, weightG: part.weightG }} compact />
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
})
