import type { ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook, spacing } from '@ripline/theme'

import ActionBar from './ActionBar'
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader'

export interface ScreenProps extends ScreenHeaderProps {
    /** Fixed under the header. It may be a component that renders nothing. */
    banner?: ReactNode
    /** Fixed under the banner: a search bar, a chip row. */
    toolbar?: ReactNode
    /** A button or a `ButtonRow`, fixed at the bottom and kept above the keyboard. */
    footer?: ReactNode
    onFooterHeightChange?: (height: number) => void
    children: ReactNode
}

/** The frame of a screen whose content scrolls itself, such as a `VirtualList`. */
export default function Screen({
    banner,
    toolbar,
    footer,
    onFooterHeightChange,
    children,
    ...headerProps
}: ScreenProps) {
    const styles = useStyles()
    const insets = useSafeAreaInsets()
    const hasHeader = Boolean(headerProps.title || headerProps.navigationButton)
    return (
        <View
            style={[
                styles.screen,
                {
                    paddingTop: insets.top,
                    paddingBottom: insets.bottom,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}
        >
            {hasHeader && <ScreenHeader {...headerProps} />}
            <View style={styles.fixedContent}>
                {banner}
                {toolbar}
                {/* The gap before this view is the bottom margin, so it exists only under content. */}
                <View />
            </View>
            <View style={styles.content}>{children}</View>
            {footer ? (
                <KeyboardStickyView
                    offset={{ opened: insets.bottom }}
                    onLayout={event => onFooterHeightChange?.(event.nativeEvent.layout.height)}
                >
                    <ActionBar>{footer}</ActionBar>
                </KeyboardStickyView>
            ) : null}
        </View>
    )
}

const useStyles = createStylesHook(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    fixedContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
    content: { flex: 1 },
}))
