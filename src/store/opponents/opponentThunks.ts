import { cleanMultilineText, cleanSingleLineText } from '@ripline/domain/text'
import { selectUnfinishedMatch } from '@ripline/store/matches/matchEditorSelectors'
import { selectMatchesByOpponentId } from '@ripline/store/matches/matchSelectors'
import type { AppThunk } from '@ripline/store/types'
import { saveRecords } from '@ripline/store/userData/userDataThunks'
import type { Opponent } from '@ripline/types/records'

import { stageOpponent } from './stageOpponent'

export const addOpponent = (name: string) =>
    saveRecords((transaction, state) => stageOpponent(transaction, state, name))

export const renameOpponent = (opponent: Opponent, name: string) =>
    saveRecords(transaction =>
        transaction.update('opponents', opponent, { name: cleanSingleLineText(name) }),
    )

export const saveOpponentAnalysis = (opponent: Opponent, analysis: string) =>
    saveRecords(transaction =>
        transaction.update('opponents', opponent, { analysis: cleanMultilineText(analysis) }),
    )

/**
 * Moves the matches of `source`, also an unfinished one, to `target`, gives `target` the `analysis`
 * and deletes `source`.
 */
export const mergeOpponents =
    (source: Opponent, target: Opponent, analysis: string): AppThunk<Promise<void>> =>
    (dispatch, getState) => {
        const draft = selectUnfinishedMatch(getState())
        const values =
            draft?.opponentId === source.id
                ? { unfinishedMatch: { ...draft, opponentId: target.id } }
                : undefined
        return dispatch(
            saveRecords((transaction, state) => {
                transaction.update('opponents', target, { analysis: cleanMultilineText(analysis) })
                for (const match of selectMatchesByOpponentId(state)[source.id] ?? []) {
                    transaction.update('matches', match, { opponentId: target.id })
                }
                transaction.remove('opponents', source)
            }, values),
        )
    }

/** The opponent's matches remain and read "Deleted opponent". */
export const deleteOpponent = (opponent: Opponent) =>
    saveRecords(transaction => transaction.remove('opponents', opponent))
