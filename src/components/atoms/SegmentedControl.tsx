import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native'

import { createStylesHook, radii, sizes, spacing } from '@ripline/theme'

import Text from './Text'
import Touchable from './Touchable'

interface SegmentedControlProps<Value> {
    /** The accessible label of the group. */
    label: string
    options: readonly { value: Value; label: string; accessibilityLabel?: string }[]
    value: Value | null
    onChange: (value: Value) => void
    /** Uses the raised track colour, which stays visible on a card. */
    onCard?: boolean
    style?: StyleProp<ViewStyle>
}

export default function SegmentedControl<Value extends string | number>({
    label,
    options,
    value,
    onChange,
    onCard = false,
    style,
}: SegmentedControlProps<Value>) {
    const styles = useStyles()
    // At a larger font scale, equal widths would break the longest label inside a word.
    const widthStyle = useWindowDimensions().fontScale > 1 ? styles.labelWidth : styles.equalWidth
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, onCard && styles.raisedTrack, style]}
        >
            {options.map(option => {
                const isSelected = option.value === value
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.accessibilityLabel ?? option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.target, widthStyle]}
                    >
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            <Text
                                variant="control"
                                color={isSelected ? 'onPrimary' : 'textMuted'}
                                align="center"
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                )
            })}
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.surface },
    raisedTrack: { backgroundColor: colors.surfaceRaised },
    target: { minHeight: sizes.touchTarget, padding: 3 },
    equalWidth: { flex: 1 },
    labelWidth: { flexGrow: 1, flexShrink: 1 },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        padding: spacing.xs,
        borderRadius: radii.control - 3,
    },
    selectedSegment: { backgroundColor: colors.primary },
}))
