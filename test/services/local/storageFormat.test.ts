import { migrateStorage } from '@ripline/services/local/storageFormat'

import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore'

const appendToLog = text => async store => ({ log: (await store.getMany(['log'])).log + text })

const MIGRATIONS = [appendToLog(' to 2'), appendToLog(' to 3')]

it('stamps a new store with the current version and runs no migration', async () => {
    const store = new FakeKeyValueStore()

    await migrateStorage(store, MIGRATIONS)

    expect(Object.fromEntries(store.entries)).toEqual({ formatVersion: '3' })
})

it.each([
    ['1', 'start to 2 to 3'],
    ['2', 'start to 3'],
    ['3', 'start'],
])('runs the migrations after version %s in order', async (formatVersion, expectedLog) => {
    const store = new FakeKeyValueStore({ formatVersion, log: 'start' })

    await migrateStorage(store, MIGRATIONS)

    expect(Object.fromEntries(store.entries)).toEqual({ formatVersion: '3', log: expectedLog })
})

it('writes a migration of more keys than one storage call takes', async () => {
    const store = new FakeKeyValueStore({ formatVersion: '1' })
    const entries = Object.fromEntries(Array.from({ length: 1_200 }, (_, index) => [index, '0']))

    await migrateStorage(store, [async () => entries])

    expect(Object.fromEntries(store.entries)).toEqual({ ...entries, formatVersion: '2' })
})

it('stays at the last completed version when a migration fails', async () => {
    const store = new FakeKeyValueStore({ formatVersion: '1', log: 'start' })
    const failMigration = () => Promise.reject(new Error('migration failed'))

    await expect(migrateStorage(store, [MIGRATIONS[0], failMigration])).rejects.toThrow()

    expect(Object.fromEntries(store.entries)).toEqual({ formatVersion: '2', log: 'start to 2' })
})
