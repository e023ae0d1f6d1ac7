import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg'

import { useTheme } from '@ripline/theme'

/** A radial highlight that fills its parent, behind a large part picture. */
export default function Glow() {
    const gradientId = useId()
    const { colors } = useTheme()
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0.2} stopColor={colors.primary} stopOpacity={0.22} />
                        <Stop offset={0.7} stopColor={colors.primary} stopOpacity={0.05} />
                        <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    )
}
