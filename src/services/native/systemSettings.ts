import { Linking } from 'react-native'

import type { SystemSettings } from '@ripline/types/dependencies'

export const systemSettings: SystemSettings = {
    openAppSettings: () => Linking.openSettings(),
}
