import { NavigationContainer, useNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { fireEvent, render, screen } from '@testing-library/react-native'

import Button from '@ripline/components/atoms/Button'
import ConfirmDialog from '@ripline/components/molecules/ConfirmDialog'
import Screen from '@ripline/components/molecules/Screen'
import { useDiscardPrompt } from '@ripline/hooks/useDiscardPrompt'

import { confirmDialog } from '../support/renderApp'

jest.useFakeTimers()

const Stack = createNativeStackNavigator()

function Editor({ isDirty }: { isDirty: boolean }) {
    const navigation = useNavigation()
    const { discardDialogProps, allowRemoval } = useDiscardPrompt(isDirty)
    const save = () => {
        allowRemoval()
        navigation.goBack()
    }
    return (
        <Screen
            title="Editor"
            navigationButton="back"
            footer={<Button label="Save" onPress={save} />}
        >
            <ConfirmDialog {...discardDialogProps} />
        </Screen>
    )
}

function renderEditor({ isDirty }: { isDirty: boolean }) {
    render(
        <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="List">{() => null}</Stack.Screen>
                <Stack.Screen name="Editor">{() => <Editor isDirty={isDirty} />}</Stack.Screen>
            </Stack.Navigator>
        </NavigationContainer>,
    )
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }))

it('leaves a clean form without asking', () => {
    renderEditor({ isDirty: false })

    pressButton('Back')

    expect(screen.queryByText('Editor')).toBeNull()
})

it('stays on "Keep editing"', () => {
    renderEditor({ isDirty: true })

    pressButton('Back')
    pressButton('Keep editing')

    expect(screen.getByText('Editor')).toBeOnTheScreen()
    expect(screen.queryByText('Discard changes?')).toBeNull()
})

it('leaves on "Discard"', async () => {
    renderEditor({ isDirty: true })

    pressButton('Back')
    await confirmDialog('Discard')

    expect(screen.queryByText('Editor')).toBeNull()
})

it('leaves after a save while the form is still dirty', () => {
    renderEditor({ isDirty: true })

    pressButton('Save')

    expect(screen.queryByText('Editor')).toBeNull()
})
