import type { StatusMonitor } from '@ripline/types/dependencies'

export class FakeStatusMonitor implements StatusMonitor {
    private readonly listeners = new Set<(value: boolean) => void>()
    private value = true

    subscribe(listener: (value: boolean) => void) {
        this.listeners.add(listener)
        listener(this.value)
        return () => {
            this.listeners.delete(listener)
        }
    }

    setValue(value: boolean) {
        this.value = value
        this.listeners.forEach(listener => listener(value))
    }
}
