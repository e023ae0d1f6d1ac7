import { fireEvent, render, screen } from '@testing-library/react-native'

import PickerSheet from '@ripline/components/molecules/PickerSheet'
import ListRow from '@ripline/components/molecules/ListRow'

jest.useFakeTimers()

const NAMES = ['Jordan', 'Noor']

function createSheet({ visible = true, onCreate = jest.fn() } = {}) {
    return (
        <PickerSheet
            visible={visible}
            title="Opponent"
            searchPlaceholder="Search"
            onClose={jest.fn()}
            onCreate={onCreate}
            getItems={query => NAMES.filter(name => name.includes(query))}
            keyExtractor={name => name}
            renderRow={(name, position) => <ListRow title={name} {...position} />}
        />
    )
}

it('lists the items for the search text', () => {
    render(createSheet())

    fireEvent.changeText(screen.getByLabelText('Search'), 'No')

    expect(screen.getByText('Noor')).toBeOnTheScreen()
    expect(screen.queryByText('Jordan')).toBeNull()
})

it('creates an item from the trimmed search text', () => {
    const onCreate = jest.fn()
    render(createSheet({ onCreate }))

    fireEvent.changeText(screen.getByLabelText('Search'), ' Sam ')
    fireEvent.press(screen.getByRole('button', { name: 'Create “Sam”' }))

    expect(onCreate).toHaveBeenCalledWith('Sam')
})

it('clears the search text when it reopens', () => {
    render(createSheet())
    fireEvent.changeText(screen.getByLabelText('Search'), 'No')

    screen.rerender(createSheet({ visible: false }))
    screen.rerender(createSheet())

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('')
})
