import { StyleSheet } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Divider from '@ripline/components/atoms/Divider'
import Icon from '@ripline/components/atoms/Icon'
import Touchable from '@ripline/components/atoms/Touchable'
import Section from '@ripline/components/molecules/Section'
import Statistic from '@ripline/components/molecules/Statistic'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import { formatInteger } from '@ripline/domain/format'
import { calculateLaunchStatistics } from '@ripline/domain/launches/launchStatistics'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectLaunchTotals } from '@ripline/store/launches/launchSelectors'
import { selectPersonalBestSessionId } from '@ripline/store/profile/profileSelectors'

interface LaunchSummarySectionProps {
    onOpenLaunchLog: () => void
    onOpenSession: (sessionId: string) => void
}

export default function LaunchSummarySection({
    onOpenLaunchLog,
    onOpenSession,
}: LaunchSummarySectionProps) {
    const statistics = calculateLaunchStatistics(useAppSelector(selectLaunchTotals))
    const bestSessionId = useAppSelector(selectPersonalBestSessionId)
    return (
        <Section title="Launches">
            <Card>
                {bestSessionId !== undefined && (
                    <>
                        <Touchable onPress={() => onOpenSession(bestSessionId)} style={styles.best}>
                            <Statistic
                                size="headline"
                                color="accent"
                                label="Personal best"
                                value={formatInteger(statistics.bestRpm)}
                                unit="RPM"
                            />
                            <Icon name="trophy" size={36} color="accent" />
                        </Touchable>
                        <Divider />
                    </>
                )}
                <Touchable onPress={() => onOpenLaunchLog()}>
                    <StatisticRow
                        statistics={[
                            { label: 'Total launches', value: formatInteger(statistics.count) },
                            { label: 'Average RPM', value: formatInteger(statistics.meanRpm) },
                            ...(bestSessionId === undefined
                                ? [{ label: 'Personal best', value: formatInteger(null) }]
                                : []),
                        ]}
                    />
                </Touchable>
            </Card>
        </Section>
    )
}

const styles = StyleSheet.create({
    best: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
