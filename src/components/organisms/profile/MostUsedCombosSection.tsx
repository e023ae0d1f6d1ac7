import Badge from '@ripline/components/atoms/Badge'
import Card from '@ripline/components/atoms/Card'
import SyncMark from '@ripline/components/atoms/SyncMark'
import ComboPicture from '@ripline/components/molecules/ComboPicture'
import ListRow from '@ripline/components/molecules/ListRow'
import Section from '@ripline/components/molecules/Section'
import {
    formatLaunchCount,
    formatMatchCount,
    formatPercent,
    joinDetails,
} from '@ripline/domain/format'
import { calculateWinRate, formatResultCounts } from '@ripline/domain/matches/resultCounts'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectMostUsedCombos } from '@ripline/store/profile/profileSelectors'

interface MostUsedCombosSectionProps {
    onOpenCombo: (comboId: string) => void
}

/** Renders nothing until a combo has a match or a launch. */
export default function MostUsedCombosSection({ onOpenCombo }: MostUsedCombosSectionProps) {
    const summaries = useAppSelector(selectMostUsedCombos)
    if (summaries.length === 0) {
        return null
    }
    return (
        <Section title="Most-used combos" detail="Win rate">
            <Card padded={false}>
                {summaries.map((summary, index) => (
                    <ListRow
                        key={summary.id}
                        isFirst={index === 0}
                        leading={<ComboPicture combo={summary} />}
                        title={summary.combo.name}
                        badge={
                            <>
                                {summary.isIncomplete && (
                                    <Badge label="Incomplete" color="warning" />
                                )}
                                <SyncMark {...summary.combo} />
                            </>
                        }
                        subtitle={joinDetails([
                            formatMatchCount(summary.matchCount),
                            formatLaunchCount(summary.launchTotals.count),
                        ])}
                        value={formatPercent(calculateWinRate(summary.resultCounts))}
                        valueCaption={formatResultCounts(summary.resultCounts)}
                        onPress={() => onOpenCombo(summary.id)}
                    />
                ))}
            </Card>
        </Section>
    )
}
