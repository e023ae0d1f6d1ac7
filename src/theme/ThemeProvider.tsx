import type { ReactNode } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { type ColorScheme, themes } from './themes'
import { ThemeContext } from './useTheme'

export type ThemePreference = 'system' | ColorScheme

interface ThemeProviderProps {
    preference: ThemePreference
    children: ReactNode
}

export default function ThemeProvider({ preference, children }: ThemeProviderProps) {
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark'
    const theme = themes[preference === 'system' ? systemScheme : preference]
    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
        </ThemeContext>
    )
}
