import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '@ripline/components/atoms/IconButton'
import Text from '@ripline/components/atoms/Text'
import { useEntranceAnimation } from '@ripline/hooks/useEntranceAnimation'
import { createStylesHook, radii, spacing } from '@ripline/theme'

import ActionBar from './ActionBar'
import Overlay from './Overlay'

export interface BottomSheetProps {
    visible: boolean
    title: string
    onClose: () => void
    /** Controls before the close button. */
    actions?: ReactNode
    footer?: ReactNode
    /** Set to false for content that scrolls itself; it then gets no padding. */
    scrollable?: boolean
    /** Takes the available height, which a virtualized list requires. */
    fullHeight?: boolean
    children: ReactNode
}

const SLIDE_IN = { from: { transform: [{ translateY: '100%' as const }] } }

export default function BottomSheet({
    visible,
    title,
    onClose,
    actions,
    footer,
    scrollable = true,
    fullHeight = false,
    children,
}: BottomSheetProps) {
    const styles = useStyles()
    const insets = useSafeAreaInsets()
    const slideIn = useEntranceAnimation(SLIDE_IN)
    return (
        <Overlay visible={visible} label={title} onClose={onClose}>
            <Animated.View
                style={[
                    styles.sheet,
                    fullHeight && styles.fullHeight,
                    { paddingBottom: insets.bottom },
                    slideIn,
                ]}
            >
                <View style={styles.header}>
                    <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                        {title}
                    </Text>
                    {actions}
                    <IconButton icon="close" label={`Close ${title}`} onPress={onClose} />
                </View>
                {scrollable ? (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {footer ? <ActionBar>{footer}</ActionBar> : null}
            </Animated.View>
        </Overlay>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    sheet: {
        flexShrink: 1,
        marginTop: 'auto',
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.background,
        boxShadow: `0 -1px 0 ${colors.outline}`,
    },
    fullHeight: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: 6,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}))
