import { findOpponentByName } from '@ripline/domain/opponents/opponentName'
import type { RecordTransaction } from '@ripline/domain/records/RecordTransaction'
import { cleanSingleLineText } from '@ripline/domain/text'
import type { RootState } from '@ripline/store/types'
import type { Opponent } from '@ripline/types/records'

import { selectOpponents } from './opponentSelectors'

/** Returns the opponent with `name`, or creates one. `name` must pass `validateOpponentName`. */
export function stageOpponent(
    transaction: RecordTransaction,
    state: RootState,
    name: string,
): Opponent {
    return (
        findOpponentByName(selectOpponents(state), name) ??
        transaction.create('opponents', { name: cleanSingleLineText(name), analysis: '' })
    )
}
