import { Controller, type UseFormReturn } from 'react-hook-form'

import Icon from '@ripline/components/atoms/Icon'
import SegmentedControl from '@ripline/components/atoms/SegmentedControl'
import FormTextField from '@ripline/components/molecules/FormTextField'
import ListRow from '@ripline/components/molecules/ListRow'
import {
    type OwnedPartFormValues,
    validatePartName,
    validatePartNotes,
    validatePartSeries,
} from '@ripline/domain/collection/ownedPartForm'
import { formatWeight } from '@ripline/domain/format'
import { LIMITS } from '@ripline/domain/limits.generated'
import { PART_TYPE_LABELS, PART_TYPES } from '@ripline/domain/partTypes'
import { validatePartWeight } from '@ripline/domain/weight'

import QuantityRow from './QuantityRow'

interface OwnedPartFieldsProps {
    form: UseFormReturn<OwnedPartFormValues>
    isCustom: boolean
    isTypeLocked?: boolean
    catalogWeightG?: number | null
}

const TYPE_OPTIONS = PART_TYPES.map(type => ({
    value: type,
    label: PART_TYPE_LABELS[type].singular,
}))

function getWeightHint(catalogWeightG: number | null): string {
    return catalogWeightG === null
        ? 'Combos need it to show their total weight.'
        : `Replaces the Catalogue’s ${formatWeight(catalogWeightG)} in your combos.`
}

export default function OwnedPartFields({
    form: { control, setFocus },
    isCustom,
    isTypeLocked = false,
    catalogWeightG = null,
}: OwnedPartFieldsProps) {
    const getNextFieldProps = (fieldName: keyof OwnedPartFormValues) => ({
        enterKeyHint: 'next' as const,
        submitBehavior: 'submit' as const,
        onSubmitEditing: () => setFocus(fieldName),
    })
    return (
        <>
            {isCustom && (
                <>
                    <FormTextField
                        control={control}
                        name="name"
                        rules={{ validate: validatePartName }}
                        label="Name"
                        autoCapitalize="words"
                        autoCorrect={false}
                        characterLimit={LIMITS.OwnedPart.customName.maxLength}
                        {...getNextFieldProps('series')}
                    />
                    <Controller
                        control={control}
                        name="type"
                        render={({ field: { value, onChange } }) =>
                            isTypeLocked ? (
                                <ListRow
                                    isFirst
                                    isLast
                                    title={PART_TYPE_LABELS[value].singular}
                                    subtitle="The type is locked while a combo uses this part."
                                    trailing={<Icon name="lock-outline" size={20} />}
                                />
                            ) : (
                                <SegmentedControl
                                    label="Type"
                                    options={TYPE_OPTIONS}
                                    value={value}
                                    onChange={onChange}
                                />
                            )
                        }
                    />
                    <FormTextField
                        control={control}
                        name="series"
                        rules={{ validate: validatePartSeries }}
                        label="Series (optional)"
                        autoCapitalize="words"
                        characterLimit={LIMITS.OwnedPart.customSeries.maxLength}
                        {...getNextFieldProps('weight')}
                    />
                </>
            )}
            <Controller
                control={control}
                name="quantity"
                render={({ field }) => (
                    <QuantityRow value={field.value} onChange={field.onChange} />
                )}
            />
            <FormTextField
                control={control}
                name="weight"
                rules={{ validate: validatePartWeight }}
                label={isCustom ? 'Weight (optional)' : 'Measured weight (optional)'}
                unit="g"
                inputMode="decimal"
                hint={getWeightHint(catalogWeightG)}
                {...getNextFieldProps('notes')}
            />
            <FormTextField
                control={control}
                name="notes"
                rules={{ validate: validatePartNotes }}
                label="Notes"
                placeholder="Colour, mould, wear, where you got it"
                multiline
                characterLimit={LIMITS.OwnedPart.notes.maxLength}
            />
        </>
    )
}
