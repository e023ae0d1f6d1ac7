import { type ReactElement, type ReactNode, useMemo, useState } from 'react'

import type { ButtonProps } from '@ripline/components/atoms/Button'
import FloatingButton from '@ripline/components/atoms/FloatingButton'
import NoResultsState from '@ripline/components/molecules/NoResultsState'
import type { SheetOption } from '@ripline/components/molecules/OptionSheet'
import Screen from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SearchBar from '@ripline/components/molecules/SearchBar'
import SkeletonRows from '@ripline/components/molecules/SkeletonRows'
import SortButton from '@ripline/components/molecules/SortButton'
import VirtualList from '@ripline/components/molecules/VirtualList'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { useScrollReset } from '@ripline/hooks/useScrollReset'
import {
    selectIsFirstSyncBlocked,
    selectIsFirstSyncRunning,
} from '@ripline/store/sync/syncSelectors'

import OfflineBanner from './OfflineBanner'
import FirstSyncError from './profile/FirstSyncError'

interface SearchListScreenProps<Item, SortKey> {
    title: string
    items: readonly Item[]
    searchPlaceholder: string
    searchItems: (items: readonly Item[], query: string) => Item[]
    /** The first option is the initial order. */
    sortOptions: readonly [SheetOption<SortKey>, ...SheetOption<SortKey>[]]
    sortItems: (items: readonly Item[], sortKey: SortKey) => Item[]
    renderRow: (item: Item, position: { isFirst: boolean; isLast: boolean }) => ReactElement
    /** The floating button over the list. */
    addAction: Pick<ButtonProps, 'label' | 'onPress'>
    /** An `EmptyState`, shown while there are no items. */
    emptyState: ReactNode
}

/** A drawer screen that lists synced records with search and sort, in each of its states. */
export default function SearchListScreen<Item extends { id: string }, SortKey extends string>({
    title,
    items,
    searchPlaceholder,
    searchItems,
    sortOptions,
    sortItems,
    renderRow,
    addAction,
    emptyState,
}: SearchListScreenProps<Item, SortKey>) {
    const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning)
    const isFirstSyncBlocked = useAppSelector(selectIsFirstSyncBlocked)
    const refreshProps = usePullToRefresh()
    const [query, setQuery] = useState('')
    const [sortKey, setSortKey] = useState(sortOptions[0].value)
    const sortedItems = useMemo(() => sortItems(items, sortKey), [sortItems, items, sortKey])
    const rows = useMemo(() => searchItems(sortedItems, query), [searchItems, sortedItems, query])
    const listRef = useScrollReset<Item>([query, sortKey])
    const screenProps = { title, navigationButton: 'menu', banner: <OfflineBanner /> } as const

    if (items.length === 0) {
        return (
            <ScrollScreen {...screenProps} {...refreshProps}>
                {isFirstSyncBlocked && <FirstSyncError compact />}
                {isFirstSyncRunning ? <SkeletonRows /> : emptyState}
            </ScrollScreen>
        )
    }
    return (
        <Screen
            {...screenProps}
            actions={
                <SortButton
                    label="Sort"
                    options={sortOptions}
                    value={sortKey}
                    onChange={setSortKey}
                />
            }
            toolbar={
                <SearchBar placeholder={searchPlaceholder} value={query} onChangeText={setQuery} />
            }
        >
            <VirtualList
                {...refreshProps}
                ref={listRef}
                data={rows}
                keyExtractor={item => item.id}
                renderItem={({ item, index }) =>
                    renderRow(item, { isFirst: index === 0, isLast: index === rows.length - 1 })
                }
                ListEmptyComponent={
                    <NoResultsState
                        message="Check the spelling, or try a shorter search."
                        onClear={() => setQuery('')}
                    />
                }
                hasFloatingButton
            />
            <FloatingButton {...addAction} />
        </Screen>
    )
}
