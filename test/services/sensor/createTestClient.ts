import { BleSensorClient } from '@ripline/services/sensor/BleSensorClient'

import { FakeBleManager } from '../../fakes/FakeBleManager'

/** Returns a `BleSensorClient` on a fake manager, and the payloads of the events that it emits. */
export function createTestClient({ isPermissionGranted = true } = {}) {
    const manager = new FakeBleManager()
    const createManager = jest.fn(() => manager)
    const permissions = {
        request: jest.fn(async () => isPermissionGranted),
        check: jest.fn(async () => isPermissionGranted),
    }
    const client = new BleSensorClient(createManager, permissions)
    const events = { deviceFound: [], scanFailed: [], reading: [], battery: [], connectionLost: [] }
    for (const [eventName, payloads] of Object.entries(events)) {
        client.addListener(eventName, payload => payloads.push(payload))
    }
    return { client, manager, createManager, permissions, events }
}
