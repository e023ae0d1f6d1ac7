import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform, TextInput } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'

import Overlay from '@ripline/components/molecules/Overlay'

jest.useFakeTimers()

afterEach(() => jest.restoreAllMocks())

it.each([
    { isKeyboardVisible: false, expectedFocusCount: 1 },
    { isKeyboardVisible: true, expectedFocusCount: 0 },
])(
    'on Android, refocuses the input $expectedFocusCount time(s) if isKeyboardVisible is $isKeyboardVisible',
    ({ isKeyboardVisible, expectedFocusCount }) => {
        const input = { blur: jest.fn(), focus: jest.fn() }
        jest.replaceProperty(Platform, 'OS', 'android')
        jest.spyOn(KeyboardController, 'isVisible').mockReturnValue(isKeyboardVisible)
        jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never)
        render(
            <Overlay visible label="Rename" onClose={jest.fn()}>
                {null}
            </Overlay>,
        )

        fireEvent(screen.getByLabelText('Rename'), 'show')
        act(() => jest.runOnlyPendingTimers())

        expect(input.focus).toHaveBeenCalledTimes(expectedFocusCount)
    },
)
