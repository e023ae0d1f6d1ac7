import { Children, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@ripline/theme'

interface ButtonRowProps {
    children: ReactNode
}

/** Gives each direct child an equal share of the width. */
export default function ButtonRow({ children }: ButtonRowProps) {
    return (
        <View style={styles.row}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map(child => (
                    <View key={child.key} style={styles.cell}>
                        {child}
                    </View>
                ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    cell: { flex: 1, justifyContent: 'center' },
})
