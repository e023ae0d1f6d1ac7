import { StyleSheet, View } from 'react-native'

import RatingBar from '@ripline/components/molecules/RatingBar'
import {
    formatRating,
    MAX_RATING,
    RATING_LABELS,
    RATING_NAMES,
} from '@ripline/domain/catalogue/ratings'
import { getWeightFraction } from '@ripline/domain/catalogue/weightScale'
import { formatWeight } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectWeightScale } from '@ripline/store/catalogue/catalogueSelectors'
import { spacing } from '@ripline/theme'
import type { CatalogPart } from '@ripline/types/records'

interface PartRatingBarsProps {
    part: CatalogPart
    /** Puts the four bars side by side, for a list row. */
    compact?: boolean
}

export default function PartRatingBars({ part, compact = false }: PartRatingBarsProps) {
    const weightScale = useAppSelector(selectWeightScale)
    return (
        <View style={compact ? styles.row : styles.column}>
            {RATING_NAMES.map(ratingName => (
                <RatingBar
                    key={ratingName}
                    compact={compact}
                    label={RATING_LABELS[ratingName][compact ? 'short' : 'full']}
                    valueText={formatRating(part, ratingName)}
                    fraction={part[ratingName] / MAX_RATING}
                    color={ratingName}
                />
            ))}
            <RatingBar
                compact={compact}
                label={compact ? '' : 'Weight'}
                valueText={formatWeight(part.weightG)}
                fraction={getWeightFraction(weightScale, part)}
                color="weight"
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    column: { gap: spacing.md },
})
