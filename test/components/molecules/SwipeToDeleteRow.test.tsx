import { fireEvent, render, screen } from '@testing-library/react-native'

import SwipeToDeleteRow from '@ripline/components/molecules/SwipeToDeleteRow'

it('deletes through the accessibility action', () => {
    const onDelete = jest.fn()
    render(<SwipeToDeleteRow recordId="1" title="Rush" onPress={jest.fn()} onDelete={onDelete} />)

    fireEvent(screen.getByRole('button', { name: 'Rush' }), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
    })

    expect(onDelete).toHaveBeenCalledTimes(1)
})

it('hides the Delete button from screen readers while closed', () => {
    render(<SwipeToDeleteRow recordId="1" title="Rush" onDelete={jest.fn()} />)

    expect(screen.queryByRole('button', { name: 'Delete Rush' })).toBeNull()
})
