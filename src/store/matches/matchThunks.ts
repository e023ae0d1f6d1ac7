import isEqual from 'lodash/isEqual'

import { getCalendarDate } from '@ripline/domain/dates'
import { mergeDraftChanges } from '@ripline/domain/matches/draftMerge'
import {
    buildMatchFields,
    convertMatchToDraft,
    createMatchDraft,
    type MatchDraft,
} from '@ripline/domain/matches/matchDraft'
import type { RecordTransaction } from '@ripline/domain/records/RecordTransaction'
import { stageOpponent } from '@ripline/store/opponents/stageOpponent'
import type { AppThunk, RootState } from '@ripline/store/types'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import { saveRecords, saveUserValues } from '@ripline/store/userData/userDataThunks'

import { selectMatches } from './matchSelectors'

/** Returns a draft dated today, with the event and the combo of today's previous match. */
export const prepareNewMatch =
    (opponentId?: string): AppThunk<MatchDraft> =>
    (_dispatch, getState, { getCurrentTime }) => {
        const state = getState()
        const date = getCalendarDate(getCurrentTime())
        const previousMatch = selectMatches(state).find(match => match.date === date)
        const myComboId = selectRecordById(state, 'combos', previousMatch?.myComboId)?.id
        return createMatchDraft({ ...previousMatch, date, myComboId }, opponentId)
    }

/** Creates the match of `draft`, or replaces or restores the one with its `matchId`. */
function stageMatch(transaction: RecordTransaction, state: RootState, draft: MatchDraft) {
    const opponentId =
        draft.opponentId ?? stageOpponent(transaction, state, draft.newOpponentName).id
    return transaction.create('matches', buildMatchFields(draft, opponentId), draft.matchId)
}

/** Stores the match and its new opponent, and clears the unfinished match, in one transaction. */
export const saveNewMatch = (draft: MatchDraft) =>
    saveRecords((transaction, state) => stageMatch(transaction, state, draft), {
        unfinishedMatch: null,
    })

/** Writes only the differences between `initial` and `edited`, so that synced changes survive. */
export const saveEditedMatch = (initial: MatchDraft, edited: MatchDraft) =>
    saveRecords((transaction, state) => {
        const match = selectRecordById(state, 'matches', edited.matchId)
        if (!match) {
            return stageMatch(transaction, state, edited)
        }
        const stored = convertMatchToDraft(match)
        const merged = mergeDraftChanges({ initial, edited, stored })
        // An unchanged write would still beat an edit that another phone has yet to upload.
        const isUnchanged = isEqual(merged, stored) && !match.rejection
        return isUnchanged ? match : stageMatch(transaction, state, merged)
    })

export const deleteMatch = (matchId: string) =>
    saveRecords((transaction, state) => {
        const match = selectRecordById(state, 'matches', matchId)
        if (match) {
            transaction.remove('matches', match)
        }
    })

export const storeUnfinishedMatch = (draft: MatchDraft | null) =>
    saveUserValues({ unfinishedMatch: draft })
