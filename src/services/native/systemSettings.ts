import { Appearance, Linking } from 'react-native'

import type { SystemSettings } from '@ripline/types/dependencies'

export const systemSettings: SystemSettings = {
    openAppSettings: () => Linking.openSettings(),
    setColorScheme: preference =>
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
}
