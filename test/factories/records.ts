import { faker } from '@faker-js/faker/locale/en'
import { Factory } from 'fishery'

import type {
    Battle,
    CatalogPart,
    Combo,
    Launch,
    LaunchSession,
    Match,
    Opponent,
    OwnedPart,
    RecordMetadata,
} from '@ripline/types/records'

faker.seed(1)

const FIRST_CREATED_AT = Date.parse('2026-06-01T10:00:00.000Z')

/** Each record of a factory is created one second after the previous one. */
function buildMetadata(sequence: number): RecordMetadata {
    const createdAt = new Date(FIRST_CREATED_AT + sequence * 1000).toISOString()
    return { id: faker.string.uuid(), createdAt, updatedAt: createdAt, deletedAt: null }
}

export const catalogPartFactory = Factory.define<CatalogPart>(({ sequence }) => ({
    id: faker.string.uuid(),
    name: `Part ${sequence}`,
    type: 'blade',
    kind: 'Blade',
    series: 'Basic Line',
    generation: 'X',
    code: '',
    aliases: [],
    spin: 'right',
    imageUrl: '',
    attack: 5,
    defense: 5,
    stamina: 5,
    weightG: 32.5,
    ratingBasis: 'published',
    retiredAt: null,
    updatedAt: '2026-01-01T00:00:00.000Z',
}))

/** Builds a custom part, or a catalogue part when `catalogPartId` is passed. */
export const ownedPartFactory = Factory.define<OwnedPart>(({ sequence, params }) => ({
    ...buildMetadata(sequence),
    catalogPartId: null,
    customName: params.catalogPartId ? null : `Custom part ${sequence}`,
    customType: params.catalogPartId ? null : 'blade',
    customSeries: null,
    customWeightG: null,
    quantity: 1,
    notes: '',
}))

export const comboFactory = Factory.define<Combo>(({ sequence }) => ({
    ...buildMetadata(sequence),
    name: `Combo ${sequence}`,
    partIds: [faker.string.uuid(), faker.string.uuid()],
    isFavorite: false,
    isIncomplete: false,
    notes: '',
}))

export const sessionFactory = Factory.define<LaunchSession>(({ sequence, params }) => {
    const metadata = buildMetadata(sequence)
    return {
        ...metadata,
        comboId: null,
        isComboDeleted: false,
        technique: '',
        source: 'sensor',
        sensorId: null,
        startedAt: metadata.createdAt,
        endedAt: params.startedAt ?? metadata.createdAt,
    }
})

export const launchFactory = Factory.define<Launch>(({ sequence }) => {
    const metadata = buildMetadata(sequence)
    return {
        ...metadata,
        sessionId: faker.string.uuid(),
        rpm: faker.number.int({ min: 7000, max: 10000 }),
        recordedAt: metadata.createdAt,
    }
})

export const opponentFactory = Factory.define<Opponent>(({ sequence }) => ({
    ...buildMetadata(sequence),
    name: `${faker.person.firstName()} ${sequence}`,
    analysis: '',
}))

export const battleFactory = Factory.define<Battle>(() => ({
    winner: 'me',
    finish: 'spin',
    myComboId: null,
    opponentComboText: '',
}))

export const matchFactory = Factory.define<Match>(({ sequence }) => ({
    ...buildMetadata(sequence),
    date: '2026-06-01',
    eventName: null,
    opponentId: faker.string.uuid(),
    myComboId: null,
    isComboDeleted: false,
    opponentComboText: '',
    result: 'win',
    myPoints: 4,
    theirPoints: 2,
    targetPoints: null,
    battles: [],
    notes: '',
}))
