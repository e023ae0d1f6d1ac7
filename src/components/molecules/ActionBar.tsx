import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createStylesHook, spacing } from '@ripline/theme'

interface ActionBarProps {
    children: ReactNode
}

/** The bar behind the `footer` of a screen or a sheet. */
export default function ActionBar({ children }: ActionBarProps) {
    const styles = useStyles()
    return <View style={styles.bar}>{children}</View>
}

const useStyles = createStylesHook(({ colors }) => ({
    bar: {
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.outline,
        backgroundColor: colors.background,
    },
}))
