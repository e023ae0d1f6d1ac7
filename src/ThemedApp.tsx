import ErrorBoundary from '@ripline/components/molecules/ErrorBoundary'
import ToastHost from '@ripline/components/molecules/ToastHost'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import AppNavigation from '@ripline/navigation/AppNavigation'
import { selectThemePreference } from '@ripline/store/settings/settingsSlice'
import { ThemeProvider } from '@ripline/theme'

export default function ThemedApp() {
    return (
        <ThemeProvider preference={useAppSelector(selectThemePreference)}>
            <ErrorBoundary>
                <AppNavigation />
            </ErrorBoundary>
            <ToastHost />
        </ThemeProvider>
    )
}
