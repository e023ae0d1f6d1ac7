import type { KeyValueStore } from '@ripline/types/dependencies'

const MAX_VALUE_LENGTH = 2_000_000
const MAX_KEYS_PER_QUERY = 999

/** In-memory storage with Android's limits on the size of a value and the keys of one query. */
export class FakeKeyValueStore implements KeyValueStore {
    readonly entries: Map<string, string>
    isReadFailing = false
    isWriteFailing = false

    constructor(entries: Record<string, string> = {}) {
        this.entries = new Map(Object.entries(entries))
    }

    async getAllKeys() {
        this.checkRead()
        return [...this.entries.keys()]
    }

    async getMany(keys: string[]) {
        this.checkRead()
        this.checkKeyCount(keys)
        const values: Record<string, string | null> = {}
        for (const key of keys) {
            const value = this.entries.get(key) ?? null
            if (value !== null && value.length > MAX_VALUE_LENGTH) {
                throw new Error(`value of ${key} is too large to read: ${value.length} characters`)
            }
            values[key] = value
        }
        return values
    }

    async setMany(entries: Record<string, string>) {
        this.checkWrite()
        // AsyncStorage reads the written keys back in one query.
        this.checkKeyCount(Object.keys(entries))
        Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value))
    }

    async removeMany(keys: string[]) {
        this.checkWrite()
        this.checkKeyCount(keys)
        keys.forEach(key => this.entries.delete(key))
    }

    private checkRead() {
        if (this.isReadFailing) {
            throw new Error('storage read failed')
        }
    }

    private checkWrite() {
        if (this.isWriteFailing) {
            throw new Error('storage write failed')
        }
    }

    private checkKeyCount(keys: string[]) {
        if (keys.length > MAX_KEYS_PER_QUERY) {
            throw new Error(`keys must number at most ${MAX_KEYS_PER_QUERY}, got ${keys.length}`)
        }
    }
}
