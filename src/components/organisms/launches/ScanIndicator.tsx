import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated'

import Icon from '@ripline/components/atoms/Icon'
import Text from '@ripline/components/atoms/Text'
import { radii, spacing, useTheme } from '@ripline/theme'

interface ScanIndicatorProps {
    title: string
    message: string
    isActive: boolean
}

const MAX_SIZE = 260
const RING_SCALES = [1, 0.75, 0.5]

const PULSE: CSSAnimationProperties = {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
}

export default function ScanIndicator({ title, message, isActive }: ScanIndicatorProps) {
    const { colors } = useTheme()
    const isMotionReduced = useReducedMotion()
    // On a short screen the rings shrink, so that the first sensor shows without scrolling.
    const size = Math.min(MAX_SIZE, Math.max(88, useWindowDimensions().height - 500))
    return (
        <View style={styles.container}>
            <View style={[styles.rings, { width: size, height: size }]}>
                {RING_SCALES.map((scale, index) => (
                    <Animated.View
                        key={scale}
                        style={[
                            styles.ring,
                            { backgroundColor: `${colors.info}17`, transform: [{ scale }] },
                            isActive &&
                                !isMotionReduced && { ...PULSE, animationDelay: -index * 250 },
                        ]}
                    />
                ))}
                <Icon name="bluetooth" size={Math.max(24, size * 0.22)} color="info" />
            </View>
            <Text role="heading" variant="title" align="center">
                {title}
            </Text>
            <Text color="textMuted" align="center" style={styles.message}>
                {message}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
    rings: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.md },
    ring: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.pill },
    message: { maxWidth: 290 },
})
