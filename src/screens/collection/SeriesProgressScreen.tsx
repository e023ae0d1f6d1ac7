import groupBy from 'lodash/groupBy'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import Card from '@ripline/components/atoms/Card'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import Section from '@ripline/components/molecules/Section'
import SeriesProgressRow from '@ripline/components/organisms/collection/SeriesProgressRow'
import type { SeriesProgress } from '@ripline/domain/collection/seriesProgress'
import { formatInteger, joinDetails } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectSeriesProgress } from '@ripline/store/collection/collectionSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

function formatTotalProgress(allSeries: SeriesProgress[]): string {
    const ownedCount = sumBy(allSeries, series => series.ownedCount)
    const totalCount = sumBy(allSeries, series => series.totalCount)
    return `${formatInteger(ownedCount)} of ${formatInteger(totalCount)}`
}

export default function SeriesProgressScreen({ navigation }: RootScreenProps<'SeriesProgress'>) {
    const seriesByGeneration = groupBy(
        useAppSelector(selectSeriesProgress),
        series => series.generation,
    )

    const renderRow = (progress: SeriesProgress, index: number) => {
        const missingCount = progress.totalCount - progress.ownedCount
        const openSeries = () =>
            navigation.navigate('AddFromCatalogue', {
                filters: {
                    series: [progress.name],
                    ownership: missingCount > 0 ? 'missing' : 'all',
                    generations: [progress.generation],
                },
            })
        return (
            <SeriesProgressRow
                key={progress.key}
                isFirst={index === 0}
                progress={progress}
                title={progress.name}
                subtitle={joinDetails([
                    formatTotalProgress([progress]),
                    missingCount > 0 ? `${formatInteger(missingCount)} missing` : 'Complete',
                ])}
                onPress={openSeries}
            />
        )
    }

    return (
        <ScrollScreen title="Series progress" navigationButton="back">
            {Object.entries(seriesByGeneration).map(([generation, allSeries]) => (
                <Section
                    key={generation}
                    title={`${generation} generation`}
                    detail={formatTotalProgress(allSeries)}
                >
                    <Card padded={false}>
                        {sortBy(allSeries, series => -series.ownedCount).map(renderRow)}
                    </Card>
                </Section>
            ))}
        </ScrollScreen>
    )
}
