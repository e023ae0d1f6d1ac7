import {
    selectSessionLaunches,
    selectSessions,
    selectSessionSummaries,
} from '@ripline/store/launches/launchSelectors'
import { deleteLaunch, restoreLaunch } from '@ripline/store/launches/launchThunks'
import {
    changeLiveSetup,
    recordReading,
    startLiveSession,
} from '@ripline/store/launches/liveSessionThunks'
import { selectPendingCount, selectRejectedRecords } from '@ripline/store/sync/syncSelectors'
import { selectUserValues } from '@ripline/store/userData/userDataSelectors'

import { FAKE_SENSOR_DEVICE } from '../../fakes/FakeSensorClient'
import { createSignedInPhone } from '../../support/phones'

let phone: Awaited<ReturnType<typeof createSignedInPhone>>

beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-09T18:00:00.000Z') })
    phone = await createSignedInPhone()
    phone.dispatch(startLiveSession(FAKE_SENSOR_DEVICE))
})

function listSessions() {
    return phone.select(selectSessions).map(session => {
        const launches = phone.select(state => selectSessionLaunches(state, session.id))
        return { ...session, launches, rpmValues: launches.map(launch => launch.rpm) }
    })
}

it('stores no session before the first launch', async () => {
    await phone.dispatch(recordReading(45000))

    expect(listSessions()).toEqual([])
})

it('has an ended session with three launches when the process is killed after the third', async () => {
    for (const rpm of [8000, 8100, 8200]) {
        await phone.dispatch(recordReading(rpm))
        phone.clockOffsetMs += 30_000
    }

    await phone.restart()

    expect(listSessions()).toMatchObject([
        {
            startedAt: '2027-01-09T18:00:00.000Z',
            endedAt: '2027-01-09T18:01:00.000Z',
            rpmValues: [8000, 8100, 8200],
        },
    ])
})

it('remembers the sensor across a restart', async () => {
    await phone.restart()

    expect(phone.select(selectUserValues).lastSensor).toEqual({
        id: 'fake-sensor-1',
        name: 'BEYBLADE_TOOL01',
    })
})

it('keeps the order of readings that arrive in the same millisecond', async () => {
    const rpmValues = [8500, 8100, 8400, 8200, 8600, 8300]

    await Promise.all(rpmValues.map(rpm => phone.dispatch(recordReading(rpm))))

    expect(listSessions()).toMatchObject([{ rpmValues }])
})

it('starts a new session when the technique changes', async () => {
    await phone.dispatch(recordReading(8000))

    phone.dispatch(changeLiveSetup({ technique: 'Flat' }))
    await phone.dispatch(recordReading(9000))

    expect(listSessions()).toMatchObject([
        { technique: 'Flat', rpmValues: [9000] },
        { technique: '', rpmValues: [8000] },
    ])
})

it('continues the session when only the case of the technique changes', async () => {
    phone.dispatch(changeLiveSetup({ technique: 'Flat' }))
    await phone.dispatch(recordReading(8000))

    phone.dispatch(changeLiveSetup({ technique: 'FLAT' }))
    await phone.dispatch(recordReading(9000))

    expect(listSessions()).toMatchObject([{ technique: 'Flat', rpmValues: [8000, 9000] }])
})

it('saves records that sync', async () => {
    await phone.dispatch(recordReading(8000))

    await phone.sync()

    expect(phone.select(selectPendingCount)).toBe(0)
    expect(phone.select(selectRejectedRecords)).toEqual([])
})

describe('deleting the only launch', () => {
    async function deleteOnlyLaunch() {
        await phone.dispatch(recordReading(21000))
        return phone.dispatch(deleteLaunch(phone.select(selectSessionSummaries)[0]!.launches[0]!))
    }

    it('deletes the session', async () => {
        await deleteOnlyLaunch()

        expect(listSessions()).toEqual([])
    })

    it('can be undone', async () => {
        await phone.dispatch(restoreLaunch(await deleteOnlyLaunch()))

        expect(listSessions()).toMatchObject([{ rpmValues: [21000] }])
    })

    it('lets the next reading continue the session', async () => {
        await deleteOnlyLaunch()

        await phone.dispatch(recordReading(9000))

        expect(listSessions()).toMatchObject([{ rpmValues: [9000] }])
    })
})
