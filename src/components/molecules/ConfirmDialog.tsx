import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button, { type ButtonProps } from '@ripline/components/atoms/Button'
import Text from '@ripline/components/atoms/Text'
import { useDoubleTapGuard } from '@ripline/hooks/useDoubleTapGuard'
import { useEntranceAnimation } from '@ripline/hooks/useEntranceAnimation'
import { createStylesHook, radii, spacing } from '@ripline/theme'

import Overlay from './Overlay'

export interface ConfirmDialogProps {
    visible: boolean
    title: string
    message?: string
    confirmLabel: string
    cancelLabel?: string
    destructive?: boolean
    /** Shows progress on the confirm button and blocks the other choices. */
    loading?: boolean
    /** A third choice, between confirm and cancel. */
    alternative?: ButtonProps
    onConfirm: () => void
    onCancel: () => void
    /** A field or an error, which stays in view while `message` scrolls. */
    children?: ReactNode
}

const DIALOG_PADDING = 20
const ZOOM_IN = { from: { transform: [{ scale: 0.94 }] } }

/** It mounts with the dialog, possibly under the second tap of the double tap that opened it. */
function DestructiveButton(buttonProps: ButtonProps) {
    const doubleTapGuard = useDoubleTapGuard({ isInitiallyActive: true })
    return <Button {...buttonProps} variant="danger" disabled={doubleTapGuard.isActive} />
}

/** The caller hides it in each handler. */
export default function ConfirmDialog({
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive = false,
    loading = false,
    alternative,
    onConfirm,
    onCancel,
    children,
}: ConfirmDialogProps) {
    const styles = useStyles()
    const insets = useSafeAreaInsets()
    const zoomIn = useEntranceAnimation(ZOOM_IN)
    const ConfirmButton = destructive ? DestructiveButton : Button
    return (
        <Overlay visible={visible} label={title} onClose={() => !loading && onCancel()}>
            <View style={[styles.container, { paddingBottom: insets.bottom + spacing.xl }]}>
                <Animated.View style={[styles.dialog, zoomIn]}>
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        <Text role="heading" variant="title">
                            {title}
                        </Text>
                        {message ? <Text color="textMuted">{message}</Text> : null}
                    </ScrollView>
                    {children ? <View style={styles.fixedContent}>{children}</View> : null}
                    <View style={styles.buttons}>
                        <ConfirmButton label={confirmLabel} loading={loading} onPress={onConfirm} />
                        {alternative && (
                            <Button variant="secondary" disabled={loading} {...alternative} />
                        )}
                        <Button
                            variant="secondary"
                            label={cancelLabel}
                            disabled={loading}
                            onPress={onCancel}
                        />
                    </View>
                </Animated.View>
            </View>
        </Overlay>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xl,
        pointerEvents: 'box-none',
    },
    dialog: {
        width: '100%',
        maxWidth: 360,
        flexShrink: 1,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm, padding: DIALOG_PADDING, paddingBottom: spacing.sm },
    fixedContent: { gap: spacing.sm, paddingHorizontal: DIALOG_PADDING, paddingBottom: spacing.sm },
    buttons: { gap: spacing.sm, padding: DIALOG_PADDING, paddingTop: spacing.md },
}))
