import EventEmitter from 'eventemitter3'

import type { KeyValueStore } from '@ripline/types/dependencies'

export type StorageOperation = 'read' | 'write'
export type StorageFault = 'fail' | 'hang'

/** Faults are kept in `sessionStorage`, so that they also apply to the next start of the app. */
export const getFaultStorageKey = (operation: StorageOperation) => `ripline.fault.${operation}`

/** Wraps a store so that its reads or writes can fail or hang. */
export class FaultyKeyValueStore implements KeyValueStore {
    private readonly emitter = new EventEmitter<'change'>()

    constructor(private readonly store: KeyValueStore) {}

    /** Hanging operations continue when the fault changes. */
    setFault(operation: StorageOperation, fault: StorageFault | null): void {
        sessionStorage.setItem(getFaultStorageKey(operation), fault ?? '')
        this.emitter.emit('change')
    }

    async getAllKeys() {
        await this.applyFault('read')
        return this.store.getAllKeys()
    }

    async getMany(keys: string[]) {
        await this.applyFault('read')
        return this.store.getMany(keys)
    }

    async setMany(entries: Record<string, string>) {
        await this.applyFault('write')
        return this.store.setMany(entries)
    }

    async removeMany(keys: string[]) {
        await this.applyFault('write')
        return this.store.removeMany(keys)
    }

    private async applyFault(operation: StorageOperation): Promise<void> {
        const getFault = () => sessionStorage.getItem(getFaultStorageKey(operation))
        while (getFault() === 'hang') {
            await new Promise(resolve => this.emitter.once('change', resolve))
        }
        if (getFault() === 'fail') {
            throw new Error(`Injected storage fault: ${operation} failed`)
        }
    }
}
