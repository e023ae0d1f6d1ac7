import IconButton from '@ripline/components/atoms/IconButton'
import Screen, { type ScreenProps } from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import { useDisclosure } from '@ripline/hooks/useDisclosure'

import CatalogueFilterSheet from './CatalogueFilterSheet'
import CatalogueList, { type CatalogueListProps } from './CatalogueList'
import CatalogueSortSheet from './CatalogueSortSheet'
import CatalogueToolbar from './CatalogueToolbar'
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

    if (query.isCatalogueEmpty) {
        return (
            <ScrollScreen {...headerProps}>
                <CatalogueUnavailableState />
            </ScrollScreen>
        )
    }

    return (
        <Screen
            {...headerProps}
            actions={<IconButton icon="sort" label="Sort" onPress={sortSheet.open} />}
            banner={<OfflineBanner />}
            toolbar={<CatalogueToolbar query={query} onOpenFilters={filterSheet.open} />}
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
                sort={query.sort}
                onChange={query.setSort}
                onClose={sortSheet.close}
            />
        </Screen>
    )
}
