import minBy from 'lodash/minBy'
import { useState } from 'react'
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native'
import { LineChart } from 'react-native-gifted-charts'

import Text from '@ripline/components/atoms/Text'
import type { TrendPoint } from '@ripline/domain/launches/launchTrend'
import {
    buildRpmAxis,
    buildTimeLabels,
    describeTrend,
    getTimeFractions,
} from '@ripline/domain/launches/trendAxes'
import { createStylesHook, spacing, typography, useTheme } from '@ripline/theme'

interface TrendChartProps {
    /** At least one, oldest first. */
    points: readonly TrendPoint[]
    meanRpm: number
    touchedPoint: TrendPoint | undefined
    /** Receives the point nearest to the finger, and undefined when the touch ends. */
    onTouchPoint: (point: TrendPoint | undefined) => void
}

const PLOT_HEIGHT = 128
const AXIS_LABEL_WIDTH = 36
/** Keeps the dots of the first and the last point inside the plot. */
const PLOT_INSET = 6
const MAX_DOTTED_POINT_COUNT = 16

export default function TrendChart({
    points,
    meanRpm,
    touchedPoint,
    onTouchPoint,
}: TrendChartProps) {
    const styles = useStyles()
    const { colors } = useTheme()
    const [plotWidth, setPlotWidth] = useState(0)
    const axisLabelWidth = AXIS_LABEL_WIDTH * useWindowDimensions().fontScale

    const { minRpm, maxRpm, labels } = buildRpmAxis(points.map(point => point.rpm))
    const timeLabels = buildTimeLabels(points[0]?.time ?? 0, points.at(-1)?.time ?? 0)
    const fractions = getTimeFractions(points)
    const plottedPoints = points.map((point, index) => ({
        point,
        x: (fractions[index] ?? 0) * (plotWidth - 2 * PLOT_INSET),
    }))
    const lineSpan = (plottedPoints.at(-1)?.x ?? 0) - (plottedPoints[0]?.x ?? 0)
    const cursorX = plottedPoints.find(({ point }) => point === touchedPoint)?.x
    const highlightedPoint = touchedPoint ?? points.at(-1)
    const trackTouch = ({ nativeEvent: { locationX } }: GestureResponderEvent) =>
        onTouchPoint(minBy(plottedPoints, ({ x }) => Math.abs(x + PLOT_INSET - locationX))?.point)
    const endTouch = () => onTouchPoint(undefined)

    return (
        <View accessible role="img" aria-label={describeTrend(points, meanRpm)}>
            <View style={styles.plot}>
                {cursorX !== undefined && (
                    <View
                        style={[styles.cursor, { left: axisLabelWidth + PLOT_INSET + cursorX }]}
                    />
                )}
                {plotWidth > 0 && (
                    <LineChart
                        areaChart={lineSpan > 0}
                        disableScroll
                        // The library runs JavaScript-driven animations for seconds even without `isAnimated`.
                        animationDuration={0}
                        data={plottedPoints.map(({ point, x }) => ({
                            x,
                            value: point.rpm - minRpm,
                            hideDataPoint:
                                point !== highlightedPoint &&
                                points.length > MAX_DOTTED_POINT_COUNT,
                            dataPointRadius: point === highlightedPoint ? 5 : 3,
                        }))}
                        xScale={1}
                        xOffset={0}
                        // The library closes the area at `spacing` times the last index, whatever `x` is.
                        spacing={lineSpan > 0 ? lineSpan / (points.length - 1) : undefined}
                        width={plotWidth}
                        height={PLOT_HEIGHT}
                        initialSpacing={PLOT_INSET}
                        endSpacing={PLOT_INSET}
                        rulesLength={plotWidth}
                        xAxisLength={plotWidth}
                        maxValue={maxRpm - minRpm}
                        noOfSections={labels.length - 1}
                        yAxisLabelTexts={labels}
                        yAxisLabelWidth={axisLabelWidth}
                        yAxisLabelContainerStyle={styles.axisLabelContainer}
                        yAxisTextStyle={styles.axisLabel}
                        yAxisThickness={0}
                        xAxisColor={colors.outline}
                        xAxisLabelsHeight={0}
                        rulesType="solid"
                        rulesColor={colors.outline}
                        color={colors.accent}
                        thickness={2.5}
                        strokeLinecap="round"
                        dataPointsColor={colors.accent}
                        startFillColor={colors.accent}
                        endFillColor={colors.accent}
                        startOpacity={0.24}
                        endOpacity={0.03}
                        showReferenceLine1
                        referenceLine1Position={meanRpm - minRpm}
                        referenceLine1Config={{
                            type: 'dashed',
                            width: plotWidth,
                            color: colors.textMuted,
                            thickness: 1,
                            dashWidth: 4,
                            dashGap: 4,
                        }}
                    />
                )}
                {/* The library's own pointer keeps the touch, which stops the list from scrolling. */}
                <View
                    testID="trend-touch-area"
                    style={[styles.touchArea, { left: axisLabelWidth }]}
                    onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={trackTouch}
                    onResponderMove={trackTouch}
                    onResponderRelease={endTouch}
                    onResponderTerminate={endTouch}
                />
            </View>
            <View
                style={[
                    styles.timeAxis,
                    { marginLeft: axisLabelWidth },
                    timeLabels.length === 1 && styles.centred,
                ]}
            >
                {timeLabels.map(label => (
                    <Text key={label} variant="caption">
                        {label}
                    </Text>
                ))}
            </View>
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    plot: { minHeight: PLOT_HEIGHT },
    axisLabel: { ...typography.caption, color: colors.textMuted },
    axisLabelContainer: { justifyContent: 'flex-start' },
    cursor: {
        position: 'absolute',
        top: 0,
        bottom: spacing.xs,
        width: 1,
        backgroundColor: colors.textMuted,
    },
    touchArea: { position: 'absolute', top: 0, right: 0, bottom: 0 },
    timeAxis: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    centred: { justifyContent: 'center' },
}))
