import MaterialDesignIcons, {
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons'
import type { ComponentProps, ReactNode } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { type ColorScheme, themes } from './themes'
import { ThemeContext } from './useTheme'

export type ThemePreference = 'system' | ColorScheme

interface ThemeProviderProps {
    preference: ThemePreference
    children: ReactNode
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, color, size }) => (
        <MaterialDesignIcons
            aria-hidden
            name={name as MaterialDesignIconsIconName}
            color={color}
            size={size}
        />
    ),
}

export default function ThemeProvider({ preference, children }: ThemeProviderProps) {
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark'
    const theme = themes[preference === 'system' ? systemScheme : preference]
    return (
        <ThemeContext value={theme}>
            <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <PaperProvider theme={theme.paperTheme} settings={paperSettings}>
                {children}
            </PaperProvider>
        </ThemeContext>
    )
}
