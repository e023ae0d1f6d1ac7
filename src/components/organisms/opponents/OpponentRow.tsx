import Avatar from '@ripline/components/atoms/Avatar'
import Icon from '@ripline/components/atoms/Icon'
import SyncMark from '@ripline/components/atoms/SyncMark'
import ListRow, { type ListRowProps } from '@ripline/components/molecules/ListRow'
import { getRecordColor } from '@ripline/components/organisms/analysis/recordDisplay'
import { formatDay } from '@ripline/domain/dates'
import { formatMatchCount, joinDetails } from '@ripline/domain/format'
import { formatResultCounts } from '@ripline/domain/matches/resultCounts'
import type { OpponentSummary } from '@ripline/domain/opponents/opponentSummary'

interface OpponentRowProps extends Pick<ListRowProps, 'isFirst' | 'isLast' | 'onPress'> {
    summary: OpponentSummary
}

export default function OpponentRow({ summary, ...rowProps }: OpponentRowProps) {
    const { opponent, matchCount, resultCounts, lastMatch } = summary
    return (
        <ListRow
            {...rowProps}
            leading={<Avatar name={opponent.name} />}
            title={opponent.name}
            badge={
                <>
                    {opponent.analysis !== '' && <Icon name="note-text-outline" size={16} />}
                    <SyncMark synced={opponent.synced} rejection={opponent.rejection} />
                </>
            }
            subtitle={
                lastMatch
                    ? joinDetails([formatDay(lastMatch.date), formatMatchCount(matchCount)])
                    : 'Not played yet'
            }
            value={lastMatch ? formatResultCounts(resultCounts) : undefined}
            valueColor={getRecordColor(resultCounts)}
        />
    )
}
