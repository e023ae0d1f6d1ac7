import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { StyleSheet, View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import IconTile from '@ripline/components/atoms/IconTile'
import Text from '@ripline/components/atoms/Text'
import ComboPicture from '@ripline/components/molecules/ComboPicture'
import ListRow from '@ripline/components/molecules/ListRow'
import Section from '@ripline/components/molecules/Section'
import SectionHeader from '@ripline/components/molecules/SectionHeader'
import Statistic from '@ripline/components/molecules/Statistic'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import FinishSection from '@ripline/components/organisms/analysis/FinishSection'
import ResultsCard from '@ripline/components/organisms/analysis/ResultsCard'
import type { MatchAnalysis } from '@ripline/domain/analysis/matchAnalysis'
import type { ComboSummary } from '@ripline/domain/combos/comboSummary'
import {
    formatInteger,
    formatLaunchCount,
    formatMatchCount,
    formatPercent,
    joinDetails,
} from '@ripline/domain/format'
import { calculateLaunchStatistics } from '@ripline/domain/launches/launchStatistics'
import {
    calculateWinRate,
    formatResultCounts,
    sumResultCounts,
} from '@ripline/domain/matches/resultCounts'
import { spacing } from '@ripline/theme'
import type { RootParamList } from '@ripline/types/navigation'

interface ComboRecordHeaderProps {
    summary: ComboSummary
    analysis: MatchAnalysis
}

/** Everything above the list of opposing blades. */
export default function ComboRecordHeader({ summary, analysis }: ComboRecordHeaderProps) {
    const navigation = useNavigation<NativeStackNavigationProp<RootParamList>>()
    const { appearanceCount, resultCounts, battleCounts } = analysis
    const { count: launchCount, meanRpm } = calculateLaunchStatistics(summary.launchTotals)
    const sharedMatchCount = appearanceCount - sumResultCounts(resultCounts)
    const openHomeScreen = (screen: 'Matches' | 'LaunchLog') =>
        navigation.popTo('Home', { screen, params: { comboId: summary.id } })
    return (
        <View style={styles.sections}>
            <View style={styles.identity}>
                <ComboPicture combo={summary} size={56} />
                <View style={styles.names}>
                    <Text variant="rowTitle">{summary.combo.name}</Text>
                    <Text variant="secondary">
                        {joinDetails(summary.parts.map(part => part.name))}
                    </Text>
                </View>
            </View>
            <ResultsCard
                analysis={analysis}
                headline={
                    <Statistic
                        size="headline"
                        label="Win rate"
                        value={formatPercent(calculateWinRate(resultCounts))}
                    />
                }
            >
                <StatisticRow
                    statistics={[
                        { label: 'Matches', value: formatResultCounts(resultCounts) },
                        { label: 'Battles', value: formatResultCounts(battleCounts) },
                        {
                            label: 'Battles won',
                            value: formatPercent(calculateWinRate(battleCounts)),
                        },
                    ]}
                />
                {sharedMatchCount > 0 && (
                    <Text variant="secondary">
                        {`In ${formatMatchCount(
                            sharedMatchCount,
                        )} with several combos, only this combo’s own battles count.`}
                    </Text>
                )}
            </ResultsCard>
            <Card padded={false}>
                <ListRow
                    isFirst
                    chevron
                    leading={<IconTile icon="sword-cross" />}
                    title="Matches"
                    subtitle={formatMatchCount(appearanceCount)}
                    onPress={() => openHomeScreen('Matches')}
                />
                <ListRow
                    chevron
                    leading={<IconTile icon="speedometer" />}
                    title="Launches"
                    subtitle={joinDetails([
                        formatLaunchCount(launchCount),
                        meanRpm !== null && `mean ${formatInteger(meanRpm)} RPM`,
                    ])}
                    onPress={() => openHomeScreen('LaunchLog')}
                />
            </Card>
            <FinishSection title="How it wins" finishCounts={analysis.wonFinishCounts} />
            <FinishSection title="How it loses" finishCounts={analysis.lostFinishCounts} />
            {sumResultCounts(battleCounts) === 0 && (
                <Section title="How it wins and loses">
                    <Card>
                        <Text color="textMuted">
                            Score a match battle by battle, and its finishes appear here.
                        </Text>
                    </Card>
                </Section>
            )}
            <View style={styles.listHeader}>
                <SectionHeader title="Against each blade" detail="Your record" />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    sections: { gap: spacing.md },
    // The header's touch-target height already separates it from the section above.
    listHeader: { marginTop: -spacing.md },
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    names: { flex: 1 },
})
