import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import PartPicture from '@ripline/components/molecules/PartPicture'
import { hasEstimatedRatings } from '@ripline/domain/catalogue/ratings'
import { joinDetails } from '@ripline/domain/format'
import { spacing } from '@ripline/theme'
import type { CatalogPart } from '@ripline/types/records'

interface ComparedPartCardProps {
    part: CatalogPart
    onPress: () => void
}

// Three pictures of this share of the window width fit side by side with their padding.
const PICTURE_WIDTH_RATIO = 0.23
const MAX_PICTURE_SIZE = 120

export default function ComparedPartCard({ part, onPress }: ComparedPartCardProps) {
    const { width } = useWindowDimensions()
    const pictureSize = Math.min(Math.round(width * PICTURE_WIDTH_RATIO), MAX_PICTURE_SIZE)
    return (
        <Card onPress={onPress} style={styles.card}>
            <PartPicture part={part} size={pictureSize} tile={false} />
            <View style={styles.texts}>
                <Text variant="control" align="center">
                    {part.name}
                </Text>
                <Text variant="secondary" align="center">
                    {joinDetails([part.kind, part.generation])}
                </Text>
            </View>
            {hasEstimatedRatings(part) && <Badge label="Estimated" color="warning" />}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: {
        flex: 1,
        alignItems: 'center',
        gap: 6,
        padding: spacing.xs,
        paddingVertical: spacing.md,
    },
    texts: { alignSelf: 'stretch' },
})
