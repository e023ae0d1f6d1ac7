import { useNavigation } from '@react-navigation/native'
import maxBy from 'lodash/maxBy'

import { formatSeriesProgress } from '@ripline/domain/collection/seriesProgress'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectSeriesProgress } from '@ripline/store/collection/collectionSelectors'

import SeriesProgressRow from './SeriesProgressRow'

/** Shows the series with the most owned parts. Renders nothing without an owned catalogue part. */
export default function SeriesProgressCard() {
    const navigation = useNavigation()
    const progress = maxBy(useAppSelector(selectSeriesProgress), series => series.ownedCount)
    if (!progress || progress.ownedCount === 0) {
        return null
    }
    return (
        <SeriesProgressRow
            isFirst
            isLast
            progress={progress}
            title={formatSeriesProgress(progress)}
            subtitle="See what you are missing"
            onPress={() => navigation.navigate('SeriesProgress')}
        />
    )
}
