import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import type { TextInput } from 'react-native'

import TextField from '@ripline/components/molecules/TextField'

it('hides the counter far from the limit', () => {
    render(<TextField label="Name" value="abc" characterLimit={10} />)

    expect(screen.queryByText('3 / 10')).toBeNull()
})

it('counts code points near the limit', () => {
    render(<TextField label="Name" value={'🌀'.repeat(9)} characterLimit={10} />)

    expect(screen.getByText('9 / 10')).toBeOnTheScreen()
})

it('focuses the input when its label is pressed', () => {
    const inputRef = createRef<TextInput>()
    render(<TextField ref={inputRef} label="Name" value="" />)

    fireEvent.press(screen.getByText('Name', { includeHiddenElements: true }))

    expect(inputRef.current?.focus).toHaveBeenCalledTimes(1)
})

it('reveals a password on request', () => {
    render(<TextField label="Password" value="secret" secureTextEntry />)
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true)

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }))

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})
