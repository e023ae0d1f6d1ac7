import isEqual from 'lodash/isEqual'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import SearchBar from '@ripline/components/molecules/SearchBar'
import { listActiveFilters } from '@ripline/domain/catalogue/catalogueFilters'
import { DEFAULT_SORT, reverseDirection } from '@ripline/domain/catalogue/catalogueSort'
import { PART_TYPE_LABELS, PART_TYPES } from '@ripline/domain/partTypes'
import type { CatalogueQuery } from '@ripline/hooks/catalogue/useCatalogueQuery'

import { SORT_OPTIONS } from './CatalogueSortSheet'

interface CatalogueToolbarProps {
    query: CatalogueQuery
    onOpenFilters: () => void
}

export default function CatalogueToolbar({ query, onOpenFilters }: CatalogueToolbarProps) {
    const { sort } = query
    const sortOption = SORT_OPTIONS[sort.attribute]
    const activeFilters = listActiveFilters(query.filters)
    const shortcutTypes = activeFilters.length === 0 ? PART_TYPES : []
    return (
        <>
            <SearchBar
                placeholder="Search by name or code"
                value={query.searchText}
                onChangeText={query.setSearchText}
            />
            <ChipRow>
                <Chip
                    icon="tune-variant"
                    label={
                        activeFilters.length > 0 ? `Filters · ${activeFilters.length}` : 'Filters'
                    }
                    onPress={onOpenFilters}
                />
                {!isEqual(sort, DEFAULT_SORT) && (
                    <Chip
                        icon={sort.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
                        label={sortOption.label}
                        accessibilityLabel={`${sortOption.label}, ${
                            sortOption.directionLabels[sort.direction]
                        }. Reverse the order`}
                        onPress={() =>
                            query.setSort({ ...sort, direction: reverseDirection(sort.direction) })
                        }
                    />
                )}
                {activeFilters.map(({ key, label, removal }) => (
                    <Chip
                        key={key}
                        variant="removable"
                        label={label}
                        onPress={() => query.changeFilters(removal)}
                    />
                ))}
                {shortcutTypes.map(type => (
                    <Chip
                        key={type}
                        label={PART_TYPE_LABELS[type].plural}
                        onPress={() => query.changeFilters({ types: [type] })}
                    />
                ))}
            </ChipRow>
        </>
    )
}
