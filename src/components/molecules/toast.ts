import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

export interface ToastAction {
    label: string
    onPress: () => void
}

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 7000

function showToast(type: 'success' | 'error' | 'info', message: string, action?: ToastAction) {
    AccessibilityInfo.announceForAccessibility(message)
    Toast.show({
        type,
        text1: message,
        props: { action },
        visibilityTime: action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    })
}

export function showSuccessToast(message: string, action?: ToastAction) {
    showToast('success', message, action)
}

export function showErrorToast(message: string, action?: ToastAction) {
    showToast('error', message, action)
}

export function showInfoToast(message: string, action?: ToastAction) {
    showToast('info', message, action)
}

export function showUndoToast(message: string, onUndo: () => void) {
    showToast('info', message, { label: 'Undo', onPress: onUndo })
}

export function hideToast() {
    Toast.hide()
}
