import dayjs, { type Dayjs } from 'dayjs'
import { omit } from 'lodash'

import type { RecordSet } from '@ripline/types/api'
import type { CatalogPart, OwnedPart } from '@ripline/types/records'

import { createDemoLaunches } from './createDemoLaunches'
import { createDemoMatches } from './createDemoMatches'
import { COMBOS, CUSTOM_PART, OPPONENTS, PART_NAMES, PART_NOTES } from './demoContent'
import { createMetadata, faker } from './random'

const RANDOM_SEED = 7

export type DemoSeason = Required<Omit<RecordSet, 'profile'>>

/** Finds a part of the X generation by its exact name. */
export function findCatalogPart(catalogParts: CatalogPart[], name: string): CatalogPart {
    const catalogPart = catalogParts.find(part => part.generation === 'X' && part.name === name)
    if (!catalogPart) {
        throw new Error(`The catalogue has no part of generation X named "${name}"`)
    }
    return catalogPart
}

function createOwnedPart(time: Dayjs, fields: Partial<OwnedPart>): OwnedPart {
    return {
        ...createMetadata(time),
        catalogPartId: null,
        customName: null,
        customType: null,
        customSeries: null,
        customWeightG: null,
        quantity: 1,
        notes: '',
        ...fields,
    }
}

/** Creates 90 days of a player's records, ending the day before `now`. Only the dates vary. */
export function createDemoSeason(catalogParts: CatalogPart[], now: Date): DemoSeason {
    faker.seed(RANDOM_SEED)
    const today = dayjs(now).startOf('day')
    const seasonStart = today.subtract(91, 'day')

    const ownedPartsByName = new Map(
        Object.values(PART_NAMES)
            .flat()
            .map((name, index) => [
                name,
                createOwnedPart(seasonStart.add(index, 'minute'), {
                    catalogPartId: findCatalogPart(catalogParts, name).id,
                    quantity: faker.helpers.arrayElement([1, 1, 1, 2, 2, 3]),
                    notes: PART_NOTES[name] ?? '',
                }),
            ]),
    )
    const createProfile = <Content>(content: Content, index: number) => ({
        ...createMetadata(seasonStart.add(60 + index, 'minute')),
        ...content,
    })
    const comboProfiles = COMBOS.map(createProfile)
    const opponentProfiles = OPPONENTS.map(createProfile)

    return {
        ownedParts: [
            ...ownedPartsByName.values(),
            createOwnedPart(today.subtract(20, 'day'), CUSTOM_PART),
        ],
        combos: comboProfiles.map(profile => ({
            ...omit(profile, 'partNames', 'strength', 'usage'),
            partIds: profile.partNames.map(name => ownedPartsByName.get(name)!.id),
            isIncomplete: profile.partNames.length < 3,
        })),
        opponents: opponentProfiles.map(profile => omit(profile, 'combos')),
        matches: createDemoMatches(today, comboProfiles, opponentProfiles),
        ...createDemoLaunches(today, comboProfiles),
    }
}
