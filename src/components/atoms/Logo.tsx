import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { spacing, useTheme } from '@ripline/theme'

import { buildSegmentPath } from './illustration/geometry'
import Text from './Text'

interface LogoProps {
    large?: boolean
}

const RING_PATH = buildSegmentPath({
    count: 3,
    radii: [29, 47],
    coverage: 0.72,
    offsetDegrees: 10,
    skewDegrees: 26,
})

export default function Logo({ large = false }: LogoProps) {
    const { colors } = useTheme()
    const size = large ? 42 : 30
    return (
        <View accessible role="img" aria-label="Ripline" style={styles.logo}>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Path d={RING_PATH} fill={colors.accent} />
                <Circle cx={50} cy={50} r={15} fill={colors.accent} />
            </Svg>
            <Text variant={large ? 'headline' : 'title'}>Ripline</Text>
        </View>
    )
}

const styles = StyleSheet.create({
    logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
