import sortBy from 'lodash/sortBy'

import { getGenerationRank } from './catalogueOrder'
import type { CatalogueSearchIndex } from './catalogueSearch'

export interface CatalogueSeries {
    key: string
    generation: string
    name: string
    partIds: string[]
}

/** Newest generation first, then by name. */
export function listCatalogueSeries(index: CatalogueSearchIndex): CatalogueSeries[] {
    const seriesByKey = new Map<string, CatalogueSeries>()
    const parts = index.map(({ item }) => item).filter(part => part.series !== '')
    for (const { id, generation, series: name } of parts) {
        const key = `${generation}/${name}`
        const series = seriesByKey.get(key) ?? { key, generation, name, partIds: [] }
        series.partIds.push(id)
        seriesByKey.set(key, series)
    }
    return sortBy(
        [...seriesByKey.values()],
        [({ generation }) => getGenerationRank(generation), 'key'],
    )
}
