import { StyleSheet, View } from 'react-native'

import { getTint, radii, useTheme } from '@ripline/theme'
import type { MatchResult } from '@ripline/types/records'

import Text from './Text'

interface ResultBadgeProps {
    result: MatchResult
    small?: boolean
}

export const RESULT_LABELS: Record<MatchResult, string> = { win: 'Win', loss: 'Loss', draw: 'Draw' }

export default function ResultBadge({ result, small = false }: ResultBadgeProps) {
    const { colors } = useTheme()
    const label = RESULT_LABELS[result]
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={[
                styles.badge,
                small && styles.small,
                { backgroundColor: getTint(colors[result]) },
            ]}
        >
            <Text
                variant={small ? 'numberSmall' : 'number'}
                color={result}
                maxFontSizeMultiplier={1.2}
            >
                {label.charAt(0)}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 10,
    },
    small: { width: 24, height: 24, borderRadius: radii.badge },
})
