import { useNavigation } from '@react-navigation/native'

import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import Section from '@ripline/components/molecules/Section'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import { getRecordColor } from '@ripline/components/organisms/analysis/recordDisplay'
import type { MatchAnalysis } from '@ripline/domain/analysis/matchAnalysis'
import { findExtremeMatchups, type Matchup } from '@ripline/domain/analysis/matchups'
import type { ComboSummary } from '@ripline/domain/combos/comboSummary'
import { formatInteger, formatPercent } from '@ripline/domain/format'
import { calculateLaunchStatistics } from '@ripline/domain/launches/launchStatistics'
import {
    calculateWinRate,
    formatResultCounts,
    hasFewMatches,
} from '@ripline/domain/matches/resultCounts'

interface ComboRecordSectionProps {
    summary: ComboSummary
    analysis: MatchAnalysis
}

const formatMatchup = ({ name, resultCounts }: Matchup) =>
    `${name} (${formatResultCounts(resultCounts)})`

function describeRecord({ appearanceCount, resultCounts, matchups }: MatchAnalysis): string {
    if (appearanceCount === 0) {
        return 'Log a match with this combo to see its win rate.'
    }
    const { bestMatchup, weakestMatchup } = findExtremeMatchups(matchups)
    return [
        hasFewMatches(resultCounts) && 'Few matches so far.',
        bestMatchup && `Best against ${formatMatchup(bestMatchup)}.`,
        weakestMatchup && `Weakest against ${formatMatchup(weakestMatchup)}.`,
    ]
        .filter(Boolean)
        .join(' ')
}

export default function ComboRecordSection({ summary, analysis }: ComboRecordSectionProps) {
    const navigation = useNavigation()
    const { resultCounts, battleCounts } = analysis
    const { meanRpm } = calculateLaunchStatistics(summary.launchTotals)
    const description = describeRecord(analysis)
    const openRecord = () => navigation.navigate('ComboRecord', { comboId: summary.id })
    return (
        <Section title="Record" action={{ label: 'Full record', onPress: openRecord }}>
            <Card onPress={openRecord}>
                <StatisticRow
                    statistics={[
                        {
                            label: `${resultCounts.winCount} W · ${resultCounts.lossCount} L`,
                            value: formatPercent(calculateWinRate(resultCounts)),
                            color: getRecordColor(resultCounts),
                        },
                        {
                            label: 'Battles won',
                            value: formatPercent(calculateWinRate(battleCounts)),
                        },
                        { label: 'Average RPM', value: formatInteger(meanRpm) },
                    ]}
                />
                {description !== '' && <Text variant="secondary">{description}</Text>}
            </Card>
        </Section>
    )
}
