import type { TextStyle } from 'react-native'

/** Each family has one weight. Setting `fontWeight` makes Android fall back to the system font. */
export const fonts = {
    regular: 'Barlow-Regular',
    semiBold: 'Barlow-SemiBold',
    display: 'BarlowSemiCondensed-BoldItalic',
} as const

function createDisplayStyle(fontSize: number): TextStyle {
    return {
        fontFamily: fonts.display,
        fontSize,
        lineHeight: Math.round(fontSize * 1.2),
        // Android clips the overhang of the last italic glyph without trailing padding.
        paddingRight: Math.ceil(fontSize * 0.08),
    }
}

export const typography = {
    live: createDisplayStyle(80),
    headline: createDisplayStyle(44),
    display: createDisplayStyle(34),
    title: createDisplayStyle(26),
    number: createDisplayStyle(20),
    numberSmall: createDisplayStyle(14),
    lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 26 },
    rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
    secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
    badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
    label: {
        fontFamily: fonts.semiBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.9,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography

const MAX_DISPLAY_FONT_SCALE = 1.3
const MAX_BODY_FONT_SCALE = 2

/** Display text is already large, so it follows the system font scale less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
    return typography[variant].fontFamily === fonts.display
        ? MAX_DISPLAY_FONT_SCALE
        : MAX_BODY_FONT_SCALE
}
