import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain'

import type { Tokens } from '@ripline/types/api'
import type { TokenStore } from '@ripline/types/dependencies'

const SERVICE = 'app.ripline.tokens'

export const keychainTokenStore: TokenStore = {
    async load() {
        const credentials = await getGenericPassword({ service: SERVICE })
        return credentials ? (JSON.parse(credentials.password) as Tokens) : null
    },

    async save(tokens) {
        const result = await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
            service: SERVICE,
            // Excluded from backups, and still writable when a refresh ends after the screen locks.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        })
        if (!result) {
            throw new Error(`The keychain refused to store the tokens of service ${SERVICE}`)
        }
    },

    async clear() {
        await resetGenericPassword({ service: SERVICE })
    },
}
