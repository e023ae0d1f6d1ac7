import { base, en, Faker } from '@faker-js/faker'

import type { ApiClient } from '@ripline/types/api'

import { TEST_ACCOUNT } from '../../support/TestPhone'
import { saveRandomEdit } from './randomEdits'
import { ProcessKilledError, SimulatedPhone } from './SimulatedPhone'

const PHONE_COUNT = 3
const STEP_COUNT = 200
const FAULT_PROBABILITY = 0.25
const DAY_MS = 86_400_000

/** Plays random edits and faults on three phones, then ends the faults and lets the phones sync. */
export async function runSimulation(server: ApiClient, seed: number) {
    const random = new Faker({ locale: [en, base], seed })
    const account = { ...TEST_ACCOUNT, email: `seed${seed}@example.com` }
    const phones = Array.from({ length: PHONE_COUNT }, () => new SimulatedPhone(server, random))
    const storedWrites = []
    const syncRuns = []

    for (const phone of phones) {
        await (phone === phones[0] ? phone.signUp(account) : phone.signIn(account))
        phone.faultProbability = FAULT_PROBABILITY
    }

    async function edit(phone) {
        try {
            storedWrites.push(...(await phone.dispatch(saveRandomEdit(random))))
        } catch (error) {
            if (!(error instanceof ProcessKilledError)) {
                throw error
            }
        }
    }

    const steps = [
        { weight: 20, value: edit },
        { weight: 6, value: phone => phone.sync() },
        // Later steps run while this sync is in flight.
        { weight: 4, value: phone => syncRuns.push(phone.sync()) },
        { weight: 2, value: phone => (phone.isOffline = random.datatype.boolean(0.4)) },
        { weight: 1, value: phone => phone.expireAccessToken() },
        {
            weight: 1,
            value: phone => (phone.clockOffsetMs = random.number.int({ min: -2, max: 2 }) * DAY_MS),
        },
        { weight: 2, value: phone => (phone.remainingWriteCount = random.number.int(4)) },
    ]
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        const phone = random.helpers.arrayElement(phones)
        await random.helpers.weightedArrayElement(steps)(phone)
        if (phone.isKilled) {
            await phone.restart()
        }
    }

    await Promise.all(syncRuns)
    for (const phone of phones) {
        phone.isOffline = false
        phone.faultProbability = 0
        await phone.restart()
        await phone.sync()
    }
    for (const phone of phones) {
        await phone.sync()
        // What is compared is what storage holds.
        await phone.restart()
        await phone.stop()
    }
    return { phones, storedWrites }
}
