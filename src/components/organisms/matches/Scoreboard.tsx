import { StyleSheet, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Chip from '@ripline/components/atoms/Chip'
import Text from '@ripline/components/atoms/Text'
import OptionSheet from '@ripline/components/molecules/OptionSheet'
import {
    calculateScore,
    listAvailableTargets,
    type TargetPoints,
} from '@ripline/domain/matches/battleScoring'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { type ColorName, spacing } from '@ripline/theme'
import type { Battle } from '@ripline/types/records'

interface ScoreboardProps {
    opponentName: string
    battles: readonly Battle[]
    targetPoints: TargetPoints
    compact: boolean
    onChangeTarget: (targetPoints: TargetPoints) => void
}

export default function Scoreboard({
    opponentName,
    battles,
    targetPoints,
    compact,
    onChangeTarget,
}: ScoreboardProps) {
    const targetSheet = useDisclosure()
    const { myPoints, theirPoints } = calculateScore(battles)
    const renderSide = (name: string, points: number, color: ColorName) => (
        <View
            accessible
            role="status"
            accessibilityLiveRegion="polite"
            aria-label={`${name}: ${points}`}
            style={styles.side}
        >
            <Text variant="label" numberOfLines={1}>
                {name}
            </Text>
            <Text variant={compact ? 'headline' : 'live'} color={color}>
                {points}
            </Text>
        </View>
    )
    return (
        <Card style={[styles.card, compact && styles.compactCard]}>
            {renderSide('Me', myPoints, 'accent')}
            <Chip
                variant="dropdown"
                label={`First to ${targetPoints}`}
                onPress={targetSheet.open}
            />
            {renderSide(opponentName, theirPoints, 'text')}
            <OptionSheet
                visible={targetSheet.isOpen}
                title="Points to win"
                options={listAvailableTargets(battles).map(value => ({
                    value,
                    label: `First to ${value}`,
                }))}
                selectedValue={targetPoints}
                onSelect={onChangeTarget}
                onClose={targetSheet.close}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingTop: spacing.md,
        paddingBottom: spacing.xs,
    },
    compactCard: { paddingTop: spacing.sm, paddingBottom: 0 },
    side: { flex: 1, alignItems: 'center' },
})
