import { getCalendarDate } from '@ripline/domain/dates'
import { type CsvTable, formatCsv } from '@ripline/domain/export/csv'
import {
    buildCollectionTable,
    buildLaunchTable,
    buildMatchTable,
} from '@ripline/domain/export/exportTables'
import { selectCollectionParts } from '@ripline/store/collection/collectionSelectors'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'
import { selectSessionLaunches, selectSessions } from '@ripline/store/launches/launchSelectors'
import { selectMatches } from '@ripline/store/matches/matchSelectors'
import { selectOpponentsById } from '@ripline/store/opponents/opponentSelectors'
import type { AppThunk, RootState } from '@ripline/store/types'

export type ExportSubject = 'collection' | 'matches' | 'launches'

/** Every table lists its records oldest first. */
function buildTable(state: RootState, subject: ExportSubject): CsvTable {
    const combosById = selectAssembledCombosById(state)
    switch (subject) {
        case 'collection':
            return buildCollectionTable(selectCollectionParts(state))
        case 'matches': {
            const matches = [...selectMatches(state)].reverse()
            return buildMatchTable(matches, combosById, selectOpponentsById(state))
        }
        case 'launches': {
            const sessions = selectSessions(state)
                .map(session => ({ session, launches: selectSessionLaunches(state, session.id) }))
                .reverse()
            return buildLaunchTable(sessions, combosById)
        }
    }
}

/** Opens the system share sheet with a CSV file of `subject`. */
export const exportCsv =
    (subject: ExportSubject): AppThunk<Promise<void>> =>
    (_, getState, { dependencies, getCurrentTime }) =>
        dependencies.fileSharer.shareFile({
            fileName: `ripline-${subject}-${getCalendarDate(getCurrentTime())}.csv`,
            mimeType: 'text/csv',
            content: formatCsv(buildTable(getState(), subject)),
        })
