import Button from '@ripline/components/atoms/Button'
import DeletedRecordScreen from '@ripline/components/molecules/DeletedRecordScreen'
import EmptyState from '@ripline/components/molecules/EmptyState'
import Screen from '@ripline/components/molecules/Screen'
import VirtualList from '@ripline/components/molecules/VirtualList'
import MatchRow from '@ripline/components/organisms/matches/MatchRow'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import OpponentMenu from '@ripline/components/organisms/opponents/OpponentMenu'
import OpponentOverview from '@ripline/components/organisms/opponents/OpponentOverview'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { selectOpponentMatches } from '@ripline/store/analysis/analysisSelectors'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import type { RootScreenProps } from '@ripline/types/navigation'

export default function OpponentDetailScreen({
    navigation,
    route,
}: RootScreenProps<'OpponentDetail'>) {
    const { opponentId } = route.params
    const opponent = useAppSelector(state => selectRecordById(state, 'opponents', opponentId))
    const matches = useAppSelector(state => selectOpponentMatches(state, opponentId))
    const refreshProps = usePullToRefresh()
    if (!opponent) {
        return <DeletedRecordScreen title="Deleted opponent" message="Their matches are kept." />
    }
    return (
        <Screen
            title={opponent.name}
            navigationButton="back"
            actions={<OpponentMenu opponent={opponent} />}
            banner={<OfflineBanner />}
            footer={
                <Button
                    label={`Log match against ${opponent.name}`}
                    onPress={() => navigation.navigate('MatchEditor', { opponentId })}
                />
            }
        >
            <VirtualList
                {...refreshProps}
                data={matches}
                keyExtractor={match => match.id}
                renderItem={({ item, index }) => (
                    <MatchRow
                        match={item}
                        titleField="date"
                        showsNotes
                        isFirst={index === 0}
                        isLast={index === matches.length - 1}
                    />
                )}
                ListHeaderComponent={<OpponentOverview opponent={opponent} />}
                ListEmptyComponent={
                    <EmptyState
                        icon="sword-cross"
                        iconColor="textMuted"
                        title="No matches yet"
                        message="Log one to see what they play and your best combo against them."
                    />
                }
            />
        </Screen>
    )
}
