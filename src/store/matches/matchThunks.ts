import { getCalendarDate } from '@ripline/domain/dates'
import {
    buildMatchFields,
    createMatchDraft,
    type MatchDraft,
} from '@ripline/domain/matches/matchDraft'
import { stageOpponent } from '@ripline/store/opponents/stageOpponent'
import type { AppThunk } from '@ripline/store/types'
import { selectRecordById } from '@ripline/store/userData/userDataSelectors'
import { saveRecords, saveUserValues } from '@ripline/store/userData/userDataThunks'
import type { UserValues } from '@ripline/types/userValues'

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

const saveMatch = (draft: MatchDraft, values?: Partial<UserValues>) =>
    saveRecords((transaction, state) => {
        const opponentId =
            draft.opponentId ?? stageOpponent(transaction, state, draft.newOpponentName).id
        return transaction.create('matches', buildMatchFields(draft, opponentId), draft.matchId)
    }, values)

/** Stores the match and its new opponent, and clears the unfinished match, in one transaction. */
export const saveNewMatch = (draft: MatchDraft) => saveMatch(draft, { unfinishedMatch: null })

/** Leaves the unfinished match, which is another match, as it is. */
export const saveEditedMatch = (draft: MatchDraft) => saveMatch(draft)

export const deleteMatch = (matchId: string) =>
    saveRecords((transaction, state) => {
        const match = selectRecordById(state, 'matches', matchId)
        if (match) {
            transaction.remove('matches', match)
        }
    })

export const storeUnfinishedMatch = (draft: MatchDraft | null) =>
    saveUserValues({ unfinishedMatch: draft })
