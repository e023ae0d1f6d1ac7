import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Card from '@ripline/components/atoms/Card'
import RecentForm from '@ripline/components/molecules/RecentForm'
import StackedBar from '@ripline/components/molecules/StackedBar'
import type { MatchAnalysis } from '@ripline/domain/analysis/matchAnalysis'
import { hasFewMatches } from '@ripline/domain/matches/resultCounts'
import { spacing } from '@ripline/theme'

interface ResultsCardProps {
    analysis: MatchAnalysis
    /** The card's main number. */
    headline: ReactNode
    children?: ReactNode
}

export default function ResultsCard({ analysis, headline, children }: ResultsCardProps) {
    const { resultCounts, recentForm } = analysis
    return (
        <Card>
            <View style={styles.header}>
                {headline}
                <View style={styles.form}>
                    {hasFewMatches(resultCounts) && <Badge label="Few matches" />}
                    <RecentForm results={recentForm} />
                </View>
            </View>
            <StackedBar
                showLegend={false}
                segments={[
                    { label: 'Wins', count: resultCounts.winCount, color: 'win' },
                    { label: 'Draws', count: resultCounts.drawCount, color: 'draw' },
                    { label: 'Losses', count: resultCounts.lossCount, color: 'loss' },
                ]}
            />
            {children}
        </Card>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    form: { alignItems: 'flex-end', gap: spacing.sm },
})
