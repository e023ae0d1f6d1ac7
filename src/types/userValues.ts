import type { MatchDraft } from '@ripline/domain/matches/matchDraft'

/** A user's values that stay on this phone. Each is stored under its own key. */
export interface UserValues {
    /** The server database that the records were last synced with, and the position in it. */
    syncPosition: { epoch: string; cursor: string | null } | null
    lastSyncedAt: string | null
    /** Set before the request, so that the local data is cleared even if the response is lost. */
    isAccountDeletionRequested: boolean
    /** The new match in the editor, stored after each change so that it survives the process. */
    unfinishedMatch: MatchDraft | null
    /** Not synced, because the Bluetooth id of a sensor differs between phones. */
    lastSensor: { id: string; name: string } | null
}
