import { type ComponentProps, useEffect, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, {
    type ToastConfig,
    type ToastConfigParams,
    type ToastShowParams,
} from 'react-native-toast-message'

import { ANIMATION_DURATION_MS, sizes, spacing } from '@ripline/theme'

import type { ToastAction } from './toast'
import ToastCard from './ToastCard'

interface ToastHostProps {
    position?: 'top' | 'bottom'
}

function createRenderer(tone: ComponentProps<typeof ToastCard>['tone']) {
    return ({ isVisible, text1, props, hide }: ToastConfigParams<{ action?: ToastAction }>) =>
        isVisible ? (
            <ToastCard tone={tone} message={text1} action={props.action} onHide={hide} />
        ) : null
}

const config: ToastConfig = {
    success: createRenderer('success'),
    error: createRenderer('error'),
    info: createRenderer('info'),
}

const ANIMATED = { type: 'timing', duration: ANIMATION_DURATION_MS } as const
const IMMEDIATE = { type: 'timing', duration: 0 } as const

/** Displays toasts. The app mounts one and each `Overlay` another; the last one rendered is used. */
export default function ToastHost({ position = 'bottom' }: ToastHostProps) {
    const insets = useSafeAreaInsets()
    const isMotionReduced = useReducedMotion()
    const visibleToastRef = useRef<ToastShowParams | null>(null)

    // A toast outlives the sheet that showed it by moving to the host underneath.
    useEffect(
        () => () => {
            if (visibleToastRef.current) {
                Toast.show(visibleToastRef.current)
            }
        },
        [],
    )

    return (
        <KeyboardStickyView
            enabled={position === 'bottom'}
            offset={{ opened: insets.bottom }}
            pointerEvents="box-none"
            style={StyleSheet.absoluteFill}
        >
            <Toast
                config={config}
                position={position}
                topOffset={insets.top + spacing.sm}
                bottomOffset={insets.bottom + sizes.floatingButtonClearance}
                // The library's own keyboard avoidance works on iOS only.
                avoidKeyboard={false}
                animationConfig={isMotionReduced ? IMMEDIATE : ANIMATED}
                onShow={toast => {
                    visibleToastRef.current = toast
                }}
                onHide={() => {
                    visibleToastRef.current = null
                }}
            />
        </KeyboardStickyView>
    )
}
