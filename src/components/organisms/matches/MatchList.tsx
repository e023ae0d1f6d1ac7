import { type ReactElement, useMemo } from 'react'

import SectionHeader from '@ripline/components/molecules/SectionHeader'
import VirtualList from '@ripline/components/molecules/VirtualList'
import { formatDay } from '@ripline/domain/dates'
import { joinDetails } from '@ripline/domain/format'
import type { MatchFilters } from '@ripline/domain/matches/matchFilters'
import { buildMatchListItems, type MatchListItem } from '@ripline/domain/matches/matchGroups'
import { formatResultCounts } from '@ripline/domain/matches/resultCounts'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { useScrollReset } from '@ripline/hooks/useScrollReset'
import type { Local, Match } from '@ripline/types/records'

import MatchRow from './MatchRow'

interface MatchListProps {
    /** Newest first. */
    matches: readonly Local<Match>[]
    /** The filters and the search text behind `matches`. A change returns the list to its top. */
    filters: MatchFilters
    query: string
    header: ReactElement
    emptyState: ReactElement
}

/** Matches grouped by day and event, each group with its record. */
export default function MatchList({ matches, filters, query, header, emptyState }: MatchListProps) {
    const items = useMemo(() => buildMatchListItems(matches), [matches])
    const pullToRefresh = usePullToRefresh()
    const listRef = useScrollReset<MatchListItem>([filters, query])
    const renderItem = ({ item }: { item: MatchListItem }) =>
        item.type === 'header' ? (
            <SectionHeader
                title={joinDetails([formatDay(item.group.date), item.group.eventName])}
                detail={formatResultCounts(item.group.resultCounts)}
            />
        ) : (
            <MatchRow
                match={item.match}
                showsNotes={query !== ''}
                isFirst={item.isFirst}
                isLast={item.isLast}
            />
        )
    return (
        <VirtualList
            data={items}
            keyExtractor={item => item.key}
            getItemType={item => item.type}
            renderItem={renderItem}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            hasFloatingButton
            ref={listRef}
            {...pullToRefresh}
        />
    )
}
