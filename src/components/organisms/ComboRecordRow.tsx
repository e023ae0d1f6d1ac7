import Badge from '@ripline/components/atoms/Badge'
import SyncMark from '@ripline/components/atoms/SyncMark'
import ComboPicture from '@ripline/components/molecules/ComboPicture'
import ListRow, { type ListRowProps } from '@ripline/components/molecules/ListRow'
import type { ComboSummary } from '@ripline/domain/combos/comboSummary'
import {
    formatLaunchCount,
    formatMatchCount,
    formatPercent,
    joinDetails,
} from '@ripline/domain/format'
import { calculateWinRate, formatResultCounts } from '@ripline/domain/matches/resultCounts'

interface ComboRecordRowProps extends Pick<ListRowProps, 'isFirst' | 'isLast' | 'onPress'> {
    summary: ComboSummary
}

export default function ComboRecordRow({ summary, ...rowProps }: ComboRecordRowProps) {
    return (
        <ListRow
            {...rowProps}
            leading={<ComboPicture combo={summary} />}
            title={summary.combo.name}
            badge={
                <>
                    {summary.isIncomplete && <Badge label="Incomplete" color="warning" />}
                    <SyncMark {...summary.combo} />
                </>
            }
            subtitle={joinDetails([
                formatMatchCount(summary.matchCount),
                formatLaunchCount(summary.launchTotals.count),
            ])}
            value={formatPercent(calculateWinRate(summary.resultCounts))}
            valueCaption={formatResultCounts(summary.resultCounts)}
        />
    )
}
