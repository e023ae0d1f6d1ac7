import clamp from 'lodash/clamp'
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Icon from '@ripline/components/atoms/Icon'
import ProgressRing from '@ripline/components/atoms/ProgressRing'
import Text from '@ripline/components/atoms/Text'
import { formatInteger } from '@ripline/domain/format'
import type { LaunchEntry } from '@ripline/domain/launches/launchEntries'

interface SpeedGaugeProps {
    /** Undefined before the first launch. */
    entry: LaunchEntry | undefined
    bestRpm: number
}

/** The share of the arc that the all-time best fills. */
const BEST_FRACTION = 0.88
const SWEEP_DEGREES = 250
const MIN_SIZE = 256
const MAX_SIZE = 284
/** The widest speed fits inside the ring at this font size per point of the ring's size. */
const FONT_SIZE_RATIO = 0.28

function describeEntry({ launch, isNewBest }: LaunchEntry): string {
    return `Latest launch: ${formatInteger(launch.rpm)} RPM${isNewBest ? ', new best' : ''}`
}

export default function SpeedGauge({ entry, bestRpm }: SpeedGaugeProps) {
    const size = clamp(useWindowDimensions().height / 3, MIN_SIZE, MAX_SIZE)
    const description = entry ? describeEntry(entry) : 'Ready for the first launch'

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(description)
    }, [description, entry?.launch.id])

    return (
        // The negative margin removes the empty space under the open arc.
        <View style={[styles.container, { marginBottom: -size * 0.14 }]}>
            <ProgressRing
                accessibilityLabel={description}
                fraction={entry ? (BEST_FRACTION * entry.launch.rpm) / bestRpm : 0}
                size={size}
                strokeWidth={16}
                sweepDegrees={SWEEP_DEGREES}
            >
                {entry ? (
                    <>
                        <View style={styles.badge}>
                            {entry.isNewBest && (
                                <Badge large label="New best" icon="trophy" color="primary" />
                            )}
                        </View>
                        <Text
                            variant="live"
                            maxFontSizeMultiplier={1}
                            style={[styles.value, { fontSize: size * FONT_SIZE_RATIO }]}
                        >
                            {formatInteger(entry.launch.rpm)}
                        </Text>
                    </>
                ) : (
                    <>
                        <Icon name="speedometer" size={40} color="accent" />
                        <Text variant="headline" style={styles.readyTitle}>
                            Ready
                        </Text>
                    </>
                )}
                <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.caption}>
                    {entry ? `RPM · Launch ${entry.launchNumber}` : 'Waiting for a launch'}
                </Text>
            </ProgressRing>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { alignItems: 'center' },
    badge: { height: 28, justifyContent: 'flex-end' },
    value: { marginTop: -6, marginBottom: -2 },
    readyTitle: { marginBottom: 6 },
    caption: { marginBottom: 28 },
})
