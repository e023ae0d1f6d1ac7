import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Checkbox from '@ripline/components/atoms/Checkbox'
import IconButton from '@ripline/components/atoms/IconButton'
import Text from '@ripline/components/atoms/Text'
import PartPicture from '@ripline/components/molecules/PartPicture'
import { describeCatalogPart } from '@ripline/domain/catalogue/partLabels'
import { hasEstimatedRatings, RATING_LABELS, RATING_NAMES } from '@ripline/domain/catalogue/ratings'
import { formatWeight } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectOwnedQuantities } from '@ripline/store/collection/collectionSelectors'
import { sizes, spacing } from '@ripline/theme'
import type { CatalogPart } from '@ripline/types/records'

import OwnedBadge, { formatOwnedLabel } from './OwnedBadge'
import PartRatingBars from './PartRatingBars'

interface CataloguePartRowProps {
    part: CatalogPart
    control: 'compare' | 'add'
    isCompared?: boolean
    onControlPress: (part: CatalogPart) => void
}

// Below this window width, in points per unit of font scale, the bars take a line of their own.
const MIN_WIDTH_FOR_INLINE_BARS = 360

function getAccessibilityLabel(part: CatalogPart, ownedQuantity: number): string {
    return [
        part.name,
        describeCatalogPart(part),
        ...(ownedQuantity > 0 ? [formatOwnedLabel(ownedQuantity)] : []),
        ...RATING_NAMES.map(ratingName => `${RATING_LABELS[ratingName].full} ${part[ratingName]}`),
        ...(hasEstimatedRatings(part) ? ['Estimated ratings'] : []),
        part.weightG === null ? 'Weight unknown' : formatWeight(part.weightG),
    ].join(', ')
}

function CataloguePartRow({
    part,
    control,
    isCompared = false,
    onControlPress,
}: CataloguePartRowProps) {
    const navigation = useNavigation()
    const ownedQuantity = useAppSelector(state => selectOwnedQuantities(state).get(part.id) ?? 0)
    const { width, fontScale } = useWindowDimensions()
    const hasInlineBars = width / fontScale >= MIN_WIDTH_FOR_INLINE_BARS
    const ratingBars = <PartRatingBars part={part} compact />
    return (
        <View style={styles.row}>
            <Card
                accessibilityLabel={getAccessibilityLabel(part, ownedQuantity)}
                onPress={() => navigation.navigate('PartDetail', { catalogPartId: part.id })}
                style={styles.card}
            >
                <View style={styles.summary}>
                    <PartPicture part={part} size={hasInlineBars ? 76 : 52} />
                    <View style={styles.details}>
                        <View style={styles.texts}>
                            <View style={styles.titleLine}>
                                <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
                                    {part.name}
                                </Text>
                                <OwnedBadge quantity={ownedQuantity} />
                            </View>
                            <Text variant="secondary" numberOfLines={2}>
                                {describeCatalogPart(part)}
                            </Text>
                        </View>
                        {hasInlineBars && ratingBars}
                    </View>
                </View>
                {!hasInlineBars && ratingBars}
            </Card>
            <View style={styles.control}>
                {control === 'compare' ? (
                    <Checkbox
                        label={`Compare ${part.name}`}
                        checked={isCompared}
                        onChange={() => onControlPress(part)}
                    />
                ) : (
                    <IconButton
                        icon="plus-circle"
                        size={30}
                        color="accent"
                        label={`Add ${part.name}`}
                        onPress={() => onControlPress(part)}
                    />
                )}
            </View>
        </View>
    )
}

export default memo(CataloguePartRow)

const styles = StyleSheet.create({
    row: { paddingBottom: spacing.md },
    card: { padding: spacing.md, gap: spacing.sm },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    details: { flex: 1, gap: 6 },
    texts: { gap: 1, paddingRight: sizes.touchTarget - spacing.sm },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    title: { maxWidth: '100%' },
    control: { position: 'absolute', top: spacing.md, right: spacing.xs },
})
