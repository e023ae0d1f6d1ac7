import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import IconButton from '@ripline/components/atoms/IconButton'
import Screen, { type ScreenProps } from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SearchBar from '@ripline/components/molecules/SearchBar'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import { listActiveFilters } from '@ripline/domain/catalogue/catalogueFilters'
import { DEFAULT_SORT } from '@ripline/domain/catalogue/catalogueSort'
import { useDisclosure } from '@ripline/hooks/useDisclosure'

import CatalogueFilterSheet from './CatalogueFilterSheet'
import CatalogueList, { type CatalogueListProps } from './CatalogueList'
import CatalogueSortSheet, { SORT_OPTIONS } from './CatalogueSortSheet'
import CatalogueUnavailableState from './CatalogueUnavailableState'

interface CatalogueBrowserProps
    extends CatalogueListProps,
        Pick<ScreenProps, 'title' | 'navigationButton' | 'footer'> {}

/** The frame of a screen that lists the catalogue: search, filters, sort and loading states. */
export default function CatalogueBrowser({
    query,
    controlLabel,
    renderItem,
    footer,
    ...headerProps
}: CatalogueBrowserProps) {
    const filterSheet = useDisclosure()
    const sortSheet = useDisclosure()
    const { sort } = query
    const activeFilters = listActiveFilters(query.filters)
    const isDefaultSort =
        sort.attribute === DEFAULT_SORT.attribute && sort.direction === DEFAULT_SORT.direction

    if (query.isCatalogueEmpty) {
        return (
            <ScrollScreen {...headerProps}>
                <CatalogueUnavailableState />
            </ScrollScreen>
        )
    }

    const toolbar = (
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
                    onPress={filterSheet.open}
                />
                {activeFilters.map(({ key, label, removal }) => (
                    <Chip
                        key={key}
                        variant="removable"
                        label={label}
                        onPress={() => query.changeFilters(removal)}
                    />
                ))}
                {!isDefaultSort && (
                    <Chip
                        icon={sort.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
                        label={SORT_OPTIONS[sort.attribute].label}
                        accessibilityLabel={`Sorted by ${SORT_OPTIONS[sort.attribute].label}, ${
                            SORT_OPTIONS[sort.attribute].directionLabels[sort.direction]
                        }`}
                        onPress={sortSheet.open}
                    />
                )}
            </ChipRow>
        </>
    )
    return (
        <Screen
            {...headerProps}
            actions={<IconButton icon="sort" label="Sort parts" onPress={sortSheet.open} />}
            banner={<OfflineBanner />}
            toolbar={toolbar}
            footer={footer}
        >
            <CatalogueList query={query} controlLabel={controlLabel} renderItem={renderItem} />
            <CatalogueFilterSheet
                visible={filterSheet.isOpen}
                filters={query.filters}
                resultCount={query.parts.length}
                onChange={query.changeFilters}
                onClose={filterSheet.close}
            />
            <CatalogueSortSheet
                visible={sortSheet.isOpen}
                sort={sort}
                onChange={query.setSort}
                onClose={sortSheet.close}
            />
        </Screen>
    )
}
