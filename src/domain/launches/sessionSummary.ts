import { memoizeByReference } from '@ripline/domain/memoizeByReference'
import type { Launch, LaunchSession, Local, SyncState } from '@ripline/types/records'

import type { LaunchTotals } from './launchStatistics'

export interface SessionSummary {
    session: Local<LaunchSession>
    /** Without deleted launches, in no particular order. */
    launches: readonly Local<Launch>[]
    totals: LaunchTotals
}

const findUnsyncedLaunch = memoizeByReference(
    (launches: SessionSummary['launches']) =>
        launches.find(launch => launch.rejection) ?? launches.find(launch => !launch.synced),
)

/** A session is rejected or pending when its own record or any of its launches is. */
export function getSessionSyncState({ session, launches }: SessionSummary): SyncState {
    const { synced, rejection } = session.rejection
        ? session
        : findUnsyncedLaunch(launches) ?? session
    return { synced, rejection }
}
