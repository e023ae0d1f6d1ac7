import type { SignedInAccount } from '@ripline/services/sync/SignedInAccount'
import type { ThunkContext } from '@ripline/store/types'

export function getAccount({ account }: ThunkContext): SignedInAccount {
    if (!account) {
        throw new Error('this action requires a signed-in account')
    }
    return account
}
