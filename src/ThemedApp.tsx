import { useEffect } from 'react'

import ErrorBoundary from '@ripline/components/molecules/ErrorBoundary'
import ToastHost from '@ripline/components/molecules/ToastHost'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDependencies } from '@ripline/hooks/useDependencies'
import AppNavigation from '@ripline/navigation/AppNavigation'
import { selectThemePreference } from '@ripline/store/settings/settingsSlice'
import { ThemeProvider } from '@ripline/theme'

export default function ThemedApp() {
    const { systemSettings } = useDependencies()
    const themePreference = useAppSelector(selectThemePreference)
    useEffect(() => {
        systemSettings.setColorScheme(themePreference)
    }, [systemSettings, themePreference])
    return (
        <ThemeProvider preference={themePreference}>
            <ErrorBoundary>
                <AppNavigation />
            </ErrorBoundary>
            <ToastHost />
        </ThemeProvider>
    )
}
