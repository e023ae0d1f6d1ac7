import { StyleSheet, View } from 'react-native'

import Logo from '@ripline/components/atoms/Logo'
import EmptyState from '@ripline/components/molecules/EmptyState'
import ErrorState from '@ripline/components/molecules/ErrorState'
import ScrollScreen from '@ripline/components/molecules/ScrollScreen'
import type { StartupFailure } from '@ripline/store/account/accountSlice'

interface StartupScreenProps {
    failure: StartupFailure | null
    onRetry: () => void
}

/** Continues the native launch screen while storage is read, or says why it cannot be. */
export default function StartupScreen({ failure, onRetry }: StartupScreenProps) {
    return (
        <ScrollScreen>
            {failure === null && (
                <View style={styles.logo}>
                    <Logo large />
                </View>
            )}
            {failure === 'storageUnreadable' && (
                <ErrorState
                    title="Could not open your data"
                    message="Ripline could not read this phone’s storage. Nothing has been changed. If the phone is full, free some space first."
                    onRetry={onRetry}
                />
            )}
            {failure === 'newerStorageFormat' && (
                <EmptyState
                    icon="cellphone-arrow-down"
                    title="Update Ripline"
                    message="A newer version of Ripline saved the data on this phone. Nothing has been changed. Install the latest version to open it."
                />
            )}
        </ScrollScreen>
    )
}

const styles = StyleSheet.create({
    logo: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
})
