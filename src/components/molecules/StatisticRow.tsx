import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '@ripline/theme'

import Statistic, { type StatisticProps } from './Statistic'

interface StatisticRowProps {
    statistics: readonly StatisticProps[]
}

// Three columns fit a card on a 320-point screen; at a larger font scale they wrap.
const MIN_COLUMN_WIDTH = 78

export default function StatisticRow({ statistics }: StatisticRowProps) {
    const { fontScale } = useWindowDimensions()
    return (
        <View style={styles.row}>
            {statistics.map(statistic => (
                <View
                    key={statistic.label}
                    style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
                >
                    <Statistic {...statistic} />
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
    column: { flexGrow: 1 },
})
