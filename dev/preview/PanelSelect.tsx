interface PanelSelectProps<Value extends string> {
    label: string
    /** Labels by value. The first one is selected initially. */
    options: Record<Value, string>
    onChange: (value: Value) => void
}

export default function PanelSelect<Value extends string>({
    label,
    options,
    onChange,
}: PanelSelectProps<Value>) {
    return (
        <label>
            {label}
            <select onChange={event => onChange(event.target.value as Value)}>
                {Object.entries<string>(options).map(([value, optionLabel]) => (
                    <option key={value} value={value}>
                        {optionLabel}
                    </option>
                ))}
            </select>
        </label>
    )
}
