import type { ComponentType } from 'react'

import type { ApiClient, Tokens } from './api'
import type { SensorClient } from './sensor'

export interface TokenStore {
    load(): Promise<Tokens | null>
    save(tokens: Tokens): Promise<void>
    clear(): Promise<void>
}

/** The part of AsyncStorage that the app uses. A call is one transaction of at most 999 keys. */
export interface KeyValueStore {
    getAllKeys(): Promise<string[]>
    getMany(keys: string[]): Promise<Record<string, string | null>>
    setMany(entries: Record<string, string>): Promise<void>
    removeMany(keys: string[]): Promise<void>
}

/** A boolean state of the device. */
export interface StatusMonitor {
    /** Calls `listener` with the current value and on each change. Returns the unsubscribe function. */
    subscribe(listener: (value: boolean) => void): () => void
}

export interface Haptics {
    triggerTick(): void
}

export interface KeepAwake {
    activate(): void
    deactivate(): void
}

export interface SharedFile {
    fileName: string
    mimeType: string
    content: string
}

export interface FileSharer {
    /** Opens the system share sheet. Resolves also when the player dismisses it. */
    shareFile(file: SharedFile): Promise<void>
}

export interface SystemSettings {
    /** Opens the app's page in the system settings. */
    openAppSettings(): Promise<void>
    /** Sets the scheme of what the system draws for the app: spinners, scroll bars, the share sheet. */
    setColorScheme(preference: 'system' | 'dark' | 'light'): void
}

/** An inline picker. The app supplies the surrounding sheet. */
export interface DatePickerProps {
    mode: 'date' | 'datetime'
    date: Date
    maximumDate?: Date
    theme: 'dark' | 'light'
    onDateChange: (date: Date) => void
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppDependencies {
    apiClient: ApiClient
    tokenStore: TokenStore
    keyValueStore: KeyValueStore
    /** True while the phone has a network connection. */
    connectivity: StatusMonitor
    /** False only in AppState `background`; iOS reports `inactive` for system prompts. */
    foreground: StatusMonitor
    sensorClient: SensorClient
    haptics: Haptics
    keepAwake: KeepAwake
    fileSharer: FileSharer
    systemSettings: SystemSettings
    /** Downloads an image into the disk cache. */
    prefetchImage: (url: string) => Promise<unknown>
    DatePicker: ComponentType<DatePickerProps>
}
