import { useNavigation } from '@react-navigation/native'

import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import Section from '@ripline/components/molecules/Section'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import ComboRecordRow from '@ripline/components/organisms/ComboRecordRow'
import type { PartUsage } from '@ripline/domain/collection/partUsage'
import { formatCount, formatInteger } from '@ripline/domain/format'
import { formatResultCounts } from '@ripline/domain/matches/resultCounts'

import { getWinRateStatistic } from './winRateStatistic'

interface PartUsageSectionProps {
    usage: PartUsage
}

export default function PartUsageSection({ usage }: PartUsageSectionProps) {
    const navigation = useNavigation()
    const { combos, resultCounts, launchCount } = usage
    if (combos.length === 0) {
        return (
            <Section title="Your record with this part">
                <Card>
                    <Text color="textMuted">
                        Not in a combo yet. Build one with it to see how it performs.
                    </Text>
                </Card>
            </Section>
        )
    }
    return (
        <Section title="Your record with this part" detail={formatCount(combos.length, 'combo')}>
            <Card>
                <StatisticRow
                    statistics={[
                        { label: 'Record', value: formatResultCounts(resultCounts) },
                        { label: 'Launches', value: formatInteger(launchCount) },
                        getWinRateStatistic(resultCounts),
                    ]}
                />
            </Card>
            <Card padded={false}>
                {combos.map((summary, index) => (
                    <ComboRecordRow
                        key={summary.id}
                        isFirst={index === 0}
                        summary={summary}
                        onPress={() => navigation.navigate('ComboEditor', { comboId: summary.id })}
                    />
                ))}
            </Card>
        </Section>
    )
}
