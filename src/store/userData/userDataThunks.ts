import { RecordTransaction } from '@ripline/domain/records/RecordTransaction'
import { getAccount } from '@ripline/store/account/getAccount'
import type { AppThunk, RootState } from '@ripline/store/types'
import type { UserValues } from '@ripline/types/userValues'

/**
 * Stores the edits that `edit` makes, with `values`, in one transaction and queues their upload.
 * `edit` receives the state after every earlier save. When storage fails, it rejects and nothing changes.
 */
export const saveRecords =
    <Result>(
        edit: (transaction: RecordTransaction, state: RootState) => Result,
        values?: Partial<UserValues>,
    ): AppThunk<Promise<Result>> =>
    async (_, getState, context) => {
        const { database, scheduler } = getAccount(context)
        let result!: Result
        await database.write(({ tables }) => {
            const transaction = new RecordTransaction(tables, context.getCurrentTime())
            result = edit(transaction, getState())
            return { records: transaction.changes, values }
        })
        scheduler.requestDebouncedSync()
        return result
    }

export const saveUserValues =
    (values: Partial<UserValues>): AppThunk<Promise<void>> =>
    async (_dispatch, _getState, context) =>
        getAccount(context).database.writeValues(values)
