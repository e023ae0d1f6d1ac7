import { StyleSheet, View } from 'react-native'

import Text from '@ripline/components/atoms/Text'
import { type ColorName, spacing } from '@ripline/theme'

export interface StatisticProps {
    label: string
    value: string
    unit?: string
    color?: ColorName
    /** `display` and `headline` are a card's main number, with the label above it. */
    size?: 'title' | 'display' | 'headline'
}

export default function Statistic({ label, value, unit, color, size = 'title' }: StatisticProps) {
    return (
        <View
            accessible
            role="group"
            aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
            style={size !== 'title' && styles.labelAbove}
        >
            <View style={styles.valueLine}>
                <Text variant={size} color={color}>
                    {value}
                </Text>
                {unit ? <Text variant="secondary">{unit}</Text> : null}
            </View>
            <Text variant="secondary">{label}</Text>
        </View>
    )
}

const styles = StyleSheet.create({
    labelAbove: { flexDirection: 'column-reverse' },
    valueLine: { flexDirection: 'row', alignItems: 'baseline', columnGap: spacing.xs / 2 },
})
