import uniq from 'lodash/uniq'
import uniqBy from 'lodash/uniqBy'

import { getLabelKey } from '@ripline/domain/text'
import type { Battle } from '@ripline/types/records'

/** What each side plays, in one battle or in a whole match. */
export type BattleCombos = Pick<Battle, 'myComboId' | 'opponentComboText'>

export function getBattleCombos({ myComboId, opponentComboText }: BattleCombos): BattleCombos {
    return { myComboId, opponentComboText }
}

/** Returns the player's distinct combos in order of first use. Null is a battle without one. */
export function listBattleComboIds(battles: readonly Battle[]): (string | null)[] {
    return uniq(battles.map(battle => battle.myComboId))
}

/** Returns the opponent's distinct combos in order of first use, ignoring case and spaces. */
export function listOpponentComboTexts(battles: readonly Battle[]): string[] {
    return uniqBy(
        battles.map(battle => battle.opponentComboText),
        getLabelKey,
    )
}

/** Returns each side's combo if it fought all of `battles`, and no combo for a side that changed. */
export function getCommonCombos(battles: readonly Battle[]): BattleCombos {
    const [myComboId = null, ...otherComboIds] = listBattleComboIds(battles)
    const [opponentComboText = '', ...otherTexts] = listOpponentComboTexts(battles)
    return {
        myComboId: otherComboIds.length === 0 ? myComboId : null,
        opponentComboText: otherTexts.length === 0 ? opponentComboText : '',
    }
}
