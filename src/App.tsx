import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { DependenciesContext } from '@ripline/hooks/useDependencies'
import { type AppStore, createAppStore } from '@ripline/store/createAppStore'
import type { AppDependencies } from '@ripline/types/dependencies'

import ThemedApp from './ThemedApp'

interface AppProps {
    dependencies: AppDependencies
    /** A store that was created with `dependencies`. The default is a new one. */
    store?: AppStore
}

export default function App({ dependencies, store }: AppProps) {
    const [appStore] = useState(() => store ?? createAppStore(dependencies))
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <DependenciesContext value={dependencies}>
                        <Provider store={appStore}>
                            <ThemedApp />
                        </Provider>
                    </DependenciesContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
