import clamp from 'lodash/clamp'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { type ColorName, createStylesHook, radii, useTheme } from '@ripline/theme'

interface ProgressBarProps {
    /** From 0 to 1. */
    fraction: number
    color?: ColorName
    style?: StyleProp<ViewStyle>
}

/** A decorative bar. The caller displays its value as text. */
export default function ProgressBar({ fraction, color = 'accent', style }: ProgressBarProps) {
    const styles = useStyles()
    const { colors } = useTheme()
    return (
        <View style={[styles.track, style]}>
            <View
                style={[
                    styles.fill,
                    { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] },
                ]}
            />
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    track: {
        height: 6,
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceRaised,
        overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radii.pill },
}))
