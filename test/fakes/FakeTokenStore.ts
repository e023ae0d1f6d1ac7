import type { Tokens } from '@ripline/types/api'
import type { TokenStore } from '@ripline/types/dependencies'

export class FakeTokenStore implements TokenStore {
    tokens: Tokens | null = null

    async load() {
        return this.tokens
    }

    async save(tokens: Tokens) {
        this.tokens = tokens
    }

    async clear() {
        this.tokens = null
    }
}
