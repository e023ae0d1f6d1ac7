import type { CatalogueSeries } from '@ripline/domain/catalogue/catalogueSeries'
import { formatCount, formatInteger } from '@ripline/domain/format'

export interface SeriesProgress extends CatalogueSeries {
    /** Distinct parts, whatever their quantities. */
    ownedCount: number
    totalCount: number
}

export function calculateSeriesProgress(
    allSeries: readonly CatalogueSeries[],
    ownedQuantities: ReadonlyMap<string, number>,
): SeriesProgress[] {
    return allSeries.map(series => ({
        ...series,
        ownedCount: series.partIds.filter(partId => ownedQuantities.has(partId)).length,
        totalCount: series.partIds.length,
    }))
}

/** Formats "31 of 117 Basic Line parts". */
export function formatSeriesProgress({ name, ownedCount, totalCount }: SeriesProgress): string {
    return `${formatInteger(ownedCount)} of ${formatCount(totalCount, `${name} part`)}`
}
