import { getRejectionReason } from '@ripline/domain/records/rejectionReason'
import type { SyncState } from '@ripline/types/records'

import Banner from './Banner'

interface RejectionBannerProps {
    record: SyncState | undefined
}

/** Renders nothing unless the server refused `record`. */
export default function RejectionBanner({ record }: RejectionBannerProps) {
    if (!record?.rejection) {
        return null
    }
    const reason = getRejectionReason(record.rejection.field)
    return <Banner tone="error" message={`${reason} Edit and save to sync it again.`} />
}
