import { Children, cloneElement, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@ripline/theme'

import type { ButtonProps } from './Button'

interface ButtonRowProps {
    children: ReactNode
}

/** Gives its `Button` children the same width and height. */
export default function ButtonRow({ children }: ButtonRowProps) {
    return (
        <View style={styles.row}>
            {Children.toArray(children)
                .filter(isValidElement<ButtonProps>)
                .map(child => cloneElement(child, { style: styles.button }))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    button: { flex: 1 },
})
