import { View } from 'react-native'

import Icon from '@ripline/components/atoms/Icon'
import ProgressBar from '@ripline/components/atoms/ProgressBar'
import Text from '@ripline/components/atoms/Text'
import type { ComparisonCell, ComparisonRow } from '@ripline/domain/catalogue/comparison'
import { createStylesHook, getTint, radii, spacing, useTheme } from '@ripline/theme'

interface ComparisonCellCardProps {
    row: ComparisonRow
    cell: ComparisonCell
}

export default function ComparisonCellCard({ row, cell }: ComparisonCellCardProps) {
    const styles = useStyles()
    const { colors } = useTheme()
    const { attribute, label } = row
    const { part, valueText, fraction, isHighest } = cell
    const highlight = {
        borderColor: colors[attribute],
        backgroundColor: getTint(colors[attribute]),
    }
    return (
        <View
            accessible
            role="group"
            aria-label={`${part.name}: ${label} ${valueText}${isHighest ? ', highest' : ''}`}
            style={[styles.cell, isHighest && highlight]}
        >
            <View style={styles.valueLine}>
                <Text
                    variant={attribute === 'weight' ? 'number' : 'title'}
                    color={isHighest ? attribute : 'text'}
                >
                    {valueText}
                </Text>
                {isHighest && <Icon name="crown" size={16} color={attribute} />}
            </View>
            <ProgressBar fraction={fraction} color={isHighest ? attribute : 'textMuted'} />
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    cell: {
        flex: 1,
        justifyContent: 'space-between',
        gap: 6,
        paddingHorizontal: spacing.sm,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
        borderWidth: 1.5,
        borderColor: colors.surface,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    valueLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
}))
