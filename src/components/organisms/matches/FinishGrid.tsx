import { StyleSheet, View } from 'react-native'

import Text from '@ripline/components/atoms/Text'
import Touchable from '@ripline/components/atoms/Touchable'
import { FINISH_LABELS, FINISH_POINTS, FINISHES } from '@ripline/domain/matches/battleScoring'
import { getTint, radii, sizes, spacing, useTheme } from '@ripline/theme'
import type { Battle } from '@ripline/types/records'

interface FinishGridProps {
    opponentName: string
    compact: boolean
    onScore: (outcome: Pick<Battle, 'winner' | 'finish'>) => void
}

const WINNERS = ['me', 'opponent'] as const

/** A column of finishes under each side's score. It takes the height that the screen has left. */
export default function FinishGrid({ opponentName, compact, onScore }: FinishGridProps) {
    const { colors } = useTheme()
    return (
        <View style={[styles.grid, compact && styles.compactGrid]}>
            {FINISHES.map(finish => (
                <View key={finish} style={styles.row}>
                    {WINNERS.map(winner => (
                        <Touchable
                            key={winner}
                            aria-label={`${FINISH_LABELS[finish]} finish for ${
                                winner === 'me' ? 'me' : opponentName
                            }`}
                            onPress={() => onScore({ winner, finish })}
                            style={[styles.button, { backgroundColor: getTint(colors[finish]) }]}
                        >
                            <Text variant="rowTitle" color={finish} maxFontSizeMultiplier={1.3}>
                                {FINISH_LABELS[finish]}
                            </Text>
                            <Text variant="title" color={finish}>
                                +{FINISH_POINTS[finish]}
                            </Text>
                        </Touchable>
                    ))}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, gap: spacing.md },
    compactGrid: { gap: spacing.sm },
    row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
    button: {
        flex: 1,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
    },
})
