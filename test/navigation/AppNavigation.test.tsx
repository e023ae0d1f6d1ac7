import { screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { createSignedInPhone } from '../support/phones'
import { openFromMenu, press, renderApp } from '../support/renderApp'

beforeEach(() => jest.useFakeTimers())

it('opens on Profile', async () => {
    await renderApp(await createSignedInPhone())

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen()
})

it.each(['Catalogue', 'Collection', 'Combos', 'Launch Log', 'Matches', 'Opponents', 'Settings'])(
    'opens %s from the menu',
    async name => {
        await renderApp(await createSignedInPhone())

        await openFromMenu(name)

        expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
    },
)

it('applies the chosen theme to system-drawn controls', async () => {
    const phone = await createSignedInPhone()
    await renderApp(phone)
    await openFromMenu('Settings')

    await press('Light', 'radio')

    expect(phone.nativeColorScheme).toBe('light')
})

it('dismisses the keyboard when the menu opens', async () => {
    await renderApp(await createSignedInPhone())
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear()

    await press('Open menu')

    expect(dismissKeyboard).toHaveBeenCalled()
})

it('offers Retry when storage cannot be read at start', async () => {
    const phone = await createSignedInPhone()
    phone.keyValueStore.isReadFailing = true
    await renderApp(phone)
    phone.keyValueStore.isReadFailing = false

    await press('Retry')

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen()
})

it('asks for an update when a newer version wrote the store', async () => {
    const phone = await createSignedInPhone()
    phone.keyValueStore.entries.set('formatVersion', '999')

    await renderApp(phone)

    expect(screen.getByRole('heading', { name: 'Update Ripline' })).toBeOnTheScreen()
})
