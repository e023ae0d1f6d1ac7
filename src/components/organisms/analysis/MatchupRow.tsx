import IconTile from '@ripline/components/atoms/IconTile'
import ListRow, { type ListRowProps } from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import { getPrimaryRecord, type Matchup } from '@ripline/domain/analysis/matchups'
import { formatInteger, formatMatchCount, joinDetails } from '@ripline/domain/format'
import { formatResultCounts, sumResultCounts } from '@ripline/domain/matches/resultCounts'

import { getRecordColor } from './recordDisplay'

interface MatchupRowProps extends Pick<ListRowProps, 'isFirst' | 'isLast'> {
    matchup: Matchup
    totalMatchCount: number
}

const PICTURE_SIZE = 40

export default function MatchupRow({ matchup, totalMatchCount, ...position }: MatchupRowProps) {
    const { name, catalogPart, matchCount, battleCounts } = matchup
    const { counts, unit } = getPrimaryRecord(matchup)
    const hasSecondaryRecord = unit === 'matches' && sumResultCounts(battleCounts) > 0
    return (
        <ListRow
            {...position}
            leading={
                catalogPart ? (
                    <PartPicture part={catalogPart} size={PICTURE_SIZE} />
                ) : (
                    <IconTile icon="help" />
                )
            }
            title={name}
            subtitle={joinDetails([
                `${formatInteger(matchCount)} of ${formatMatchCount(totalMatchCount)}`,
                hasSecondaryRecord && `battles\u00a0${formatResultCounts(battleCounts)}`,
            ])}
            value={formatResultCounts(counts)}
            valueColor={getRecordColor(counts)}
            valueCaption={unit === 'battles' ? 'battles' : undefined}
        />
    )
}
