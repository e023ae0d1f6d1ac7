import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Makes VoiceOver read `message` when it appears. `accessibilityLiveRegion` works on Android only. */
export function useAlertAnnouncement(message: string | undefined) {
    useEffect(() => {
        if (message && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message)
        }
    }, [message])
}
