import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useMemo } from 'react'

import { listContentStyles } from '@ripline/components/molecules/Screen'
import SectionHeader from '@ripline/components/molecules/SectionHeader'
import { formatDay } from '@ripline/domain/dates'
import { joinDetails } from '@ripline/domain/format'
import { buildMatchListItems, type MatchListItem } from '@ripline/domain/matches/matchGroups'
import { formatResultCounts } from '@ripline/domain/matches/resultCounts'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import type { Local, Match } from '@ripline/types/records'

import MatchRow from './MatchRow'

interface MatchListProps {
    /** Newest first. */
    matches: readonly Local<Match>[]
    showsNotes: boolean
    header: ReactElement
    emptyState: ReactElement
}

// New matches and search results arrive at the top, where an anchored row would hide them.
const SCROLL_ANCHORING = { disabled: true }

/** Matches grouped by day and event, each group with its record. */
export default function MatchList({ matches, showsNotes, header, emptyState }: MatchListProps) {
    const items = useMemo(() => buildMatchListItems(matches), [matches])
    const pullToRefresh = usePullToRefresh()
    const renderItem = ({ item }: { item: MatchListItem }) =>
        item.type === 'header' ? (
            <SectionHeader
                title={joinDetails([formatDay(item.group.date), item.group.eventName])}
                detail={formatResultCounts(item.group.resultCounts)}
            />
        ) : (
            <MatchRow
                match={item.match}
                showsNotes={showsNotes}
                isFirst={item.isFirst}
                isLast={item.isLast}
            />
        )
    return (
        <FlashList
            data={items}
            keyExtractor={item => item.key}
            getItemType={item => item.type}
            renderItem={renderItem}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={listContentStyles.withFloatingButton}
            {...pullToRefresh}
        />
    )
}
