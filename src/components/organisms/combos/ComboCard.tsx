import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import Badge from '@ripline/components/atoms/Badge'
import Card from '@ripline/components/atoms/Card'
import IconButton from '@ripline/components/atoms/IconButton'
import SyncMark from '@ripline/components/atoms/SyncMark'
import Text from '@ripline/components/atoms/Text'
import PartPicture from '@ripline/components/molecules/PartPicture'
import { formatComboNotation } from '@ripline/domain/combos/comboName'
import type { ComboSummary } from '@ripline/domain/combos/comboSummary'
import {
    formatLaunchCount,
    formatPercent,
    formatWeight,
    joinDetails,
    NO_VALUE,
} from '@ripline/domain/format'
import {
    calculateWinRate,
    formatResultCounts,
    hasFewMatches,
} from '@ripline/domain/matches/resultCounts'
import { useSave } from '@ripline/hooks/useSave'
import { setComboFavorite } from '@ripline/store/combos/comboThunks'
import { sizes, spacing } from '@ripline/theme'

interface ComboCardProps {
    summary: ComboSummary
    onPress: (comboId: string) => void
}

// Below this window width, four full-size pictures do not fit beside the win rate.
const MIN_WIDTH_FOR_FOUR_PICTURES = 380

function ComboCard({ summary, onPress }: ComboCardProps) {
    const { combo, parts, matchCount, resultCounts, launchTotals, totalWeightG } = summary
    const notation = formatComboNotation(parts)
    const noRecordText = summary.isInMultiComboMatch ? '3-on-3 only' : 'No matches'
    const save = useSave()
    const { width } = useWindowDimensions()
    const pictureSize = parts.length > 3 && width < MIN_WIDTH_FOR_FOUR_PICTURES ? 36 : 52
    return (
        <View style={styles.container}>
            <Card onPress={() => onPress(combo.id)} style={styles.card}>
                <View style={styles.texts}>
                    <View style={styles.titleLine}>
                        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
                            {combo.name}
                        </Text>
                        {summary.isIncomplete && (
                            <Badge label="Incomplete" color="warning" icon="alert-outline" />
                        )}
                        {hasFewMatches(resultCounts) && <Badge label="Few matches" />}
                        <SyncMark synced={combo.synced} rejection={combo.rejection} />
                    </View>
                    {notation !== '' && notation !== combo.name && (
                        <Text variant="secondary" color="text" numberOfLines={1}>
                            {notation}
                        </Text>
                    )}
                    <Text variant="secondary">
                        {joinDetails([
                            matchCount > 0 ? formatResultCounts(resultCounts) : noRecordText,
                            formatLaunchCount(launchTotals.count),
                            totalWeightG === null
                                ? `weight ${NO_VALUE}`
                                : formatWeight(totalWeightG),
                        ])}
                    </Text>
                </View>
                <View style={styles.figures}>
                    <View style={styles.pictures}>
                        {parts.map(part => (
                            <PartPicture key={part.id} part={part.picture} size={pictureSize} />
                        ))}
                    </View>
                    <View style={styles.winRate}>
                        <Text variant="display">
                            {formatPercent(calculateWinRate(resultCounts))}
                        </Text>
                        <Text variant="secondary">win rate</Text>
                    </View>
                </View>
            </Card>
            <View style={styles.favorite}>
                <IconButton
                    icon={combo.isFavorite ? 'star' : 'star-outline'}
                    label={`Favourite ${combo.name}`}
                    checked={combo.isFavorite}
                    onPress={() => save(setComboFavorite(combo, !combo.isFavorite))}
                />
            </View>
        </View>
    )
}

export default memo(ComboCard)

const styles = StyleSheet.create({
    container: { marginBottom: spacing.md },
    card: { padding: 14, gap: spacing.sm },
    texts: { gap: 2, paddingRight: sizes.touchTarget - spacing.sm },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 6,
        rowGap: 2,
    },
    title: { maxWidth: '100%' },
    figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    pictures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    winRate: { alignItems: 'flex-end' },
    favorite: { position: 'absolute', top: 6, right: spacing.xs },
})
