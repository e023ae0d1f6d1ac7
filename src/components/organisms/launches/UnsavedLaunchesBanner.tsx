import Banner from '@ripline/components/molecules/Banner'
import { formatLaunchCount } from '@ripline/domain/format'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import { selectUnsavedLaunches } from '@ripline/store/launches/liveSessionSlice'
import { retryUnsavedLaunches } from '@ripline/store/launches/liveSessionThunks'

/** Renders nothing while every reading is stored. */
export default function UnsavedLaunchesBanner() {
    const dispatch = useAppDispatch()
    const unsavedCount = useAppSelector(selectUnsavedLaunches).length
    return unsavedCount === 0 ? null : (
        <Banner
            tone="error"
            message={`Could not save ${formatLaunchCount(
                unsavedCount,
            )}. Check that this phone has free space.`}
            action={{ label: 'Retry', onPress: () => dispatch(retryUnsavedLaunches()) }}
        />
    )
}
