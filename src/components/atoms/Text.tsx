import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import {
    type ColorName,
    getMaxFontScale,
    type TextVariant,
    typography,
    useTheme,
} from '@ripline/theme'

interface TextProps extends NativeTextProps {
    variant?: TextVariant
    color?: ColorName
    align?: 'left' | 'center' | 'right'
    children: ReactNode
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label']

export default function Text({ variant = 'body', color, align, style, ...textProps }: TextProps) {
    const { colors } = useTheme()
    const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text')
    return (
        <NativeText
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
            {...textProps}
        />
    )
}
