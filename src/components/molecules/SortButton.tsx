import IconButton from '@ripline/components/atoms/IconButton'
import { useDisclosure } from '@ripline/hooks/useDisclosure'

import OptionSheet, { type SheetOption } from './OptionSheet'

interface SortButtonProps<Value> {
    /** Labels the button and titles its sheet. */
    label: string
    options: readonly SheetOption<Value>[]
    value: Value
    onChange: (value: Value) => void
}

/** A header button that opens a sheet of sort orders. */
export default function SortButton<Value extends string>({
    label,
    options,
    value,
    onChange,
}: SortButtonProps<Value>) {
    const sheet = useDisclosure()
    return (
        <>
            <IconButton icon="sort" label={label} onPress={sheet.open} />
            <OptionSheet
                visible={sheet.isOpen}
                title={label}
                options={options}
                selectedValue={value}
                onSelect={onChange}
                onClose={sheet.close}
            />
        </>
    )
}
