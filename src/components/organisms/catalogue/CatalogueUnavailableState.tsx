import { useEffect } from 'react'

import EmptyState from '@ripline/components/molecules/EmptyState'
import ErrorState from '@ripline/components/molecules/ErrorState'
import SkeletonRows from '@ripline/components/molecules/SkeletonRows'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import {
    selectCatalogueRefreshStatus,
    selectHasRefreshedCatalogue,
} from '@ripline/store/catalogue/catalogueSelectors'
import { refreshCatalogue, refreshCatalogueIfStale } from '@ripline/store/catalogue/catalogueThunks'
import { selectIsOnline } from '@ripline/store/sync/syncSelectors'

/** Stands in for catalogue content while none is cached, and downloads it once online. */
export default function CatalogueUnavailableState() {
    const dispatch = useAppDispatch()
    const status = useAppSelector(selectCatalogueRefreshStatus)
    const hasRefreshed = useAppSelector(selectHasRefreshedCatalogue)
    const isOnline = useAppSelector(selectIsOnline)
    const retryDownload = () => dispatch(refreshCatalogue())

    useEffect(() => {
        if (isOnline) {
            void dispatch(refreshCatalogueIfStale())
        }
    }, [dispatch, isOnline])

    if (!isOnline || status === 'connectionFailed') {
        return (
            <EmptyState
                icon="cloud-download-outline"
                iconColor="info"
                title="Catalogue needs a connection once"
                message="After one download, every part is available offline."
                action={{ label: 'Retry', loading: status === 'running', onPress: retryDownload }}
            />
        )
    }
    if (status === 'failed') {
        return (
            <ErrorState
                title="Could not load the Catalogue"
                message="The server had a problem, or this phone has no free space."
                onRetry={retryDownload}
            />
        )
    }
    if (status === 'idle' && hasRefreshed) {
        return (
            <EmptyState
                title="Nothing here yet"
                message="The Catalogue has nothing to show. You can still add custom parts."
                secondaryAction={{ label: 'Check again', onPress: retryDownload }}
            />
        )
    }
    return <SkeletonRows label="Loading the Catalogue" />
}
