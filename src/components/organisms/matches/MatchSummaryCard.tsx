import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import RecentForm from '@ripline/components/molecules/RecentForm'
import Statistic from '@ripline/components/molecules/Statistic'
import { formatMatchCount, formatPercent } from '@ripline/domain/format'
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
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <View style={styles.figures}>
                    <Statistic label="Win rate" value={formatPercent(calculateWinRate(counts))} />
                    <Statistic label="Record" value={formatResultCounts(counts)} />
                </View>
                <View style={styles.form}>
                    {hasFewMatches(counts) && <Badge label="Few matches" />}
                    <RecentForm results={getRecentForm(matches)} />
                </View>
            </View>
            {sharedCount > 0 && (
                <Text variant="secondary">{`Includes ${formatMatchCount(
                    sharedCount,
                )} shared with other combos`}</Text>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    figures: { flexDirection: 'row', gap: spacing.xl },
    form: { alignItems: 'flex-end', gap: spacing.xs },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
})

export default memo(MatchSummaryCard)
