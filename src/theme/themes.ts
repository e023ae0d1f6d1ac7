import type { Theme as NavigationTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import { type Colors, darkColors, getTint, lightColors } from './colors'
import { fonts } from './typography'

export type ColorScheme = 'dark' | 'light'

export interface Theme {
    scheme: ColorScheme
    colors: Colors
    paperTheme: MD3Theme
    navigationTheme: NavigationTheme
}

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
    return {
        ...baseTheme,
        fonts: configureFonts({
            config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
        }),
        colors: {
            ...baseTheme.colors,
            primary: colors.accent,
            onPrimary: colors.background,
            primaryContainer: colors.primary,
            onPrimaryContainer: colors.onPrimary,
            secondary: colors.accent,
            onSecondary: colors.background,
            secondaryContainer: getTint(colors.accent),
            onSecondaryContainer: colors.accent,
            background: colors.background,
            onBackground: colors.text,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.surfaceRaised,
            onSurfaceVariant: colors.textMuted,
            outline: colors.outline,
            outlineVariant: colors.outline,
            error: colors.error,
            onError: colors.onError,
            backdrop: colors.scrim,
            elevation: {
                level0: 'transparent',
                level1: colors.surface,
                level2: colors.surface,
                level3: colors.surfaceRaised,
                level4: colors.surfaceRaised,
                level5: colors.surfaceRaised,
            },
        },
    }
}

function createNavigationTheme(scheme: ColorScheme, colors: Colors): NavigationTheme {
    const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const
    const semiBold = { fontFamily: fonts.semiBold, fontWeight: 'normal' } as const
    return {
        dark: scheme === 'dark',
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.surface,
            text: colors.text,
            border: colors.outline,
            notification: colors.error,
        },
        fonts: { regular, medium: semiBold, bold: semiBold, heavy: semiBold },
    }
}

function createTheme(scheme: ColorScheme, colors: Colors, basePaperTheme: MD3Theme): Theme {
    return {
        scheme,
        colors,
        paperTheme: createPaperTheme(basePaperTheme, colors),
        navigationTheme: createNavigationTheme(scheme, colors),
    }
}

export const themes: Record<ColorScheme, Theme> = {
    dark: createTheme('dark', darkColors, MD3DarkTheme),
    light: createTheme('light', lightColors, MD3LightTheme),
}
