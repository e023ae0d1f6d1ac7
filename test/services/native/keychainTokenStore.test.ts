import { getGenericPassword, setGenericPassword } from 'react-native-keychain'

import { keychainTokenStore } from '@ripline/services/native/keychainTokenStore'

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
}))

const tokens = { userId: 'user-1', accessToken: 'access', refreshToken: 'refresh' }

beforeEach(() => setGenericPassword.mockResolvedValue({ service: 'app.ripline.tokens' }))

it('loads the tokens that it saved', async () => {
    await keychainTokenStore.save(tokens)
    const [username, password] = setGenericPassword.mock.lastCall
    getGenericPassword.mockResolvedValue({ username, password })
    expect(await keychainTokenStore.load()).toEqual(tokens)
})

it('restricts the tokens to this device', async () => {
    await keychainTokenStore.save(tokens)
    expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly')
})

it('loads null from an empty keychain', async () => {
    getGenericPassword.mockResolvedValue(false)
    expect(await keychainTokenStore.load()).toBeNull()
})

it('rejects when the keychain refuses a save', async () => {
    setGenericPassword.mockResolvedValue(false)
    await expect(keychainTokenStore.save(tokens)).rejects.toThrow('refused')
})
