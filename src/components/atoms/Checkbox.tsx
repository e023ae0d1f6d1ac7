import IconButton from './IconButton'

interface CheckboxProps {
    /** The accessible label. It is not displayed. */
    label: string
    checked: boolean
    onChange: (checked: boolean) => void
}

export default function Checkbox({ label, checked, onChange }: CheckboxProps) {
    return (
        <IconButton
            icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            label={label}
            checked={checked}
            onPress={() => onChange(!checked)}
        />
    )
}
