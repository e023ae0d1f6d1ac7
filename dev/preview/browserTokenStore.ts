import type { TokenStore } from '@ripline/types/dependencies'

export const TOKEN_STORAGE_KEY = 'ripline.tokens'

/** Stands in for the keychain. */
export function createBrowserTokenStore(storageKey: string): TokenStore {
    return {
        load: async () => JSON.parse(localStorage.getItem(storageKey) ?? 'null'),
        save: async tokens => localStorage.setItem(storageKey, JSON.stringify(tokens)),
        clear: async () => localStorage.removeItem(storageKey),
    }
}
