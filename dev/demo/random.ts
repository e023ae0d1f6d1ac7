import { base, Faker } from '@faker-js/faker'
import type { Dayjs } from 'dayjs'

import type { RecordMetadata } from '@ripline/types/records'

/** A generator of its own, so that seeding it does not affect the test factories. */
export const faker = new Faker({ locale: base })

export function createMetadata(time: Dayjs): RecordMetadata {
    const timestamp = time.toISOString()
    return { id: faker.string.uuid(), createdAt: timestamp, updatedAt: timestamp, deletedAt: null }
}

export function pickByUsage<Item extends { usage: number }>(items: Item[]): Item {
    return faker.helpers.weightedArrayElement(items.map(value => ({ value, weight: value.usage })))
}

/** Approximates a standard normal variate by the sum of three uniform ones. */
export function sampleNormal(): number {
    return (faker.number.float() + faker.number.float() + faker.number.float() - 1.5) * 2
}
