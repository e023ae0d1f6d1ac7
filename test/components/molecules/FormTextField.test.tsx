import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'

import FormTextField from '@ripline/components/molecules/FormTextField'

function NameForm({ onSave }: { onSave: (name: string) => void }) {
    const { control, handleSubmit } = useForm({ defaultValues: { name: '' } })
    const submit = handleSubmit(values => onSave(values.name))
    return (
        <FormTextField
            control={control}
            name="name"
            label="Name"
            rules={{ required: 'Enter a name' }}
            onSubmitEditing={() => submit()}
        />
    )
}

it('shows the validation error', async () => {
    render(<NameForm onSave={jest.fn()} />)

    fireEvent(screen.getByLabelText('Name'), 'submitEditing')

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name')
})

it('submits the typed text', async () => {
    const onSave = jest.fn()
    render(<NameForm onSave={onSave} />)

    fireEvent.changeText(screen.getByLabelText('Name'), 'Opener')
    await fireEventAsync(screen.getByLabelText('Name'), 'submitEditing')

    expect(onSave).toHaveBeenCalledWith('Opener')
})
