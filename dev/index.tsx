import { AppRegistry } from 'react-native'

import App from '@ripline/App'

import { createPreview } from './preview/createPreview'
import Workbench from './preview/Workbench'

const WORKBENCH_MIN_WIDTH = 800

function createRootComponent() {
    // The workbench loads this page again in a phone-sized iframe, where the app runs.
    if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
        return Workbench
    }
    const parameters = new URLSearchParams(window.location.search)
    document.body.classList.toggle('device-insets', parameters.has('insets'))
    const { dependencies, controls } = createPreview(parameters.get('api'))
    window.previewControls = controls
    return () => <App dependencies={dependencies} />
}

AppRegistry.registerComponent('Preview', createRootComponent)
AppRegistry.runApplication('Preview', { rootTag: document.getElementById('root') })
