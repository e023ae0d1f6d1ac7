import type { ListRenderItem } from '@shopify/flash-list'
import { useCallback } from 'react'

import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import NoResultsState from '@ripline/components/molecules/NoResultsState'
import SectionHeader from '@ripline/components/molecules/SectionHeader'
import VirtualList from '@ripline/components/molecules/VirtualList'
import type { CollectionListItem } from '@ripline/domain/collection/collectionList'
import { formatCount } from '@ripline/domain/format'
import { PART_TYPE_LABELS } from '@ripline/domain/partTypes'
import type { CollectionQuery } from '@ripline/hooks/collection/useCollectionQuery'
import { usePartDeletion } from '@ripline/hooks/collection/usePartDeletion'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { useScrollReset } from '@ripline/hooks/useScrollReset'

import CollectionPartRow from './CollectionPartRow'
import SeriesProgressCard from './SeriesProgressCard'

interface CollectionListProps {
    query: CollectionQuery
}

const getItemKey = (item: CollectionListItem) => item.key
const getItemKind = (item: CollectionListItem) => item.kind

export default function CollectionList({ query }: CollectionListProps) {
    const { items, searchText, type, sort } = query
    const refreshProps = usePullToRefresh()
    const listRef = useScrollReset<CollectionListItem>([searchText, type, sort])
    const { requestDeletion, warningDialogProps } = usePartDeletion()
    const renderItem = useCallback<ListRenderItem<CollectionListItem>>(
        ({ item }) =>
            item.kind === 'header' ? (
                <SectionHeader
                    title={PART_TYPE_LABELS[item.type].plural}
                    detail={formatCount(item.partCount, 'part')}
                />
            ) : (
                <CollectionPartRow
                    entry={item.entry}
                    isFirst={item.isFirst}
                    isLast={item.isLast}
                    onDelete={requestDeletion}
                />
            ),
        [requestDeletion],
    )
    const clearCriteria = () => {
        query.setSearchText('')
        query.setType(null)
    }
    return (
        <>
            <VirtualList
                {...refreshProps}
                ref={listRef}
                data={items}
                keyExtractor={getItemKey}
                getItemType={getItemKind}
                renderItem={renderItem}
                ListHeaderComponent={
                    searchText === '' && type === null ? <SeriesProgressCard /> : null
                }
                ListEmptyComponent={<NoResultsState onClear={clearCriteria} />}
                hasFloatingButton
            />
            <ConfirmDialog {...warningDialogProps} />
        </>
    )
}
