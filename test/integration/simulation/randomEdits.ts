import type { Faker } from '@faker-js/faker'

import { listLiveRecords } from '@ripline/domain/records/recordTables'
import { saveRecords } from '@ripline/store/userData/userDataThunks'

import {
    comboFactory,
    launchFactory,
    matchFactory,
    opponentFactory,
    ownedPartFactory,
    sessionFactory,
} from '../../factories/records'

/** For each type: the factory of a new record, and a change that tells two writes apart. */
const EDITS = {
    profile: { change: number => ({ displayName: `Player ${number}` }) },
    ownedParts: { factory: ownedPartFactory, change: number => ({ notes: `${number}` }) },
    combos: { factory: comboFactory, change: number => ({ notes: `${number}` }) },
    sessions: { factory: sessionFactory, change: number => ({ technique: `${number}` }) },
    launches: { factory: launchFactory, change: number => ({ rpm: number }) },
    opponents: { factory: opponentFactory, change: number => ({ analysis: `${number}` }) },
    matches: { factory: matchFactory, change: number => ({ notes: `${number}` }) },
}

/** Returns a thunk that creates, edits or deletes one record, and resolves to what it wrote. */
export function saveRandomEdit(random: Faker) {
    return saveRecords((transaction, { userData: { tables } }) => {
        const pickRecord = type => random.helpers.shuffle(listLiveRecords(tables[type])).at(0)
        const [type, { factory, change }] = random.helpers.objectEntry(EDITS)
        const record = pickRecord(type)
        const changes = change(random.number.int({ min: 1, max: 30_000 }))
        const operation = random.helpers.arrayElement(['create', 'edit', 'edit', 'delete'])
        if (factory && (!record || operation === 'create')) {
            const sessionId = type === 'launches' && pickRecord('sessions')?.id
            const fields = factory.build({ ...changes, ...(sessionId && { sessionId }) })
            transaction.create(type, fields, random.string.uuid())
        } else if (factory && operation === 'delete') {
            transaction.remove(type, record)
        } else {
            transaction.update(type, record, changes)
        }
        return transaction.changes.map(write => write.record)
    })
}
