import Button from '@ripline/components/atoms/Button'
import FloatingButton from '@ripline/components/atoms/FloatingButton'
import EmptyState from '@ripline/components/molecules/EmptyState'
import OptionSheet, { type SheetOption } from '@ripline/components/molecules/OptionSheet'
import Screen from '@ripline/components/molecules/Screen'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import SkeletonRows from '@ripline/components/molecules/SkeletonRows'
import SortButton from '@ripline/components/molecules/SortButton'
import CollectionBanner from '@ripline/components/organisms/collection/CollectionBanner'
import CollectionList from '@ripline/components/organisms/collection/CollectionList'
import CollectionToolbar from '@ripline/components/organisms/collection/CollectionToolbar'
import type { CollectionSort } from '@ripline/domain/collection/collectionList'
import { useCollectionQuery } from '@ripline/hooks/collection/useCollectionQuery'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { usePullToRefresh } from '@ripline/hooks/usePullToRefresh'
import { selectIsFirstSyncRunning } from '@ripline/store/sync/syncSelectors'
import type { HomeScreenProps } from '@ripline/types/navigation'

const SORT_OPTIONS: SheetOption<CollectionSort>[] = [
    { value: 'name', label: 'Name', description: 'A to Z' },
    { value: 'newest', label: 'Newest', description: 'Most recently added first' },
    { value: 'weight', label: 'Weight', description: 'Heaviest first' },
    { value: 'use', label: 'Most used', description: 'By the matches and launches of its combos' },
]

const ADD_OPTIONS: SheetOption<'AddFromCatalogue' | 'AddByProduct' | 'CustomPart'>[] = [
    {
        value: 'AddFromCatalogue',
        icon: 'book-open-outline',
        label: 'From the Catalogue',
        description: 'Pick as many parts as you like',
    },
    {
        value: 'AddByProduct',
        icon: 'package-variant-closed',
        label: 'By product',
        description: 'Everything in a box, by its code or name',
    },
    {
        value: 'CustomPart',
        icon: 'pencil-plus-outline',
        label: 'Add custom part',
        description: 'For a part that the Catalogue is missing',
    },
]

export default function CollectionScreen({ navigation }: HomeScreenProps<'Collection'>) {
    const query = useCollectionQuery()
    const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning)
    const refreshProps = usePullToRefresh()
    const addSheet = useDisclosure()
    const frameProps = {
        title: 'Collection',
        navigationButton: 'menu',
        banner: <CollectionBanner />,
    } as const

    if (query.entries.length === 0) {
        return (
            <ScrollScreen {...frameProps} {...refreshProps}>
                {isFirstSyncRunning ? (
                    <SkeletonRows label="Loading your parts" />
                ) : (
                    <EmptyState
                        title="No parts yet"
                        message="Add the parts you own, then build combos from them."
                        action={{
                            label: 'Browse the Catalogue',
                            onPress: () => navigation.navigate('Catalogue'),
                        }}
                        secondaryAction={{
                            label: 'Add by product',
                            onPress: () => navigation.navigate('AddByProduct'),
                        }}
                    >
                        <Button
                            variant="secondary"
                            label="Add custom part"
                            onPress={() => navigation.navigate('CustomPart')}
                        />
                    </EmptyState>
                )}
            </ScrollScreen>
        )
    }
    return (
        <Screen
            {...frameProps}
            actions={
                <SortButton
                    label="Sort"
                    options={SORT_OPTIONS}
                    value={query.sort}
                    onChange={query.setSort}
                />
            }
            toolbar={<CollectionToolbar query={query} />}
        >
            <CollectionList query={query} />
            <FloatingButton label="Add parts" onPress={addSheet.open} />
            <OptionSheet
                visible={addSheet.isOpen}
                title="Add parts"
                options={ADD_OPTIONS}
                onSelect={routeName => navigation.navigate(routeName)}
                onClose={addSheet.close}
            />
        </Screen>
    )
}
