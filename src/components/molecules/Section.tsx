import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@ripline/theme'

import SectionHeader from './SectionHeader'

interface SectionProps extends ComponentProps<typeof SectionHeader> {
    children: ReactNode
}

/** A header with its content, spaced for a `ScrollScreen` or a `BottomSheet`. */
export default function Section({ children, ...headerProps }: SectionProps) {
    return (
        <View style={styles.section}>
            <SectionHeader {...headerProps} />
            <View style={styles.content}>{children}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    section: { marginTop: -spacing.xs },
    content: { gap: spacing.md },
})
