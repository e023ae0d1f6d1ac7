import type { KeyValueStore } from '@ripline/types/dependencies'

import { readValue, writeEntries } from './keyValueQueries'

const FORMAT_VERSION_KEY = 'formatVersion'

/**
 * Reads the store and returns the entries to overwrite. It writes nothing itself. After an
 * interruption it runs again, so it must accept entries that it has already upgraded.
 */
export type StorageMigration = (store: KeyValueStore) => Promise<Record<string, string>>

/** The migration at index `n` upgrades format `n + 1` to format `n + 2`. */
const MIGRATIONS: StorageMigration[] = []

export class NewerStorageFormatError extends Error {
    constructor(storedVersion: number, supportedVersion: number) {
        super(`storage format must be at most ${supportedVersion}, got ${storedVersion}`)
        this.name = 'NewerStorageFormatError'
    }
}

/**
 * Upgrades the store to the current format, storing each version after its entries. A store from a
 * newer app is left untouched.
 */
export async function migrateStorage(store: KeyValueStore, migrations = MIGRATIONS): Promise<void> {
    const currentVersion = migrations.length + 1
    const storedVersion = await readValue<number>(store, FORMAT_VERSION_KEY)
    if (storedVersion === null) {
        return store.setMany({ [FORMAT_VERSION_KEY]: String(currentVersion) })
    }
    if (storedVersion > currentVersion) {
        throw new NewerStorageFormatError(storedVersion, currentVersion)
    }
    let version = storedVersion
    for (const migrate of migrations.slice(storedVersion - 1)) {
        version += 1
        const entries = Object.entries(await migrate(store))
        await writeEntries(store, [...entries, [FORMAT_VERSION_KEY, String(version)]])
    }
}
