import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Image } from 'react-native'

import { connectivityMonitor } from '@ripline/services/native/connectivityMonitor'
import { foregroundMonitor } from '@ripline/services/native/foregroundMonitor'
import { createHttpApiClient } from '@ripline/services/network/httpApiClient'
import type { AppDependencies } from '@ripline/types/dependencies'

import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore'
import { FakeSensorClient } from '../../test/fakes/FakeSensorClient'
import { FakeTokenStore } from '../../test/fakes/FakeTokenStore'
import { createDemoApiClient } from '../demo/createDemoApiClient'
import type { FakeApiClient } from '../FakeApiClient'
import { PREVIEW_PORT_OFFSET } from '../portOffsets'
import BrowserDatePicker from './BrowserDatePicker'
import { browserTokenStore } from './browserTokenStore'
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

const getDevelopmentServerUrl = () =>
    `http://127.0.0.1:${Number(window.location.port) - PREVIEW_PORT_OFFSET}`

/** `api` is a server's URL, `fake` for the in-memory one, or null for that of `npm run dev`. */
export function createPreview(api: string | null): {
    dependencies: AppDependencies
    controls: PreviewControls
} {
    const fakeApi = api === 'fake' ? createDemoApiClient() : null
    const sensor = new FakeSensorClient()
    // The in-memory server forgets its accounts at a reload, so its phone must forget them too.
    const storage = new FaultyKeyValueStore(
        fakeApi ? new FakeKeyValueStore() : createAsyncStorage('ripline'),
    )
    const device = { hapticTickCount: 0, isKeptAwake: false, settingsOpenCount: 0 }

    const dependencies: AppDependencies = {
        apiClient: fakeApi ?? createHttpApiClient(api ?? getDevelopmentServerUrl()),
        tokenStore: fakeApi ? new FakeTokenStore() : browserTokenStore,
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
