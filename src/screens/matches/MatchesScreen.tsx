import { useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import FloatingButton from '@ripline/components/atoms/FloatingButton'
import IconButton from '@ripline/components/atoms/IconButton'
import EmptyState from '@ripline/components/molecules/EmptyState'
import NoResultsState from '@ripline/components/molecules/NoResultsState'
import Screen from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SearchBar from '@ripline/components/molecules/SearchBar'
import SkeletonRows from '@ripline/components/molecules/SkeletonRows'
import MatchFilterChips from '@ripline/components/organisms/matches/MatchFilterChips'
import MatchList from '@ripline/components/organisms/matches/MatchList'
import MatchSummaryCard from '@ripline/components/organisms/matches/MatchSummaryCard'
import UnfinishedMatchRow from '@ripline/components/organisms/matches/UnfinishedMatchRow'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import FirstSyncError from '@ripline/components/organisms/profile/FirstSyncError'
import { filterMatches, searchMatches } from '@ripline/domain/matches/matchFilters'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { selectUnfinishedMatch } from '@ripline/store/matches/matchEditorSelectors'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { selectOpponentsById } from '@ripline/store/opponents/opponentSelectors'
import {
    selectIsFirstSyncBlocked,
    selectIsFirstSyncRunning,
} from '@ripline/store/sync/syncSelectors'
import { spacing } from '@ripline/theme'
import type { HomeScreenProps } from '@ripline/types/navigation'

export default function MatchesScreen({ navigation, route }: HomeScreenProps<'Matches'>) {
    const allMatches = useAppSelector(selectMatches)
    const opponentsById = useAppSelector(selectOpponentsById)
    const unfinishedMatch = useAppSelector(selectUnfinishedMatch)
    const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning)
    const isFirstSyncBlocked = useAppSelector(selectIsFirstSyncBlocked)
    const pullToRefresh = usePullToRefresh()
    // Null while the search bar is closed.
    const [searchText, setSearchText] = useState<string | null>(null)
    const query = useDeferredValue(searchText?.trim() ?? '')
    const filters = useMemo(() => route.params ?? {}, [route.params])
    const matches = useMemo(
        () => searchMatches(filterMatches(allMatches, filters), opponentsById, query),
        [allMatches, filters, opponentsById, query],
    )

    const logMatch = () => navigation.navigate('MatchEditor')
    const clearFilters = () => {
        setSearchText(null)
        navigation.replaceParams({})
    }
    const screenProps = {
        title: 'Matches',
        navigationButton: 'menu' as const,
        banner: <OfflineBanner />,
    }
    const unfinishedMatchRow = unfinishedMatch && (
        <UnfinishedMatchRow
            draft={unfinishedMatch}
            onPress={() => navigation.navigate('MatchEditor', { shouldResume: true })}
        />
    )

    if (allMatches.length === 0) {
        return (
            <ScrollScreen {...screenProps} {...pullToRefresh}>
                {unfinishedMatchRow}
                {isFirstSyncBlocked && <FirstSyncError compact />}
                {isFirstSyncRunning ? (
                    <SkeletonRows label="Loading matches" />
                ) : (
                    <EmptyState
                        title="No matches yet"
                        message="Log each match to learn which combos win, and against whom."
                        action={{ label: 'Log match', onPress: logMatch }}
                    />
                )}
            </ScrollScreen>
        )
    }
    return (
        <Screen
            {...screenProps}
            actions={
                <IconButton
                    icon={searchText === null ? 'magnify' : 'close'}
                    label={searchText === null ? 'Search matches' : 'Close search'}
                    onPress={() => setSearchText(searchText === null ? '' : null)}
                />
            }
            toolbar={
                <>
                    {searchText !== null && (
                        <SearchBar
                            autoFocus
                            placeholder="Search notes and names"
                            value={searchText}
                            onChangeText={setSearchText}
                        />
                    )}
                    <MatchFilterChips filters={filters} onChange={navigation.setParams} />
                </>
            }
        >
            <MatchList
                matches={matches}
                filters={filters}
                query={query}
                header={
                    <View style={styles.listHeader}>
                        {unfinishedMatchRow}
                        {matches.length > 0 && (
                            <MatchSummaryCard matches={matches} comboId={filters.comboId} />
                        )}
                    </View>
                }
                emptyState={<NoResultsState title="No matches found" onClear={clearFilters} />}
            />
            <FloatingButton label="Log match" onPress={logMatch} />
        </Screen>
    )
}

const styles = StyleSheet.create({
    listHeader: { gap: spacing.md },
})
