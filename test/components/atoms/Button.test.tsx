import { fireEvent, render, screen } from '@testing-library/react-native'

import Button from '@ripline/components/atoms/Button'

it.each([
    ['idle', {}, 1],
    ['loading', { loading: true }, 0],
    ['disabled', { disabled: true }, 0],
])('handles a press while %s', (_state, props, expectedCallCount) => {
    const onPress = jest.fn()
    render(<Button label="Save" onPress={onPress} {...props} />)

    fireEvent.press(screen.getByRole('button', { name: 'Save' }))

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount)
})
