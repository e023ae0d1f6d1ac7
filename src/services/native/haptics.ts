import { trigger } from 'react-native-haptic-feedback'

import type { Haptics } from '@ripline/types/dependencies'

export const haptics: Haptics = {
    triggerTick: () => trigger('impactMedium'),
}
