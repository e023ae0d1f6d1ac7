import { StyleSheet, useWindowDimensions, View } from 'react-native'

import ProgressBar from '@ripline/components/atoms/ProgressBar'
import Text from '@ripline/components/atoms/Text'
import { type ColorName, getMaxFontScale, spacing } from '@ripline/theme'

interface RatingBarProps {
    label: string
    valueText: string
    /** From 0 to 1. */
    fraction: number
    color: ColorName
    /** Stacks the text over the bar, for several bars in one row. */
    compact?: boolean
}

const LABEL_WIDTH = 62
const VALUE_WIDTH = 60

export default function RatingBar({
    label,
    valueText,
    fraction,
    color,
    compact = false,
}: RatingBarProps) {
    const { fontScale } = useWindowDimensions()
    const valueWidth = VALUE_WIDTH * Math.min(fontScale, getMaxFontScale('number'))
    const text = `${label} ${valueText}`.trim()
    return (
        <View accessible role="img" aria-label={text} style={compact ? styles.compact : styles.row}>
            {compact ? (
                <>
                    <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                        {text}
                    </Text>
                    <ProgressBar fraction={fraction} color={color} />
                </>
            ) : (
                <>
                    <Text style={{ minWidth: LABEL_WIDTH * fontScale }}>{label}</Text>
                    <ProgressBar fraction={fraction} color={color} style={styles.bar} />
                    <Text variant="number" align="right" style={{ minWidth: valueWidth }}>
                        {valueText}
                    </Text>
                </>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    compact: { flex: 1, gap: 2 },
    bar: { flex: 1 },
})
