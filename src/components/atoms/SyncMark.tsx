import { View } from 'react-native'

import type { SyncState } from '@ripline/types/records'

import Icon from './Icon'

/** Renders nothing for a synced record. */
export default function SyncMark({ synced, rejection }: SyncState) {
    if (synced) {
        return null
    }
    return (
        <View accessible role="img" aria-label={rejection ? 'Could not sync' : 'Waiting to sync'}>
            <Icon
                name={rejection ? 'alert-circle-outline' : 'cloud-upload-outline'}
                color={rejection ? 'error' : 'textMuted'}
                size={16}
            />
        </View>
    )
}
