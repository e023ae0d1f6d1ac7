import { useCallback } from 'react'

import EmptyState from '@ripline/components/molecules/EmptyState'
import ComboCard from '@ripline/components/organisms/combos/ComboCard'
import SearchListScreen from '@ripline/components/organisms/SearchListScreen'
import { sortCombos } from '@ripline/domain/combos/comboOrder'
import { searchCombos } from '@ripline/domain/combos/comboSearch'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectComboSummaries } from '@ripline/store/combos/comboSelectors'
import type { HomeScreenProps } from '@ripline/types/navigation'

const SORT_OPTIONS = [
    { value: 'newest', label: 'Newest', description: 'Most recently built' },
    { value: 'best', label: 'Best', description: 'Win rate, allowing for few matches' },
    { value: 'mostUsed', label: 'Most used', description: 'Matches plus launches' },
] as const

export default function CombosScreen({ navigation }: HomeScreenProps<'Combos'>) {
    const summaries = useAppSelector(selectComboSummaries)
    const openCombo = useCallback(
        (comboId: string) => navigation.navigate('ComboEditor', { comboId }),
        [navigation],
    )
    const addAction = { label: 'New combo', onPress: () => navigation.navigate('ComboEditor') }
    return (
        <SearchListScreen
            title="Combos"
            items={summaries}
            searchPlaceholder="Search by combo or part"
            searchItems={searchCombos}
            sortOptions={SORT_OPTIONS}
            sortItems={sortCombos}
            renderRow={summary => <ComboCard summary={summary} onPress={openCombo} />}
            addAction={addAction}
            emptyState={
                <EmptyState
                    title="No combos yet"
                    message="Put your parts together, and find out which build wins most."
                    action={{ ...addAction, icon: 'plus' }}
                />
            }
        />
    )
}
