import { type ReactNode, useDeferredValue, useEffect } from 'react'
import { Keyboard, Modal, Platform, Pressable, StyleSheet, TextInput, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useEntranceAnimation } from '@ripline/hooks/useEntranceAnimation'
import { ANIMATION_DURATION_MS, createStylesHook } from '@ripline/theme'

import { hideToast } from './toast'
import ToastHost from './ToastHost'

interface OverlayProps {
    visible: boolean
    label: string
    /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
    onClose: () => void
    children: ReactNode
}

// Leaves the screen's header visible above a full-height sheet.
const TOP_MARGIN = 56

const FADE_IN = { from: { opacity: 0 } }

/** Android shows no keyboard for an `autoFocus` input that mounts before its window has focus. */
function refocusInput() {
    const input = TextInput.State.currentlyFocusedInput()
    if (input && !KeyboardController.isVisible()) {
        input.blur()
        input.focus()
    }
}

function scheduleRefocus() {
    setTimeout(refocusInput, ANIMATION_DURATION_MS)
}

/** The native modal window of sheets and dialogs. Its children are mounted only while visible. */
export default function Overlay({ visible, label, onClose, children }: OverlayProps) {
    const styles = useStyles()
    const insets = useSafeAreaInsets()
    const fadeIn = useEntranceAnimation(FADE_IN)
    // iOS presents one sibling modal at a time, so opening is deferred until a closing one is gone.
    const isPresented = useDeferredValue(visible, false) && visible

    useEffect(() => {
        if (visible) {
            Keyboard.dismiss()
            // The expiry of a toast underneath would make its host the active one, behind this window.
            hideToast()
        }
    }, [visible])

    if (!isPresented) {
        return null
    }
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
            onShow={Platform.OS === 'android' ? scheduleRefocus : undefined}
        >
            <GestureHandlerRootView style={styles.fill}>
                <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeIn]} />
                <KeyboardAvoidingView
                    behavior="padding"
                    keyboardVerticalOffset={-insets.bottom}
                    style={styles.fill}
                >
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={onClose}
                        style={[StyleSheet.absoluteFill, styles.dismissTarget]}
                    />
                    <View
                        onAccessibilityEscape={onClose}
                        style={[styles.passThrough, { marginTop: insets.top + TOP_MARGIN }]}
                    >
                        {children}
                    </View>
                </KeyboardAvoidingView>
                <ToastHost position="top" />
            </GestureHandlerRootView>
        </Modal>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.scrim },
    dismissTarget: { outlineStyle: 'solid', outlineWidth: 0 },
    passThrough: { flex: 1, pointerEvents: 'box-none' },
}))
