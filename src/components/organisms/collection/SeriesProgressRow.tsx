import Icon from '@ripline/components/atoms/Icon'
import ProgressRing from '@ripline/components/atoms/ProgressRing'
import Text from '@ripline/components/atoms/Text'
import ListRow, { type ListRowProps } from '@ripline/components/molecules/ListRow'
import type { SeriesProgress } from '@ripline/domain/collection/seriesProgress'
import { formatPercent } from '@ripline/domain/format'

interface SeriesProgressRowProps
    extends Pick<ListRowProps, 'title' | 'subtitle' | 'isFirst' | 'isLast' | 'onPress'> {
    progress: SeriesProgress
}

export default function SeriesProgressRow({ progress, ...rowProps }: SeriesProgressRowProps) {
    const fraction = progress.ownedCount / progress.totalCount
    const isComplete = fraction === 1
    // Rounded down, so that only a complete series reads 100%.
    const percentText = formatPercent(Math.floor((progress.ownedCount * 100) / progress.totalCount))
    return (
        <ListRow
            {...rowProps}
            chevron
            leading={
                <ProgressRing
                    size={52}
                    strokeWidth={5}
                    fraction={fraction}
                    color={isComplete ? 'success' : 'accent'}
                    accessibilityLabel={percentText}
                >
                    {isComplete ? (
                        <Icon name="check" color="success" />
                    ) : (
                        <Text variant="numberSmall">{percentText}</Text>
                    )}
                </ProgressRing>
            }
        />
    )
}
