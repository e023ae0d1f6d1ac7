import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import RecentForm from '@ripline/components/molecules/RecentForm'
import Statistic from '@ripline/components/molecules/Statistic'
import { formatMatchCount, formatPercent, joinDetails } from '@ripline/domain/format'
import {
    calculateWinRate,
    countResults,
    formatResultCounts,
    getRecentForm,
    hasFewMatches,
} from '@ripline/domain/matches/resultCounts'
import { spacing } from '@ripline/theme'
import type { Match } from '@ripline/types/records'

interface MatchSummaryCardProps {
    /** Newest first. */
    matches: readonly Match[]
    /** The combo filter. Matches that it shared are outside the combo's own win rate. */
    comboId?: string
}

function MatchSummaryCard({ matches, comboId }: MatchSummaryCardProps) {
    const counts = countResults(matches)
    const sharedCount = comboId ? matches.filter(match => match.myComboId !== comboId).length : 0
    const footnote = joinDetails([
        hasFewMatches(counts) && 'Few matches',
        sharedCount > 0 && `Includes ${formatMatchCount(sharedCount)} shared with other combos`,
    ])
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <View style={styles.figures}>
                    <Statistic label="Win rate" value={formatPercent(calculateWinRate(counts))} />
                    <Statistic label="Record" value={formatResultCounts(counts)} />
                </View>
                <RecentForm results={getRecentForm(matches)} />
            </View>
            {footnote !== '' && <Text variant="secondary">{footnote}</Text>}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    figures: { flexDirection: 'row', gap: spacing.xl },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
})

export default memo(MatchSummaryCard)
