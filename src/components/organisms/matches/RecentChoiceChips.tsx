import uniqBy from 'lodash/uniqBy'
import { useState } from 'react'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'

export interface Choice {
    id: string
    name: string
}

interface RecentChoiceChipsProps {
    /** The most recent first. */
    choices: readonly Choice[]
    selectedChoice: Choice | null
    searchLabel: string
    onSelect: (id: string) => void
    onSearch: () => void
    /** A chip at the end of the row that creates a choice. */
    addAction: { label: string; onPress: () => void }
}

const MAX_CHIP_COUNT = 8

/** A choice made elsewhere moves to the front, so that it is visible. A tapped chip stays put. */
export default function RecentChoiceChips({
    choices,
    selectedChoice,
    searchLabel,
    onSelect,
    onSearch,
    addAction,
}: RecentChoiceChipsProps) {
    const [leadingChoice, setLeadingChoice] = useState(selectedChoice)
    const [tappedId, setTappedId] = useState<string | null>(null)
    if (selectedChoice && ![tappedId, leadingChoice?.id].includes(selectedChoice.id)) {
        setLeadingChoice(selectedChoice)
    }
    // A choice outside `choices`, such as a deleted combo, is shown only while it is selected.
    const leadingChoices = [selectedChoice ?? [], choices]
        .flat()
        .filter(choice => choice.id === leadingChoice?.id)
    const visibleChoices = uniqBy([...leadingChoices, ...choices.slice(0, MAX_CHIP_COUNT)], 'id')
    return (
        <ChipRow key={leadingChoice?.id}>
            {visibleChoices.length > 0 && (
                <Chip iconOnly icon="magnify" label={searchLabel} onPress={onSearch} />
            )}
            {visibleChoices.map(({ id, name }) => (
                <Chip
                    key={id}
                    variant="choice"
                    label={name}
                    selected={id === selectedChoice?.id}
                    onPress={() => {
                        setTappedId(id)
                        onSelect(id)
                    }}
                />
            ))}
            <Chip icon="plus" {...addAction} />
        </ChipRow>
    )
}
