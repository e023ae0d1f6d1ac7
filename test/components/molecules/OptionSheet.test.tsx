import { fireEvent, render, screen } from '@testing-library/react-native'

import OptionSheet from '@ripline/components/molecules/OptionSheet'

jest.useFakeTimers()

const OPTIONS = [
    { value: 'name', label: 'Name' },
    { value: 'weight', label: 'Weight' },
]

function renderSheet() {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() }
    render(
        <OptionSheet
            visible
            title="Sort by"
            options={OPTIONS}
            selectedValue="name"
            {...handlers}
        />,
    )
    return handlers
}

it('marks the selected option', () => {
    renderSheet()

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Name/)
})

it('closes and reports the pressed option', () => {
    const { onSelect, onClose } = renderSheet()

    fireEvent.press(screen.getByRole('radio', { name: 'Weight' }))

    expect(onSelect).toHaveBeenCalledWith('weight')
    expect(onClose).toHaveBeenCalledTimes(1)
})

it('closes on the Android back button', () => {
    const { onClose } = renderSheet()

    fireEvent(screen.getByText('Sort by'), 'requestClose')

    expect(onClose).toHaveBeenCalledTimes(1)
})
