import Slider from '@react-native-community/slider'
import { StyleSheet, View } from 'react-native'

import Text from '@ripline/components/atoms/Text'
import { type ColorName, sizes, spacing, useTheme } from '@ripline/theme'

interface LabelledSliderProps {
    label: string
    value: number
    /** The displayed value, such as "8+" or "Any". */
    valueText?: string
    minimum: number
    maximum: number
    color?: ColorName
    onChange: (value: number) => void
}

export default function LabelledSlider({
    label,
    value,
    valueText = String(value),
    minimum,
    maximum,
    color = 'accent',
    onChange,
}: LabelledSliderProps) {
    const { colors } = useTheme()
    return (
        <View>
            <View aria-hidden style={styles.header}>
                <Text style={styles.label}>{label}</Text>
                <Text variant="number" color={color}>
                    {valueText}
                </Text>
            </View>
            <Slider
                accessibilityLabel={label}
                aria-valuenow={Math.round(value)}
                aria-valuetext={valueText}
                value={value}
                minimumValue={minimum}
                maximumValue={maximum}
                step={1}
                tapToSeek
                onValueChange={onChange}
                minimumTrackTintColor={colors[color]}
                maximumTrackTintColor={colors.outline}
                thumbTintColor={colors[color]}
                style={styles.slider}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
    slider: { height: sizes.touchTarget },
})
