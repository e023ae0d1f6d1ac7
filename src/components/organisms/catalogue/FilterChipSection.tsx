import xor from 'lodash/xor'

import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import Section from '@ripline/components/molecules/Section'

interface FilterChipSectionProps<Value> {
    title: string
    values: readonly Value[]
    selectedValues: readonly Value[]
    getLabel?: (value: Value) => string
    onChange: (selectedValues: Value[]) => void
}

export default function FilterChipSection<Value extends string>({
    title,
    values,
    selectedValues,
    getLabel = String,
    onChange,
}: FilterChipSectionProps<Value>) {
    return (
        <Section title={title}>
            <ChipRow>
                {values.map(value => (
                    <Chip
                        key={value}
                        variant="toggle"
                        label={getLabel(value)}
                        selected={selectedValues.includes(value)}
                        onPress={() => onChange(xor(selectedValues, [value]))}
                    />
                ))}
            </ChipRow>
        </Section>
    )
}
