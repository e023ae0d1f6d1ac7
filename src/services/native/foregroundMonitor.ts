import { AppState } from 'react-native'

import type { StatusMonitor } from '@ripline/types/dependencies'

export const foregroundMonitor: StatusMonitor = {
    subscribe(listener) {
        let isForeground = AppState.currentState !== 'background'
        const subscription = AppState.addEventListener('change', state => {
            if (isForeground !== (state !== 'background')) {
                isForeground = !isForeground
                listener(isForeground)
            }
        })
        listener(isForeground)
        return () => subscription.remove()
    },
}
