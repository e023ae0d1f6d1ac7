import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'

/** Binds a loopback port and releases it. Port 0 selects a free one; a used one rejects. */
export async function probePort(port: number): Promise<number> {
    const listener = createServer().listen(port, '127.0.0.1')
    await once(listener, 'listening')
    const address = listener.address() as AddressInfo
    await once(listener.close(), 'close')
    return address.port
}

/** Polls `url` until it answers 2xx. `isStarting` returns false once its process has exited. */
export async function waitUntilReady(url: string, isStarting: () => boolean): Promise<void> {
    while (isStarting()) {
        const response = await fetch(url).catch(() => null)
        await response?.arrayBuffer()
        if (response?.ok) {
            return
        }
        await new Promise(resolve => setTimeout(resolve, 25))
    }
    throw new Error(`The process exited before ${url} answered`)
}
