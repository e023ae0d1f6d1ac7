import type { TokenStore } from '@ripline/types/dependencies'

export const TOKEN_STORAGE_KEY = 'ripline.tokens'

/** Stands in for the keychain. */
export const browserTokenStore: TokenStore = {
    load: async () => JSON.parse(localStorage.getItem(TOKEN_STORAGE_KEY) ?? 'null'),
    save: async tokens => localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
}
