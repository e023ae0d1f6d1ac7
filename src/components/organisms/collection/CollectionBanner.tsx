import Banner from '@ripline/components/molecules/Banner'
import OfflineBanner from '@ripline/components/organisms/OfflineBanner'
import FirstSyncError from '@ripline/components/organisms/profile/FirstSyncError'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { selectCatalogueRefreshStatus } from '@ripline/store/catalogue/catalogueSelectors'
import { refreshCatalogue } from '@ripline/store/catalogue/catalogueThunks'
import { selectHasUnresolvedParts } from '@ripline/store/collection/collectionSelectors'
import { selectIsFirstSyncBlocked, selectIsOnline } from '@ripline/store/sync/syncSelectors'

/** Gives the most important reason why the collection may be incomplete, if there is one. */
export default function CollectionBanner() {
    const dispatch = useAppDispatch()
    const isOnline = useAppSelector(selectIsOnline)
    const isFirstSyncBlocked = useAppSelector(selectIsFirstSyncBlocked)
    const hasUnresolvedParts = useAppSelector(selectHasUnresolvedParts)
    const isCatalogueLoading = useAppSelector(selectCatalogueRefreshStatus) === 'running'

    if (isOnline && isFirstSyncBlocked) {
        return <FirstSyncError compact />
    }
    if (hasUnresolvedParts) {
        return (
            <Banner
                icon="cloud-download-outline"
                message="Part names appear once the Catalogue has downloaded."
                action={
                    isCatalogueLoading
                        ? undefined
                        : { label: 'Retry', onPress: () => dispatch(refreshCatalogue()) }
                }
            />
        )
    }
    return <OfflineBanner />
}
