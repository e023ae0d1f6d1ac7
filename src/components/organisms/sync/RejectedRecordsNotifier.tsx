import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'

import { showErrorToast } from '@ripline/components/molecules/toast'
import { formatCount } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectRejectedCount } from '@ripline/store/sync/syncSelectors'

/** Shows a toast when the server rejects records. Mount it outside the screens, which freeze when covered. */
export default function RejectedRecordsNotifier() {
    const navigation = useNavigation()
    const rejectedCount = useAppSelector(selectRejectedCount)
    const previousCountRef = useRef(rejectedCount)

    useEffect(() => {
        if (rejectedCount > previousCountRef.current) {
            showErrorToast(`The server refused ${formatCount(rejectedCount, 'change')}`, {
                label: 'Review',
                onPress: () => navigation.navigate('RejectedRecords'),
            })
        }
        previousCountRef.current = rejectedCount
    }, [navigation, rejectedCount])

    return null
}
