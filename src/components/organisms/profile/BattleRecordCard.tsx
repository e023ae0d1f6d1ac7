import clamp from 'lodash/clamp'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import ProgressRing from '@ripline/components/atoms/ProgressRing'
import Text from '@ripline/components/atoms/Text'
import RecentForm from '@ripline/components/molecules/RecentForm'
import { formatCount, formatInteger, formatPercent } from '@ripline/domain/format'
import { calculateWinRate, getRecentForm } from '@ripline/domain/matches/resultCounts'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import {
    selectDisplayName,
    selectOverallResultCounts,
} from '@ripline/store/profile/profileSelectors'
import { spacing } from '@ripline/theme'

interface BattleRecordCardProps {
    onPress: () => void
}

const NARROW_WINDOW_WIDTH = 360
const RING_SIZE = 116
const NARROW_RING_SIZE = 108
const MAX_RING_SCALE = 1.3
// Five result badges fit in this width. With less, the name moves under the ring.
const MIN_DETAILS_WIDTH = 136
const MAX_TITLE_NAME_LENGTH = 14

export default function BattleRecordCard({ onPress }: BattleRecordCardProps) {
    const { width, fontScale } = useWindowDimensions()
    const isNarrow = width < NARROW_WINDOW_WIDTH
    const ringSize = isNarrow ? NARROW_RING_SIZE : RING_SIZE
    const longNameVariant = isNarrow ? 'control' : 'number'
    const displayName = useAppSelector(selectDisplayName)
    const matches = useAppSelector(selectMatches)
    const counts = useAppSelector(selectOverallResultCounts)
    const winRate = calculateWinRate(counts)
    const winRateLabel = `Win rate ${formatPercent(winRate)}`
    const summary = [
        displayName,
        winRateLabel,
        formatCount(counts.winCount, 'win'),
        formatCount(counts.lossCount, 'loss', 'losses'),
        formatCount(counts.drawCount, 'draw'),
    ].join(', ')
    const figures = [
        { letter: 'W', count: counts.winCount, color: 'win' },
        { letter: 'L', count: counts.lossCount, color: 'loss' },
        { letter: 'D', count: counts.drawCount, color: 'draw' },
    ] as const
    return (
        <Card
            accessibilityLabel={summary}
            onPress={onPress}
            style={[styles.card, !isNarrow && styles.wideCard]}
        >
            <ProgressRing
                size={ringSize * clamp(fontScale, 1, MAX_RING_SCALE)}
                fraction={(winRate ?? 0) / 100}
                accessibilityLabel={winRateLabel}
            >
                <Text variant="display">{formatPercent(winRate)}</Text>
                <Text variant="secondary">win rate</Text>
            </ProgressRing>
            <View style={styles.details}>
                <Text
                    variant={displayName.length > MAX_TITLE_NAME_LENGTH ? longNameVariant : 'title'}
                    numberOfLines={3}
                >
                    {displayName}
                </Text>
                <View style={styles.record}>
                    {figures.map(({ letter, count, color }) => (
                        <View key={letter} style={styles.figure}>
                            <Text variant="number" color={color}>
                                {formatInteger(count)}
                            </Text>
                            <Text variant="secondary">{letter}</Text>
                        </View>
                    ))}
                </View>
                {matches.length > 0 ? (
                    <RecentForm results={getRecentForm(matches)} />
                ) : (
                    <Text variant="secondary">No matches yet</Text>
                )}
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    wideCard: { columnGap: 20 },
    details: { flexGrow: 1, flexBasis: MIN_DETAILS_WIDTH },
    record: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        marginBottom: spacing.sm,
    },
    figure: { flexDirection: 'row', alignItems: 'baseline' },
})
