import { fireEvent, render, screen } from '@testing-library/react-native'

import DateField from '@ripline/components/molecules/DateField'
import Button from '@ripline/components/atoms/Button'
import type { DatePickerProps } from '@ripline/types/dependencies'

jest.useFakeTimers()

const PICKED_DATE = new Date(2026, 2, 5)

function FakeDatePicker({ onDateChange }: DatePickerProps) {
    return <Button label="5 March" onPress={() => onDateChange(PICKED_DATE)} />
}

it.each([
    ['Done', [[PICKED_DATE]]],
    ['Close Date', []],
])('commits the picked date only on Done (%s)', (buttonName, expectedCalls) => {
    const onChange = jest.fn()
    render(
        <DateField
            label="Date"
            value={new Date()}
            onChange={onChange}
            DatePicker={FakeDatePicker}
        />,
    )

    for (const name of ['Date: Today', '5 March', buttonName]) {
        fireEvent.press(screen.getByRole('button', { name }))
    }

    expect(onChange.mock.calls).toEqual(expectedCalls)
    expect(screen.queryByText('5 March')).toBeNull()
})
