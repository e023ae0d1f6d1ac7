import EmptyState from '@ripline/components/molecules/EmptyState'
import OpponentNameDialog from '@ripline/components/organisms/opponents/OpponentNameDialog'
import OpponentRow from '@ripline/components/organisms/opponents/OpponentRow'
import SearchListScreen from '@ripline/components/organisms/SearchListScreen'
import { searchOpponents, sortOpponents } from '@ripline/domain/opponents/opponentList'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { useSave } from '@ripline/hooks/useSave'
import { selectOpponentSummaries } from '@ripline/store/opponents/opponentSelectors'
import { addOpponent } from '@ripline/store/opponents/opponentThunks'
import type { HomeScreenProps } from '@ripline/types/navigation'

const SORT_OPTIONS = [
    { value: 'lastPlayed', label: 'Last played' },
    { value: 'mostPlayed', label: 'Most played' },
    { value: 'toughest', label: 'Toughest' },
    { value: 'name', label: 'Name' },
] as const

export default function OpponentsScreen({ navigation }: HomeScreenProps<'Opponents'>) {
    const summaries = useAppSelector(selectOpponentSummaries)
    const addDialog = useDisclosure()
    const save = useSave()
    const addAction = { label: 'Add opponent', onPress: addDialog.open }

    const openOpponent = ({ id }: { id: string }) => {
        addDialog.close()
        navigation.navigate('OpponentDetail', { opponentId: id })
    }
    const addAndOpen = async (name: string) => {
        const outcome = await save(addOpponent(name))
        if (outcome.isSaved) {
            openOpponent(outcome.result)
        }
    }

    return (
        <>
            <SearchListScreen
                title="Opponents"
                items={summaries}
                searchPlaceholder="Search by name"
                searchItems={searchOpponents}
                sortOptions={SORT_OPTIONS}
                sortItems={sortOpponents}
                renderRow={(summary, position) => (
                    <OpponentRow
                        {...position}
                        summary={summary}
                        onPress={() => openOpponent(summary)}
                    />
                )}
                addAction={addAction}
                emptyState={
                    <EmptyState
                        icon="account-search-outline"
                        title="No opponents yet"
                        message="Everyone you play appears here. Add someone now to keep scouting notes."
                        action={{ ...addAction, icon: 'plus' }}
                        secondaryAction={{
                            label: 'Log match',
                            onPress: () => navigation.navigate('MatchEditor'),
                        }}
                    />
                }
            />
            {addDialog.isOpen && (
                <OpponentNameDialog
                    title="New opponent"
                    confirmLabel="Add"
                    onConfirm={addAndOpen}
                    duplicateAction={{ label: 'Open opponent', onPress: openOpponent }}
                    onCancel={addDialog.close}
                />
            )}
        </>
    )
}
