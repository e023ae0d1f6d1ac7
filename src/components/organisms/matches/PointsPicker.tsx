import range from 'lodash/range'
import { useWindowDimensions, View } from 'react-native'

import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { formatCount } from '@ripline/domain/format'
import { LIMITS } from '@ripline/domain/limits.generated'
import { createStylesHook, sizes, spacing } from '@ripline/theme'

interface PointsPickerProps {
    /** The accessible label of the group, and the start of each option's. */
    label: string
    playerName: string
    value: number
    onChange: (points: number) => void
}

const POINT_OPTIONS = range(LIMITS.Match.myPoints.minimum, LIMITS.Match.myPoints.maximum + 1)

// Below this window width, eight keys in a row are too narrow for a thumb.
const MIN_WIDTH_FOR_ONE_ROW = 360

const KEY_INSET = 2

export default function PointsPicker({ label, playerName, value, onChange }: PointsPickerProps) {
    const styles = useStyles()
    const { width } = useWindowDimensions()
    return (
        <View style={styles.picker}>
            <Text variant="secondary" numberOfLines={1}>
                {playerName}
            </Text>
            <View role="radiogroup" aria-label={label} style={styles.keys}>
                {POINT_OPTIONS.map(points => (
                    <Touchable
                        key={points}
                        role="radio"
                        aria-label={`${label}: ${formatCount(points, 'point')}`}
                        aria-checked={points === value}
                        onPress={() => onChange(points)}
                        style={[styles.target, width < MIN_WIDTH_FOR_ONE_ROW && styles.wideTarget]}
                    >
                        <View style={[styles.key, points === value && styles.selectedKey]}>
                            <Text variant="number" color={points === value ? 'onPrimary' : 'text'}>
                                {points}
                            </Text>
                        </View>
                    </Touchable>
                ))}
            </View>
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    picker: { gap: KEY_INSET },
    keys: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -KEY_INSET },
    // The bases are under an eighth and a quarter, so that rounding cannot wrap the last key.
    target: { flexBasis: '12%', flexGrow: 1, padding: KEY_INSET },
    wideTarget: { flexBasis: '24%' },
    key: {
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: spacing.sm + KEY_INSET,
        backgroundColor: colors.surfaceRaised,
    },
    selectedKey: { backgroundColor: colors.primary },
}))
