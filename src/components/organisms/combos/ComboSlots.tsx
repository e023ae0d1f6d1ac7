import { useState } from 'react'
import { View } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import Icon from '@ripline/components/atoms/Icon'
import ListRow from '@ripline/components/molecules/ListRow'
import PartPicture from '@ripline/components/molecules/PartPicture'
import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { calculateTotalWeight } from '@ripline/domain/combos/assembledCombo'
import { formatWeight, joinDetails } from '@ripline/domain/format'
import { PART_TYPE_LABELS, PART_TYPES } from '@ripline/domain/partTypes'
import { createStylesHook, radii } from '@ripline/theme'
import type { PartType } from '@ripline/types/records'

import SlotPickerSheet from './SlotPickerSheet'

interface ComboSlotsProps {
    parts: readonly CollectionPart[]
    /** `partId` is null when the player empties the slot. */
    onChange: (type: PartType, partId: string | null) => void
}

const PICTURE_SIZE = 48

export default function ComboSlots({ parts, onChange }: ComboSlotsProps) {
    const styles = useStyles()
    const [openType, setOpenType] = useState<PartType | null>(null)

    const renderSlot = (type: PartType, part?: CollectionPart) => {
        const typeLabel = PART_TYPE_LABELS[type].singular
        const prompt = type === 'other' ? 'Optional, such as an assist blade' : `Choose a ${type}`
        const weight = part?.weightG ? formatWeight(part.weightG) : 'weight unknown'
        return (
            <ListRow
                key={part?.id ?? type}
                isFirst={type === PART_TYPES[0]}
                accessibilityLabel={`${typeLabel}: ${part?.name ?? prompt}`}
                leading={
                    part ? (
                        <PartPicture part={part.picture} size={PICTURE_SIZE} />
                    ) : (
                        <View style={styles.emptySlot}>
                            <Icon name="plus" size={20} />
                        </View>
                    )
                }
                title={part?.name ?? typeLabel}
                subtitle={
                    part ? joinDetails([part.catalogPart?.kind || typeLabel, weight]) : prompt
                }
                chevron
                onPress={() => setOpenType(type)}
            />
        )
    }

    const totalWeight = formatWeight(calculateTotalWeight(parts))
    return (
        <Card padded={false}>
            {PART_TYPES.map(type => {
                // A type that was edited on another phone can put two parts in one slot.
                const slotParts = parts.filter(part => part.type === type)
                return slotParts.length > 0
                    ? slotParts.map(part => renderSlot(type, part))
                    : renderSlot(type)
            })}
            <ListRow
                title="Total weight"
                value={totalWeight}
                valueColor="weight"
                accessibilityLabel={`Total weight: ${totalWeight}`}
            />
            {openType && (
                <SlotPickerSheet
                    type={openType}
                    selectedPart={parts.find(part => part.type === openType)}
                    onPick={partId => {
                        setOpenType(null)
                        onChange(openType, partId)
                    }}
                    onClose={() => setOpenType(null)}
                />
            )}
        </Card>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    emptySlot: {
        width: PICTURE_SIZE,
        height: PICTURE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.textMuted,
        borderRadius: radii.tile,
    },
}))
