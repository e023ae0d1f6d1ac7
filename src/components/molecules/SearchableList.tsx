import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon from '@ripline/components/atoms/Icon'
import { useScrollReset } from '@ripline/hooks/useScrollReset'
import { spacing } from '@ripline/theme'

import EmptyState from './EmptyState'
import ListRow from './ListRow'
import SearchBar from './SearchBar'
import VirtualList from './VirtualList'

export interface SearchableListProps<Item> {
    searchPlaceholder: string
    /** Returns the items for the trimmed search text. Memoize it when the source is large. */
    getItems: (query: string) => readonly Item[]
    keyExtractor: (item: Item) => string
    /** `position` holds the `isFirst` and `isLast` props of a `ListRow`. */
    renderRow: (item: Item, position: { isFirst: boolean; isLast: boolean }) => ReactElement
    /** Adds a row that creates an item from the search text. */
    onCreate?: (query: string) => void
    /** Returns the title of that row, or null to omit it, as for an existing name. */
    getCreateLabel?: (query: string) => string | null
    /** Shown when there are no items and no search text. */
    emptyMessage?: string
    maxQueryLength?: number
    autoFocus?: boolean
    /** Content above the rows, which scrolls with them. */
    header?: ReactNode
}

export default function SearchableList<Item>({
    searchPlaceholder,
    getItems,
    keyExtractor,
    renderRow,
    onCreate,
    getCreateLabel = query => `Create “${query}”`,
    emptyMessage,
    maxQueryLength,
    autoFocus,
    header,
}: SearchableListProps<Item>) {
    const [searchText, setSearchText] = useState('')
    const query = searchText.trim()
    const listRef = useScrollReset<Item>([query])
    const items = useMemo(() => getItems(query), [getItems, query])
    const createLabel = onCreate && query !== '' ? getCreateLabel(query) : null
    const emptyState =
        query === '' ? (
            <EmptyState
                icon="tray"
                iconColor="textMuted"
                title="Nothing here yet"
                message={emptyMessage}
            />
        ) : (
            <EmptyState
                icon="magnify"
                iconColor="textMuted"
                title="Nothing found"
                message="Check the spelling, or try a shorter search."
            />
        )
    return (
        <View style={styles.container}>
            <View style={styles.controls}>
                <SearchBar
                    placeholder={searchPlaceholder}
                    value={searchText}
                    onChangeText={setSearchText}
                    maxLength={maxQueryLength}
                    autoFocus={autoFocus}
                />
                {createLabel !== null && (
                    <ListRow
                        isFirst
                        isLast
                        title={createLabel}
                        titleColor="accent"
                        leading={<Icon name="plus" color="accent" />}
                        onPress={() => onCreate?.(query)}
                    />
                )}
            </View>
            <VirtualList
                ref={listRef}
                data={items}
                keyExtractor={keyExtractor}
                renderItem={({ item, index }) =>
                    renderRow(item, { isFirst: index === 0, isLast: index === items.length - 1 })
                }
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListEmptyComponent={createLabel === null ? emptyState : null}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    header: { gap: spacing.md, paddingBottom: spacing.md },
})
