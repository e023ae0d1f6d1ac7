import type { ListRenderItem } from '@shopify/flash-list'

import NoResultsState from '@ripline/components/molecules/NoResultsState'
import SectionHeader from '@ripline/components/molecules/SectionHeader'
import VirtualList from '@ripline/components/molecules/VirtualList'
import { EMPTY_FILTERS } from '@ripline/domain/catalogue/catalogueFilters'
import { formatCount } from '@ripline/domain/format'
import type { CatalogueQuery } from '@ripline/hooks/catalogue/useCatalogueQuery'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { useScrollReset } from '@ripline/hooks/useScrollReset'
import { refreshCatalogue } from '@ripline/store/catalogue/catalogueThunks'
import type { CatalogPart } from '@ripline/types/records'

export interface CatalogueListProps {
    query: CatalogueQuery
    /** The heading over the rows' controls. */
    controlLabel: string
    /** Memoize it, so that a keystroke does not render the rows. */
    renderItem: ListRenderItem<CatalogPart>
}

const getPartId = (part: CatalogPart) => part.id

export default function CatalogueList({ query, controlLabel, renderItem }: CatalogueListProps) {
    const { parts, searchText, filters, sort } = query
    const refreshProps = usePullToRefresh(refreshCatalogue)
    const listRef = useScrollReset<CatalogPart>([searchText, filters, sort])
    const clearCriteria = () => {
        query.setSearchText('')
        query.changeFilters(EMPTY_FILTERS)
    }
    return (
        <VirtualList
            {...refreshProps}
            ref={listRef}
            data={parts}
            keyExtractor={getPartId}
            renderItem={renderItem}
            ListHeaderComponent={
                parts.length > 0 ? (
                    <SectionHeader
                        title={formatCount(parts.length, 'part')}
                        detail={controlLabel}
                    />
                ) : null
            }
            ListEmptyComponent={<NoResultsState onClear={clearCriteria} />}
        />
    )
}
