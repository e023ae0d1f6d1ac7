import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Image } from 'react-native'

import { connectivityMonitor } from '@ripline/services/native/connectivityMonitor'
import { foregroundMonitor } from '@ripline/services/native/foregroundMonitor'
import { createHttpApiClient } from '@ripline/services/network/httpApiClient'
import type { AppDependencies } from '@ripline/types/dependencies'

import appConfig from '../../app.json'
import { FakeSensorClient } from '../../test/fakes/FakeSensorClient'
import { DEMO_ACCOUNT } from '../demo/demoAccount'
import { FakeApiClient } from '../FakeApiClient'
import BrowserDatePicker from './BrowserDatePicker'
import { createBrowserTokenStore, TOKEN_STORAGE_KEY } from './browserTokenStore'
import { downloadFile } from './downloadFile'
import { FaultyKeyValueStore } from './FaultyKeyValueStore'

/** The stand-ins that the workbench and the end-to-end tests drive. */
export interface PreviewControls {
    sensor: FakeSensorClient
    storage: FaultyKeyValueStore
    /** Null when the preview talks to a real server. */
    fakeApi: FakeApiClient | null
    device: { hapticTickCount: number; isKeptAwake: boolean; settingsOpenCount: number }
}

declare global {
    interface Window {
        previewControls: PreviewControls
    }
}

/** `api` is the server's URL, `fake` for the in-memory client, or null for the default server. */
export function createPreview(api: string | null): {
    dependencies: AppDependencies
    controls: PreviewControls
} {
    const fakeApi = api === 'fake' ? new FakeApiClient() : null
    void fakeApi?.signUp(DEMO_ACCOUNT)
    // The fake's accounts are unknown to the real server, so the two share no stored state.
    const storageSuffix = fakeApi ? '.fake' : ''
    const sensor = new FakeSensorClient()
    const storage = new FaultyKeyValueStore(createAsyncStorage(`ripline${storageSuffix}`))
    const device = { hapticTickCount: 0, isKeptAwake: false, settingsOpenCount: 0 }

    const dependencies: AppDependencies = {
        apiClient: fakeApi ?? createHttpApiClient(api ?? appConfig.apiUrl.development),
        tokenStore: createBrowserTokenStore(TOKEN_STORAGE_KEY + storageSuffix),
        keyValueStore: storage,
        connectivity: connectivityMonitor,
        foreground: foregroundMonitor,
        sensorClient: sensor,
        haptics: { triggerTick: () => (device.hapticTickCount += 1) },
        keepAwake: {
            activate: () => (device.isKeptAwake = true),
            deactivate: () => (device.isKeptAwake = false),
        },
        fileSharer: { shareFile: downloadFile },
        systemSettings: {
            async openAppSettings() {
                device.settingsOpenCount += 1
            },
            // The preview has no system-drawn controls to restyle.
            setColorScheme() {},
        },
        prefetchImage: url => Image.prefetch(url),
        DatePicker: BrowserDatePicker,
    }
    return { dependencies, controls: { sensor, storage, fakeApi, device } }
}
