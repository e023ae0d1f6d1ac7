import { Mutex } from 'async-mutex'
import chunk from 'lodash/chunk'
import groupBy from 'lodash/groupBy'

import { putRecords } from '@ripline/domain/records/recordTable'
import { getTable, RECORD_TYPES, type RecordTables } from '@ripline/domain/records/recordTables'
import type { KeyValueStore } from '@ripline/types/dependencies'
import type { TypedRecord } from '@ripline/types/records'
import type { UserValues } from '@ripline/types/userValues'

import { KEYS_PER_QUERY } from './keyValueQueries'
import { serializeRecords, serializeValues, type UserData } from './userDataStorage'

export interface UserDataChanges {
    records?: readonly TypedRecord[]
    values?: Partial<UserValues>
}

function applyRecordChanges(tables: RecordTables, changes: readonly TypedRecord[]): RecordTables {
    const changesByType = groupBy(changes, change => change.type)
    return RECORD_TYPES.reduce((result, type) => {
        const records = changesByType[type]?.map(change => change.record)
        return records ? { ...result, [type]: putRecords(getTable(tables, type), records) } : result
    }, tables)
}

/** One user's data in memory. Writes run one at a time and reach storage before memory. */
export class LocalDatabase {
    private readonly writeMutex = new Mutex()
    private isClosed = false

    constructor(
        private readonly store: KeyValueStore,
        private readonly userId: string,
        public data: UserData,
        private readonly onChange: (data: UserData) => void,
    ) {}

    /**
     * Commits the changes that `planChanges` derives from the latest data, or none of them. More
     * than `KEYS_PER_QUERY` records take several transactions, in order and with the values in the
     * last, so an interruption never leaves a sync position ahead of its records.
     */
    write(planChanges: (data: UserData) => UserDataChanges): Promise<void> {
        return this.writeMutex.runExclusive(async () => {
            if (this.isClosed) {
                throw new Error(`local database of user ${this.userId} is closed`)
            }
            const { records = [], values } = planChanges(this.data)
            const batches = chunk(records, KEYS_PER_QUERY)
            const lastBatch = batches.pop()
            for (const batch of batches) {
                await this.commitChanges({ records: batch })
            }
            if (lastBatch || values) {
                await this.commitChanges({ records: lastBatch, values })
            }
        })
    }

    writeValues(values: Partial<UserValues>): Promise<void> {
        return this.write(() => ({ values }))
    }

    /** Completes the writes that are already queued and refuses later ones. */
    close(): Promise<void> {
        return this.writeMutex.runExclusive(() => {
            this.isClosed = true
        })
    }

    private async commitChanges({ records = [], values }: UserDataChanges): Promise<void> {
        const tables = applyRecordChanges(this.data.tables, records)
        await this.store.setMany({
            ...serializeRecords(this.userId, tables, records),
            ...serializeValues(this.userId, values ?? {}),
        })
        this.data = {
            tables,
            values: values ? { ...this.data.values, ...values } : this.data.values,
        }
        this.onChange(this.data)
    }
}
