import NetInfo from '@react-native-community/netinfo'

import type { StatusMonitor } from '@ripline/types/dependencies'

// The default reachability probe sends requests to a third party.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const connectivityMonitor: StatusMonitor = {
    // `isConnected` is null while the state is unknown; a request is then worth attempting.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
}
