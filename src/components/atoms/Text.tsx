import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { type ColorName, fonts, type TextVariant, typography, useTheme } from '@ripline/theme'

interface TextProps extends NativeTextProps {
    variant?: TextVariant
    color?: ColorName
    align?: 'left' | 'center' | 'right'
    children: ReactNode
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label']

// Display text is already large, so it follows the system font scale less than body text.
const MAX_DISPLAY_FONT_SCALE = 1.3
const MAX_BODY_FONT_SCALE = 2

export default function Text({ variant = 'body', color, align, style, ...textProps }: TextProps) {
    const { colors } = useTheme()
    const variantStyle = typography[variant]
    const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text')
    return (
        <NativeText
            maxFontSizeMultiplier={
                variantStyle.fontFamily === fonts.display
                    ? MAX_DISPLAY_FONT_SCALE
                    : MAX_BODY_FONT_SCALE
            }
            style={[variantStyle, { color: colors[colorName], textAlign: align }, style]}
            {...textProps}
        />
    )
}
