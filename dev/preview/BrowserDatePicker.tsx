import dayjs from 'dayjs'
import type { ChangeEvent } from 'react'

import type { DatePickerProps } from '@ripline/types/dependencies'

const INPUT_BY_MODE = {
    date: { type: 'date', format: 'YYYY-MM-DD', label: 'Date picker' },
    datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm', label: 'Date and time picker' },
}

/** Stands in for the native wheel, which also never reports a date after `maximumDate`. */
export default function BrowserDatePicker({
    mode,
    date,
    maximumDate,
    theme,
    onDateChange,
}: DatePickerProps) {
    const { type, format, label } = INPUT_BY_MODE[mode]

    function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
        const pickedDate = dayjs(target.value).toDate()
        if (target.value !== '') {
            onDateChange(maximumDate && pickedDate > maximumDate ? maximumDate : pickedDate)
        }
    }

    return (
        <input
            aria-label={label}
            className={`date-picker ${theme}`}
            type={type}
            value={dayjs(date).format(format)}
            max={maximumDate && dayjs(maximumDate).format(format)}
            onChange={handleChange}
        />
    )
}
