/** The controller on the phone's own client, under generated orderings of the events of a session. */
import fc from 'fast-check'

import { SensorController } from '@ripline/services/sensor/SensorController'
import { isBluetoothInUse, isSessionLive } from '@ripline/services/sensor/sensorState'

import { FAKE_SENSOR_DEVICE } from '../../fakes/FakeSensorClient'
import { FakeStatusMonitor } from '../../fakes/FakeStatusMonitor'
import { createTestClient } from './createTestClient'

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

function createScenario() {
    const { client, manager, permissions } = createTestClient()
    const foreground = new FakeStatusMonitor()
    const scenario = { manager, readings: [], state: null, isForeground: true, isKeptAwake: false }
    const pendingOperations: (() => void)[] = []
    const holdOperation = () => new Promise<void>(resolve => pendingOperations.push(resolve))
    permissions.request.mockImplementation(() => holdOperation().then(() => true))
    const keepAwake = {
        activate: () => (scenario.isKeptAwake = true),
        deactivate: () => (scenario.isKeptAwake = false),
    }
    const controller = new SensorController(
        { sensorClient: client, foreground, keepAwake },
        {
            onStateChange: state => (scenario.state = state),
            onSessionStart: jest.fn(),
            onReading: rpm => scenario.readings.push(rpm),
            onBattery: jest.fn(),
        },
    )
    // The player can only tap in the foreground, and only the controls of the current phase.
    const tapIf = (isOffered: boolean, action: () => void) =>
        isOffered && scenario.isForeground && action()
    const events = {
        completePromptOrConnection: () => pendingOperations.splice(0).forEach(resolve => resolve()),
        delayConnections: () => (manager.connectionDelay = holdOperation()),
        toggleConnectionFailure: () =>
            (manager.shouldFailConnections = !manager.shouldFailConnections),
        toggleForeground: () =>
            foreground.setValue((scenario.isForeground = !scenario.isForeground)),
        tapSensor: () =>
            tapIf(
                ['scanning', 'scanFinished', 'connectionFailed'].includes(scenario.state.phase),
                () => controller.connect(FAKE_SENSOR_DEVICE),
            ),
        tapSearch: () => tapIf(!isSessionLive(scenario.state), () => controller.startSearch()),
        tapEnd: () => tapIf(isSessionLive(scenario.state), () => controller.endSession()),
        recordLaunch: () => manager.recordLaunch(5000 + manager.rpms.length),
        dropLink: () => manager.isConnected && manager.dropLink(),
        waitTwoSeconds: () => jest.advanceTimersByTime(2000),
    }
    return Object.assign(scenario, { controller, events })
}

const EVENT_WEIGHTS = {
    completePromptOrConnection: 4,
    delayConnections: 1,
    toggleConnectionFailure: 1,
    toggleForeground: 2,
    tapSensor: 4,
    tapSearch: 1,
    tapEnd: 1,
    recordLaunch: 3,
    dropLink: 2,
    waitTwoSeconds: 3,
}

const eventNames = fc.array(
    fc.constantFrom(
        ...Object.entries(EVENT_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
    ),
    { minLength: 10, maxLength: 40, size: 'max' },
)

/** Runs `assertInvariant` after each event. After `stop`, no listener or timer may remain. */
function checkOrderings(assertInvariant: (scenario: ReturnType<typeof createScenario>) => void) {
    const property = fc.asyncProperty(eventNames, async names => {
        const scenario = createScenario()
        scenario.controller.start()
        for (const name of names) {
            scenario.events[name]()
            await advanceTime()
            assertInvariant(scenario)
        }
        scenario.controller.stop()
        scenario.events.completePromptOrConnection()
        await advanceTime()
        expect([scenario.manager.listenerCount, jest.getTimerCount()]).toEqual([0, 0])
    })
    return fc.assert(property, { seed: 1, numRuns: 100 })
}

jest.setTimeout(30_000)

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllTimers()
})

it('has no scan and no link in the background', () =>
    checkOrderings(({ manager, isForeground }) => {
        expect(!isForeground && (manager.isConnected || manager.listenerCount > 0)).toBe(false)
    }))

it('has a link exactly while the phase is connected', () =>
    checkOrderings(({ manager, state }) => {
        expect(manager.isConnected).toBe(state.phase === 'connected')
    }))

it('keeps the screen awake exactly while Bluetooth is in use', () =>
    checkOrderings(({ state, isKeptAwake }) => {
        expect(isKeptAwake).toBe(isBluetoothInUse(state))
    }))

it('reports each launch at most once and in order', () =>
    checkOrderings(({ manager, readings }) => {
        expect(readings).toEqual(manager.rpms.filter(rpm => readings.includes(rpm)))
    }))

it('is never paused in the foreground', () =>
    checkOrderings(({ state, isForeground }) => {
        expect(isForeground && state.phase === 'paused').toBe(false)
    }))
