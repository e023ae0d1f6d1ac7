import Papa from 'papaparse'

import { exportCsv, type ExportSubject } from '@ripline/store/export/exportThunks'
import type { RecordSet } from '@ripline/types/api'

import {
    battleFactory,
    comboFactory,
    launchFactory,
    matchFactory,
    opponentFactory,
    ownedPartFactory,
    sessionFactory,
} from '../../factories/records'
import { createSignedInPhone } from '../../support/phones'

async function exportRows(subject: ExportSubject, recordSet: RecordSet) {
    const phone = await createSignedInPhone()
    await phone.storeRecords(recordSet)
    await phone.dispatch(exportCsv(subject))
    return Papa.parse<Record<string, string>>(phone.sharedFiles[0]!.content, { header: true }).data
}

it('exports a part with its quantity, weight and notes', async () => {
    const part = ownedPartFactory.build({
        customName: '9-60',
        customType: 'ratchet',
        customWeightG: 6.2,
        quantity: 2,
        notes: '=best',
    })

    expect(await exportRows('collection', { ownedParts: [part] })).toMatchObject([
        {
            Name: '\u200b9-60',
            Type: 'Ratchet',
            Quantity: '2',
            'Weight (g)': '6.2',
            Notes: "'=best",
        },
    ])
})

it('exports a match with names in place of ids', async () => {
    const combo = comboFactory.build({ name: 'Phoenix Rush' })
    const opponent = opponentFactory.build({ name: 'ハルト' })
    const sides = { myComboId: combo.id, opponentComboText: 'Wizard Rod' }
    const match = matchFactory.build({
        ...sides,
        opponentId: opponent.id,
        eventName: 'Club night',
        battles: [battleFactory.build({ ...sides, finish: 'xtreme' })],
    })

    const rows = await exportRows('matches', {
        combos: [combo],
        opponents: [opponent],
        matches: [match],
    })

    expect(rows).toEqual([
        {
            Date: '2026-06-01',
            Event: 'Club night',
            Opponent: 'ハルト',
            'My combo': 'Phoenix Rush',
            'Their combo': 'Wizard Rod',
            Result: 'Win',
            'My points': '4',
            'Their points': '2',
            Battles: 'Won: Xtreme finish, Phoenix Rush vs Wizard Rod',
            Notes: '',
        },
    ])
})

it('labels the deleted combo and opponent of a match', async () => {
    const matches = [matchFactory.build({ isComboDeleted: true })]

    expect(await exportRows('matches', { matches })).toMatchObject([
        { Opponent: 'Deleted opponent', 'My combo': 'Deleted combo' },
    ])
})

it('exports launches oldest first, in local time', async () => {
    const session = sessionFactory.build({ technique: 'Flat' })
    const buildLaunch = (rpm: number, localTime: string) =>
        launchFactory.build({
            sessionId: session.id,
            rpm,
            recordedAt: new Date(localTime).toISOString(),
        })
    const launches = [
        buildLaunch(9100, '2026-06-01T18:21:00'),
        buildLaunch(9000, '2026-06-01T18:20:05'),
    ]

    expect(await exportRows('launches', { sessions: [session], launches })).toMatchObject([
        { Time: '2026-06-01 18:20:05', RPM: '9000', Technique: 'Flat', Combo: 'No combo' },
        { Time: '2026-06-01 18:21:00', RPM: '9100', Technique: 'Flat', Combo: 'No combo' },
    ])
})

it('omits a launch whose session is missing', async () => {
    const session = sessionFactory.build()
    const launches = [
        launchFactory.build({ sessionId: session.id, rpm: 9000 }),
        launchFactory.build(),
    ]

    expect(await exportRows('launches', { sessions: [session], launches })).toMatchObject([
        { RPM: '9000' },
    ])
})
