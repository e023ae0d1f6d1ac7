interface PanelSwitchProps {
    label: string
    onChange: (isChecked: boolean) => void
}

export default function PanelSwitch({ label, onChange }: PanelSwitchProps) {
    return (
        <label>
            {label}
            <input type="checkbox" onChange={event => onChange(event.target.checked)} />
        </label>
    )
}
