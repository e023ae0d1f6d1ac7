import { listSyncedRecords } from '@ripline/services/sync/recordSets'
import { signIn, signUp, startApp, stopApp } from '@ripline/store/account/accountThunks'
import { createAppStore } from '@ripline/store/createAppStore'
import { syncNow } from '@ripline/store/sync/syncThunks'
import type { RootState } from '@ripline/store/types'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { ApiClient, RecordSet } from '@ripline/types/api'
import type { AppDependencies, SharedFile } from '@ripline/types/dependencies'
import type { RecordFields, RecordType } from '@ripline/types/records'

import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore'
import { FakeSensorClient } from '../fakes/FakeSensorClient'
import { FakeStatusMonitor } from '../fakes/FakeStatusMonitor'
import { FakeTokenStore } from '../fakes/FakeTokenStore'

export const TEST_ACCOUNT = {
    email: 'mika@example.com',
    password: 'let it rip 321',
    displayName: 'Mika',
}

/** The real store on fake devices. Phones that share an `apiClient` share a server. */
export class TestPhone<Client extends ApiClient> implements AppDependencies {
    keyValueStore = new FakeKeyValueStore()
    readonly tokenStore = new FakeTokenStore()
    readonly connectivity = new FakeStatusMonitor()
    readonly foreground = new FakeStatusMonitor()
    readonly sensorClient = new FakeSensorClient()

    clockOffsetMs = 0
    hapticTickCount = 0
    isScreenKeptAwake = false
    openedSettingsCount = 0
    nativeColorScheme = 'system'
    readonly sharedFiles: SharedFile[] = []
    readonly prefetchedUrls: string[] = []

    readonly haptics = { triggerTick: () => (this.hapticTickCount += 1) }
    readonly keepAwake = {
        activate: () => (this.isScreenKeptAwake = true),
        deactivate: () => (this.isScreenKeptAwake = false),
    }
    readonly fileSharer = {
        shareFile: async (file: SharedFile) => {
            this.sharedFiles.push(file)
        },
    }
    readonly systemSettings = {
        openAppSettings: async () => {
            this.openedSettingsCount += 1
        },
        setColorScheme: (preference: string) => (this.nativeColorScheme = preference),
    }
    readonly prefetchImage = async (url: string) => this.prefetchedUrls.push(url)
    DatePicker: AppDependencies['DatePicker'] = () => null

    store = this.createStore()

    constructor(readonly apiClient: Client) {}

    get dispatch() {
        return this.store.dispatch
    }

    select<Result>(selector: (state: RootState) => Result): Result {
        return selector(this.store.getState())
    }

    /** Stops the app and empties its memory. What the phone has stored remains. */
    async resetStore() {
        await this.stop()
        this.store = this.createStore()
    }

    async restart() {
        await this.resetStore()
        await this.dispatch(startApp())
    }

    stop() {
        return this.dispatch(stopApp())
    }

    sync() {
        return this.dispatch(syncNow())
    }

    async signUp(account = TEST_ACCOUNT) {
        await this.restart()
        await this.dispatch(signUp(account))
        await this.sync()
    }

    async signIn({ email, password } = TEST_ACCOUNT) {
        await this.restart()
        await this.dispatch(signIn({ email, password }))
        await this.sync()
    }

    /** Saves a record as the player would: it gets a new id and is pending. */
    createRecord<Type extends RecordType>(type: Type, fields: RecordFields<Type>) {
        return this.dispatch(saveRecords(transaction => transaction.create(type, fields)))
    }

    /** Stores records unchanged and marked as synced, as if they had been pulled. */
    storeRecords(recordSet: RecordSet) {
        return this.dispatch((_dispatch, _getState, { account }) =>
            account!.database.write(() => ({ records: listSyncedRecords(recordSet) })),
        )
    }

    private createStore() {
        return createAppStore(this, () => Date.now() + this.clockOffsetMs)
    }
}
