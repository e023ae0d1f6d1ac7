import chunk from 'lodash/chunk'

import type { KeyValueStore } from '@ripline/types/dependencies'

/**
 * SQLite before Android 12 allows 999 variables in one query. That limits `setMany` too, which
 * reads the written keys back.
 */
export const KEYS_PER_QUERY = 900

export async function listKeys(store: KeyValueStore, prefix: string): Promise<string[]> {
    const allKeys = await store.getAllKeys()
    return allKeys.filter(key => key.startsWith(prefix)).sort()
}

/** Calls `visit` with the parsed value of each key that starts with `prefix`, in key order. */
export async function visitEntries(
    store: KeyValueStore,
    prefix: string,
    visit: (keySuffix: string, value: unknown) => void,
): Promise<void> {
    for (const keys of chunk(await listKeys(store, prefix), KEYS_PER_QUERY)) {
        const values = await store.getMany(keys)
        for (const key of keys) {
            visit(key.slice(prefix.length), JSON.parse(values[key] ?? 'null'))
        }
    }
}

export async function readValue<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
    const values = await store.getMany([key])
    return JSON.parse(values[key] ?? 'null')
}

export function writeValue(store: KeyValueStore, key: string, value: unknown): Promise<void> {
    return store.setMany({ [key]: JSON.stringify(value) })
}

/** Writes `entries` in the given order, in as many transactions as their number requires. */
export async function writeEntries(store: KeyValueStore, entries: [string, string][]) {
    for (const queryEntries of chunk(entries, KEYS_PER_QUERY)) {
        await store.setMany(Object.fromEntries(queryEntries))
    }
}

/** Removes `keys` in the given order. */
export async function removeKeys(store: KeyValueStore, keys: string[]): Promise<void> {
    for (const queryKeys of chunk(keys, KEYS_PER_QUERY)) {
        await store.removeMany(queryKeys)
    }
}

/** Pads `index` so that keys sort in numeric order. */
export function formatChunkIndex(index: number): string {
    return String(index).padStart(5, '0')
}
