import { useCallback } from 'react'

import Button from '@ripline/components/atoms/Button'
import Icon from '@ripline/components/atoms/Icon'
import ListRow from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import PickerSheet from '@ripline/components/molecules/PickerSheet'
import SectionHeader from '@ripline/components/molecules/SectionHeader'
import { showSuccessToast } from '@ripline/components/molecules/toast'
import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { NEW_PART_FORM_VALUES } from '@ripline/domain/collection/ownedPartForm'
import { listSlotOptions, type SlotOption } from '@ripline/domain/combos/slotOptions'
import { formatWeight, joinDetails } from '@ripline/domain/format'
import { LIMITS } from '@ripline/domain/limits.generated'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useSave } from '@ripline/hooks/useSave'
import { useSingleSubmit } from '@ripline/hooks/useSingleSubmit'
import { selectCatalogueSearchIndex } from '@ripline/store/catalogue/catalogueSelectors'
import { addCatalogPart } from '@ripline/store/collection/addCatalogPart'
import { selectCollectionParts } from '@ripline/store/collection/collectionSelectors'
import { addCustomPart } from '@ripline/store/collection/saveOwnedPart'
import type { AppThunk } from '@ripline/store/types'
import type { OwnedPart, PartType } from '@ripline/types/records'

interface SlotPickerSheetProps {
    type: PartType
    selectedPart?: CollectionPart
    onPick: (partId: string | null) => void
    onClose: () => void
}

const SECTION_TITLES = { collection: 'Your collection', catalogue: 'Add from the Catalogue' }

const PICTURE_SIZE = 48

/** Picks an owned part, or adds a catalogue or custom part to the collection and picks that. */
export default function SlotPickerSheet({
    type,
    selectedPart,
    onPick,
    onClose,
}: SlotPickerSheetProps) {
    const collectionParts = useAppSelector(selectCollectionParts)
    const catalogueIndex = useAppSelector(selectCatalogueSearchIndex)
    const save = useSave()
    const noun = type === 'other' ? 'part' : type

    const getRows = useCallback(
        (query: string) =>
            listSlotOptions(collectionParts, catalogueIndex, type, query).map(
                (option, index, options) => ({
                    option,
                    isFirst: options[index - 1]?.source !== option.source,
                    isLast: options[index + 1]?.source !== option.source,
                }),
            ),
        [collectionParts, catalogueIndex, type],
    )

    const addPart = useSingleSubmit(async (name: string, thunk: AppThunk<Promise<OwnedPart>>) => {
        const outcome = await save(thunk)
        if (outcome.isSaved) {
            onPick(outcome.result.id)
            showSuccessToast(`${name} added to your collection`)
        }
    })

    const getRowProps = ({ source, part }: SlotOption) => {
        const weight = part.weightG !== null && formatWeight(part.weightG)
        if (source === 'catalogue') {
            return {
                leading: <PartPicture part={part} size={PICTURE_SIZE} />,
                subtitle: joinDetails([part.series, part.generation, weight]),
                trailing: <Icon name="plus-circle-outline" color="accent" />,
                accessibilityLabel: `Add ${part.name}, ${part.series}`,
                onPress: () => addPart(part.name, addCatalogPart(part.id)),
            }
        }
        const isSelected = part.id === selectedPart?.id
        return {
            role: 'radio' as const,
            'aria-checked': isSelected,
            leading: <PartPicture part={part.picture} size={PICTURE_SIZE} />,
            subtitle: joinDetails([
                part.ownedPart.catalogPartId === null && 'Custom',
                part.series,
                weight,
            ]),
            trailing: isSelected && <Icon name="check" color="accent" />,
            onPress: () => onPick(part.id),
        }
    }

    return (
        <PickerSheet
            visible
            title={`Choose a ${noun}`}
            onClose={onClose}
            searchPlaceholder="Search by name or code"
            emptyMessage={`Type a name to add it as a custom ${noun}.`}
            maxQueryLength={LIMITS.OwnedPart.customName.maxLength}
            getItems={getRows}
            keyExtractor={({ option }) => option.part.id}
            renderRow={({ option, ...position }) => (
                <>
                    {position.isFirst && <SectionHeader title={SECTION_TITLES[option.source]} />}
                    <ListRow title={option.part.name} {...position} {...getRowProps(option)} />
                </>
            )}
            getCreateLabel={name =>
                getRows(name).length > 0 ? null : `Add “${name}” as a custom ${noun}`
            }
            onCreate={name => addPart(name, addCustomPart({ ...NEW_PART_FORM_VALUES, name, type }))}
            footer={
                selectedPart && (
                    <Button
                        variant="secondary"
                        label="Leave this slot empty"
                        onPress={() => onPick(null)}
                    />
                )
            }
        />
    )
}
