import { useCallback } from 'react'

import PickerSheet from '@ripline/components/molecules/PickerSheet'
import { showErrorToast } from '@ripline/components/molecules/toast'
import OpponentRow from '@ripline/components/organisms/opponents/OpponentRow'
import { searchOpponents } from '@ripline/domain/opponents/opponentList'
import { findOpponentByName, validateOpponentName } from '@ripline/domain/opponents/opponentName'
import { cleanSingleLineText } from '@ripline/domain/text'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectRecentOpponents } from '@ripline/store/matches/matchEditorSelectors'
import { selectOpponents } from '@ripline/store/opponents/opponentSelectors'

interface OpponentPickerSheetProps {
    visible: boolean
    onPick: (opponentId: string) => void
    /** Offers to add the typed name when no opponent has it. `name` is clean and valid. */
    onAdd?: (name: string) => void
    onClose: () => void
}

/** Lists the last played first. It closes itself after a pick. */
export default function OpponentPickerSheet({
    visible,
    onPick,
    onAdd,
    onClose,
}: OpponentPickerSheetProps) {
    const opponents = useAppSelector(selectOpponents)
    const summaries = useAppSelector(selectRecentOpponents)
    const getItems = useCallback((query: string) => searchOpponents(summaries, query), [summaries])
    const addOpponent = (typedName: string) => {
        const error = validateOpponentName(typedName)
        if (error) {
            showErrorToast(error)
            return
        }
        onClose()
        onAdd?.(cleanSingleLineText(typedName))
    }
    return (
        <PickerSheet
            visible={visible}
            title="Choose an opponent"
            onClose={onClose}
            searchPlaceholder={onAdd ? 'Search or add a name' : 'Search opponents'}
            autoFocus={Boolean(onAdd)}
            emptyMessage={
                onAdd ? 'Type a name to add your first opponent.' : 'Your opponents appear here.'
            }
            onCreate={onAdd && addOpponent}
            getCreateLabel={query =>
                findOpponentByName(opponents, query) ? null : `Add “${query}”`
            }
            getItems={getItems}
            keyExtractor={summary => summary.id}
            renderRow={(summary, position) => (
                <OpponentRow
                    {...position}
                    summary={summary}
                    onPress={() => {
                        onClose()
                        onPick(summary.id)
                    }}
                />
            )}
        />
    )
}
