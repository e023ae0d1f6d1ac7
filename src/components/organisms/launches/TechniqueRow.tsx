import Badge from '@ripline/components/atoms/Badge'
import ListRow, { type ListRowProps } from '@ripline/components/molecules/ListRow'
import { formatInteger, formatLaunchCount, joinDetails } from '@ripline/domain/format'
import type { TechniqueComparison } from '@ripline/domain/launches/techniques'

interface TechniqueRowProps extends Pick<ListRowProps, 'isFirst' | 'isLast'> {
    technique: TechniqueComparison
}

export default function TechniqueRow({ technique, ...rowProps }: TechniqueRowProps) {
    const { label, statistics, isMostConsistent } = technique
    return (
        <ListRow
            {...rowProps}
            title={label || 'No technique'}
            titleColor={label ? 'text' : 'textMuted'}
            badge={isMostConsistent && <Badge label="Most consistent" color="success" />}
            subtitle={joinDetails([
                formatLaunchCount(statistics.count),
                `mean\u00a0${formatInteger(statistics.meanRpm)}`,
                `best\u00a0${formatInteger(statistics.bestRpm)}`,
            ])}
            value={formatInteger(statistics.consistency)}
        />
    )
}
