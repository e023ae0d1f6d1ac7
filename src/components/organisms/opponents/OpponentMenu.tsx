import { useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import IconButton from '@ripline/components/atoms/IconButton'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import OptionSheet from '@ripline/components/molecules/OptionSheet'
import PickerSheet from '@ripline/components/molecules/PickerSheet'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import { searchOpponents, sortOpponents } from '@ripline/domain/opponents/opponentList'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { selectOpponentSummaries } from '@ripline/store/opponents/opponentSelectors'
import { deleteOpponent, renameOpponent } from '@ripline/store/opponents/opponentThunks'
import type { Opponent } from '@ripline/types/records'

import OpponentNameDialog from './OpponentNameDialog'
import OpponentRow from './OpponentRow'

interface OpponentMenuProps {
    opponent: Opponent
}

const ACTIONS = [
    { value: 'rename', label: 'Rename', icon: 'pencil-outline' },
    {
        value: 'merge',
        label: 'Merge',
        description: 'Join two entries for the same person',
        icon: 'call-merge',
    },
    { value: 'delete', label: 'Delete', icon: 'trash-can-outline', destructive: true },
] as const

type OverlayName = 'menu' | (typeof ACTIONS)[number]['value']

/** The header button that renames, merges or deletes `opponent`. */
export default function OpponentMenu({ opponent }: OpponentMenuProps) {
    const navigation = useNavigation()
    const summaries = useAppSelector(selectOpponentSummaries)
    const [openOverlay, setOpenOverlay] = useState<OverlayName | null>(null)
    const save = useSave()
    const closeOverlay = () => setOpenOverlay(null)

    const listMergeCandidates = useCallback(
        (query: string) =>
            sortOpponents(searchOpponents(summaries, query), 'name').filter(
                ({ id }) => id !== opponent.id,
            ),
        [summaries, opponent.id],
    )
    const openMerge = (sourceId: string, targetId: string) => {
        closeOverlay()
        navigation.navigate('OpponentMerge', { sourceId, targetId })
    }
    const saveName = async (name: string) => {
        if ((await save(renameOpponent(opponent, name))).isSaved) {
            closeOverlay()
        }
    }
    const deleteAndClose = useSingleSubmit(async () => {
        if ((await save(deleteOpponent(opponent))).isSaved) {
            navigation.goBack()
            showSuccessToast('Opponent deleted')
        }
    })

    return (
        <>
            <IconButton
                icon="dots-vertical"
                label="More actions"
                onPress={() => setOpenOverlay('menu')}
            />
            <OptionSheet
                visible={openOverlay === 'menu'}
                title={opponent.name}
                options={ACTIONS}
                onSelect={setOpenOverlay}
                onClose={closeOverlay}
            />
            {openOverlay === 'rename' && (
                <OpponentNameDialog
                    title="Rename opponent"
                    opponent={opponent}
                    confirmLabel="Save name"
                    onConfirm={saveName}
                    duplicateAction={{
                        label: 'Merge the two',
                        onPress: duplicate => openMerge(opponent.id, duplicate.id),
                    }}
                    onCancel={closeOverlay}
                />
            )}
            <PickerSheet
                visible={openOverlay === 'merge'}
                title="Merge with"
                searchPlaceholder="Search opponents"
                emptyMessage="You have no other opponent to merge with."
                getItems={listMergeCandidates}
                keyExtractor={summary => summary.id}
                renderRow={(summary, position) => (
                    <OpponentRow
                        {...position}
                        summary={summary}
                        onPress={() => openMerge(summary.id, opponent.id)}
                    />
                )}
                onClose={closeOverlay}
            />
            <ConfirmDialog
                visible={openOverlay === 'delete'}
                destructive
                title="Delete this opponent?"
                message={`Your notes on ${opponent.name} are deleted. The matches are kept and still count, shown as “Deleted opponent”.`}
                confirmLabel="Delete opponent"
                onConfirm={deleteAndClose}
                onCancel={closeOverlay}
            />
        </>
    )
}
