import capitalize from 'lodash/capitalize'

import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { type AssembledCombo, getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { getMatchComboLabel, getOpponentLabel } from '@ripline/domain/matches/matchLabels'
import { PART_TYPE_LABELS } from '@ripline/domain/partTypes'
import type { Battle, Launch, LaunchSession, Match, Opponent } from '@ripline/types/records'

import type { CsvCell, CsvTable } from './csv'

type CombosById = ReadonlyMap<string, AssembledCombo>

const MS_PER_MINUTE = 60_000

/** Formats an instant in the phone's time zone, as spreadsheets read it: "2027-01-09 18:20:05". */
function buildTimestampCell(timestamp: string): CsvCell {
    const instant = new Date(timestamp)
    const localTime = new Date(instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE)
    return { date: localTime.toISOString().slice(0, 19).replace('T', ' ') }
}

/** Formats "Won: Xtreme finish, Phoenix Wing 1-60R vs Wizard Rod". */
function formatBattle(combosById: CombosById, battle: Battle): string {
    const outcome = battle.winner === 'me' ? 'Won' : 'Lost'
    const combos = [getComboLabel(combosById, battle.myComboId), battle.opponentComboText]
    return `${outcome}: ${capitalize(battle.finish)} finish, ${combos.filter(Boolean).join(' vs ')}`
}

export function buildCollectionTable(parts: readonly CollectionPart[]): CsvTable {
    return {
        fields: [
            'Name',
            'Type',
            'Series',
            'Generation',
            'Quantity',
            'Weight (g)',
            'Attack',
            'Defense',
            'Stamina',
            'Notes',
        ],
        data: parts.map(({ name, type, series, weightG, catalogPart, ownedPart }) => [
            name,
            PART_TYPE_LABELS[type].singular,
            series,
            catalogPart?.generation ?? null,
            ownedPart.quantity,
            weightG,
            catalogPart?.attack ?? null,
            catalogPart?.defense ?? null,
            catalogPart?.stamina ?? null,
            ownedPart.notes,
        ]),
    }
}

/** The points have a column each, because a spreadsheet reads a score such as "4-2" as a date. */
export function buildMatchTable(
    matches: readonly Match[],
    combosById: CombosById,
    opponentsById: ReadonlyMap<string, Opponent>,
): CsvTable {
    return {
        fields: [
            'Date',
            'Event',
            'Opponent',
            'My combo',
            'Their combo',
            'Result',
            'My points',
            'Their points',
            'Battles',
            'Notes',
        ],
        data: matches.map(match => [
            { date: match.date },
            match.eventName,
            getOpponentLabel(opponentsById, match.opponentId),
            getMatchComboLabel(combosById, match),
            match.opponentComboText,
            capitalize(match.result),
            match.myPoints,
            match.theirPoints,
            match.battles.map(battle => formatBattle(combosById, battle)).join('\n'),
            match.notes,
        ]),
    }
}

export function buildLaunchTable(
    sessions: readonly { session: LaunchSession; launches: readonly Launch[] }[],
    combosById: CombosById,
): CsvTable {
    return {
        fields: ['Time', 'RPM', 'Combo', 'Technique', 'Source', 'Session start'],
        data: sessions.flatMap(({ session, launches }) => {
            const sessionCells = [
                getComboLabel(combosById, session.comboId, session.isComboDeleted),
                session.technique,
                capitalize(session.source),
                buildTimestampCell(session.startedAt),
            ]
            return launches.map(launch => [
                buildTimestampCell(launch.recordedAt),
                launch.rpm,
                ...sessionCells,
            ])
        }),
    }
}
