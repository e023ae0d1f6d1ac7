import { cleanSingleLineText } from '@ripline/domain/text'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { Profile } from '@ripline/types/records'

export const saveDisplayName = (profile: Profile, displayName: string) =>
    saveRecords(transaction =>
        transaction.update('profile', profile, { displayName: cleanSingleLineText(displayName) }),
    )
