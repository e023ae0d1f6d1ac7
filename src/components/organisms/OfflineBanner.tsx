import Banner from '@ripline/components/molecules/Banner'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectIsOnline } from '@ripline/store/sync/syncSelectors'

/** Renders nothing while the phone is online. */
export default function OfflineBanner() {
    const isOnline = useAppSelector(selectIsOnline)
    return isOnline ? null : (
        <Banner tone="offline" message="Offline. Changes are saved on this phone." />
    )
}
