import { useState } from 'react'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import ComboPickerSheet from '@ripline/components/organisms/ComboPickerSheet'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import type { MatchFilters } from '@ripline/domain/matches/matchFilters'
import { getOpponentLabel } from '@ripline/domain/matches/matchLabels'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { selectOpponentsById } from '@ripline/store/opponents/opponentSelectors'

import EventPickerSheet from './EventPickerSheet'
import OpponentPickerSheet from './OpponentPickerSheet'

interface MatchFilterChipsProps {
    filters: MatchFilters
    /** Receives the changed filter, which is undefined when the player removes it. */
    onChange: (changes: MatchFilters) => void
}

export default function MatchFilterChips({ filters, onChange }: MatchFilterChipsProps) {
    const { opponentId, comboId, eventName } = filters
    const opponentsById = useAppSelector(selectOpponentsById)
    const combosById = useAppSelector(selectAssembledCombosById)
    const [openFilterName, setOpenFilterName] = useState<keyof MatchFilters | null>(null)
    const closePicker = () => setOpenFilterName(null)
    const renderChip = (filterName: keyof MatchFilters, label: string, valueLabel?: string) =>
        valueLabel ? (
            <Chip
                variant="removable"
                label={valueLabel}
                onPress={() => onChange({ [filterName]: undefined })}
            />
        ) : (
            <Chip
                variant="dropdown"
                label={label}
                accessibilityLabel={`Filter by ${label.toLowerCase()}`}
                onPress={() => setOpenFilterName(filterName)}
            />
        )
    return (
        <>
            <ChipRow>
                {renderChip(
                    'opponentId',
                    'Opponent',
                    opponentId && getOpponentLabel(opponentsById, opponentId),
                )}
                {renderChip('comboId', 'Combo', comboId && getComboLabel(combosById, comboId))}
                {renderChip('eventName', 'Event', eventName)}
            </ChipRow>
            <OpponentPickerSheet
                visible={openFilterName === 'opponentId'}
                onPick={pickedId => onChange({ opponentId: pickedId })}
                onClose={closePicker}
            />
            <ComboPickerSheet
                visible={openFilterName === 'comboId'}
                nullLabel="All combos"
                selectedComboId={comboId ?? null}
                onPick={pickedId => onChange({ comboId: pickedId ?? undefined })}
                onClose={closePicker}
            />
            <EventPickerSheet
                visible={openFilterName === 'eventName'}
                onPick={pickedName => onChange({ eventName: pickedName })}
                onClose={closePicker}
            />
        </>
    )
}
