import { fireEvent, render, screen } from '@testing-library/react-native'

import QuantityStepper from '@ripline/components/molecules/QuantityStepper'

it.each([
    [1, [[2]]],
    [5, [[4], [6]]],
    [99, [[98]]],
])('steps from %i within its bounds', (value, expectedCalls) => {
    const onChange = jest.fn()
    render(<QuantityStepper value={value} minimum={1} maximum={99} onChange={onChange} />)

    fireEvent.press(screen.getByRole('button', { name: 'Decrease quantity' }))
    fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }))

    expect(onChange.mock.calls).toEqual(expectedCalls)
})
