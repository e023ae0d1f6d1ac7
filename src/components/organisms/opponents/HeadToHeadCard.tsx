import { StyleSheet, View } from 'react-native'

import Text from '@ripline/components/atoms/Text'
import ResultsCard from '@ripline/components/organisms/analysis/ResultsCard'
import type { MatchAnalysis } from '@ripline/domain/analysis/matchAnalysis'
import { formatCount, formatInteger, joinDetails } from '@ripline/domain/format'
import { spacing } from '@ripline/theme'

interface HeadToHeadCardProps {
    analysis: MatchAnalysis
}

export default function HeadToHeadCard({ analysis }: HeadToHeadCardProps) {
    const { winCount, lossCount, drawCount } = analysis.resultCounts
    const draws = drawCount > 0 && formatCount(drawCount, 'draw')
    const summary = joinDetails([
        formatCount(winCount, 'win'),
        formatCount(lossCount, 'loss', 'losses'),
        draws,
    ])
    return (
        <ResultsCard
            analysis={analysis}
            headline={
                <View accessible role="group" aria-label={`Head to head: ${summary}`}>
                    <Text variant="secondary">Head to head</Text>
                    <View style={styles.score}>
                        <Text variant="headline" color="win">
                            {formatInteger(winCount)}
                        </Text>
                        <Text variant="headline" color="textMuted">
                            –
                        </Text>
                        <Text variant="headline" color="loss">
                            {formatInteger(lossCount)}
                        </Text>
                        {draws && <Text variant="secondary">{draws}</Text>}
                    </View>
                </View>
            }
        />
    )
}

const styles = StyleSheet.create({
    score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
})
