import { NavigationContainer } from '@react-navigation/native'
import { useEffect } from 'react'

import RejectedRecordsNotifier from '@ripline/components/organisms/sync/RejectedRecordsNotifier'
import { useAppDispatch, useAppSelector } from '@ripline/hooks/storeHooks'
import StartupScreen from '@ripline/screens/startup/StartupScreen'
import { selectAccount } from '@ripline/store/account/accountSlice'
import { startApp, stopApp } from '@ripline/store/account/accountThunks'
import { useTheme } from '@ripline/theme'

import RootNavigator from './RootNavigator'

/** Starts the app, then shows the screens that suit the state of the account. */
export default function AppNavigation() {
    const dispatch = useAppDispatch()
    const account = useAppSelector(selectAccount)
    const { navigationTheme } = useTheme()

    useEffect(() => {
        void dispatch(startApp())
        return () => {
            void dispatch(stopApp())
        }
    }, [dispatch])

    if (account.phase === 'starting' || account.phase === 'failed') {
        return (
            <StartupScreen
                failure={account.phase === 'failed' ? account.failure : null}
                onRetry={() => dispatch(startApp())}
            />
        )
    }
    return (
        <NavigationContainer theme={navigationTheme}>
            <RootNavigator isSignedIn={account.phase === 'signedIn'} />
            {account.phase === 'signedIn' && <RejectedRecordsNotifier />}
        </NavigationContainer>
    )
}
