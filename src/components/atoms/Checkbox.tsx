import IconButton from './IconButton'

interface CheckboxProps {
    /** The accessible label. It is not displayed. */
    label: string
    checked: boolean
    onChange: (checked: boolean) => void
    disabled?: boolean
}

export default function Checkbox({ label, checked, onChange, disabled }: CheckboxProps) {
    return (
        <IconButton
            icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            label={label}
            checked={checked}
            disabled={disabled}
            onPress={() => onChange(!checked)}
        />
    )
}
