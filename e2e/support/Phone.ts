import type { Page, Route } from '@playwright/test'

import { TOKEN_STORAGE_KEY } from '../../dev/preview/browserTokenStore'
import type { PreviewControls } from '../../dev/preview/createPreview'
import {
    getFaultStorageKey,
    type StorageFault,
    type StorageOperation,
} from '../../dev/preview/FaultyKeyValueStore'
import type { Account } from './Account'
import { PageMonitor } from './PageMonitor'
import { BLANK_PAGE_URL, PREVIEW_ORIGIN } from './previewFiles'
import { SensorDriver } from './SensorDriver'

export type RequestFault = 'hang' | 'unreachable' | 'serverError' | 'rejectRecords'

/** Answers a push as the server does when it refuses every record. */
async function rejectPushedRecords(route: Route, epoch: string): Promise<void> {
    const records = Object.values<{ id: string }>(route.request().postDataJSON()).flat()
    const rejected = records.map(({ id }) => ({ id, field: 'notes', message: 'notes is too long' }))
    await route.fulfill({ status: 422, json: { acceptedIds: [], rejected, epoch } })
}

/** One installation of the app: a browser context with its own storage. */
export class Phone {
    readonly sensor: SensorDriver
    readonly monitor: PageMonitor

    private constructor(readonly page: Page, private readonly serverUrl: string) {
        this.sensor = new SensorDriver(page)
        this.monitor = new PageMonitor(page, serverUrl)
    }

    static async create(page: Page, serverUrl: string): Promise<Phone> {
        const phone = new Phone(page, serverUrl)
        await phone.monitor.start()
        await page.goto(BLANK_PAGE_URL)
        return phone
    }

    /** Starts or restarts the app. With `account`, its tokens are in the keychain beforehand. */
    async launch(account?: Account): Promise<void> {
        if (account) {
            await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
                key: TOKEN_STORAGE_KEY,
                value: JSON.stringify(await account.signIn()),
            })
        }
        await this.page.goto(`${PREVIEW_ORIGIN}/?insets&api=${this.serverUrl}`)
    }

    setOffline(isOffline: boolean): Promise<void> {
        return this.page.context().setOffline(isOffline)
    }

    setBackground(isBackground: boolean): Promise<void> {
        return this.page.evaluate(
            value => {
                Object.defineProperty(document, 'visibilityState', { value, configurable: true })
                document.dispatchEvent(new Event('visibilitychange'))
            },
            isBackground ? 'hidden' : 'visible',
        )
    }

    /** Applies until it is set to null, also before `launch` and across restarts. */
    setStorageFault(operation: StorageOperation, fault: StorageFault | null): Promise<void> {
        return this.page.evaluate(
            options => {
                sessionStorage.setItem(options.key, options.fault ?? '')
                window.previewControls?.storage.setFault(options.operation, options.fault)
            },
            { key: getFaultStorageKey(operation), operation, fault },
        )
    }

    /**
     * Injects `fault` into the requests that start with `request`, such as `GET /catalogue`.
     * The returned function ends the fault and lets hanging requests continue.
     */
    async injectRequestFault(request: `${string} /${string}`, fault: RequestFault) {
        let isActive = true
        let resume = () => {}
        const resumed = new Promise<void>(resolve => (resume = resolve))
        await this.page.route(`${this.serverUrl}/**`, async route => {
            const { pathname } = new URL(route.request().url())
            if (!isActive || !`${route.request().method()} ${pathname}`.startsWith(request)) {
                return route.fallback()
            }
            switch (fault) {
                case 'hang':
                    return resumed.then(() => route.fallback())
                case 'unreachable':
                    return route.abort('connectionrefused')
                case 'serverError':
                    return route.fulfill({ status: 503, body: 'Service Unavailable' })
                case 'rejectRecords': {
                    const emptyPushResponse = await route.fetch({ postData: {} })
                    return rejectPushedRecords(route, (await emptyPushResponse.json()).epoch)
                }
            }
        })
        return () => {
            isActive = false
            resume()
        }
    }

    getDeviceState(): Promise<PreviewControls['device']> {
        return this.page.evaluate(() => window.previewControls.device)
    }
}
