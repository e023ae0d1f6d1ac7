// Must be first: uuid needs crypto.getRandomValues, which React Native lacks.
import 'react-native-get-random-values'

import { AppRegistry } from 'react-native'

import App from '@ripline/App'
import { createNativeDependencies } from '@ripline/services/native/createNativeDependencies'
import { createHttpApiClient } from '@ripline/services/network/httpApiClient'

import { apiUrl, name as appName } from './app.json'

const apiClient = createHttpApiClient(__DEV__ ? apiUrl.development : apiUrl.production)
const dependencies = createNativeDependencies(apiClient)

function Root() {
    return <App dependencies={dependencies} />
}

AppRegistry.registerComponent(appName, () => Root)
