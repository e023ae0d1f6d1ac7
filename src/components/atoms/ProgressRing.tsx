import clamp from 'lodash/clamp'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { type ColorName, useTheme } from '@ripline/theme'

interface ProgressRingProps {
    /** From 0 to 1. */
    fraction: number
    /** Read by screen readers instead of `children`. */
    accessibilityLabel: string
    size?: number
    strokeWidth?: number
    /** Below 360, the ring is a gauge with its gap at the bottom. */
    sweepDegrees?: number
    color?: ColorName
    children?: ReactNode
}

export default function ProgressRing({
    fraction,
    accessibilityLabel,
    size = 116,
    strokeWidth = 10,
    sweepDegrees = 360,
    color = 'accent',
    children,
}: ProgressRingProps) {
    const { colors } = useTheme()
    const center = size / 2
    const radius = center - strokeWidth / 2
    const circumference = 2 * Math.PI * radius
    const trackLength = (circumference * sweepDegrees) / 360
    // An SVG circle starts at 3 o'clock.
    const startDegrees = sweepDegrees === 360 ? -90 : 270 - sweepDegrees / 2
    const renderArc = (length: number, stroke: string) => (
        <Circle
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[length, circumference]}
            transform={`rotate(${startDegrees} ${center} ${center})`}
        />
    )
    return (
        <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            style={{ width: size, height: size }}
        >
            <Svg width={size} height={size}>
                {renderArc(trackLength, colors.surfaceRaised)}
                {fraction > 0 && renderArc(trackLength * clamp(fraction, 0, 1), colors[color])}
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    content: { alignItems: 'center', justifyContent: 'center' },
})
