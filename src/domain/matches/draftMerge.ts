import isEqual from 'lodash/isEqual'
import pick from 'lodash/pick'

import type { MatchDraft } from './matchDraft'

/** Fields that are consistent only when they come from the same version of a match. */
type FieldGroup = readonly (keyof MatchDraft)[]

const DETAIL_GROUPS: readonly FieldGroup[] = [
    ['date'],
    ['eventName'],
    ['opponentId', 'newOpponentName'],
    ['notes'],
]

const SCORING_GROUPS: readonly FieldGroup[] = [
    ['myComboId', 'isComboDeleted'],
    ['opponentComboText'],
    ['myPoints', 'theirPoints', 'chosenResult'],
    ['targetPoints'],
    ['nextBattleCombos'],
]

/** Battles determine the score and both combos. */
const BATTLE_GROUP: FieldGroup = [...SCORING_GROUPS.flat(), 'battles']

interface DraftVersions {
    /** The version that the player started to edit. */
    initial: MatchDraft
    edited: MatchDraft
    /** The match now, which a sync may have changed since `initial`. */
    stored: MatchDraft
}

/** Returns `stored` with each group of fields that differs between `initial` and `edited`. */
export function mergeDraftChanges({ initial, edited, stored }: DraftVersions): MatchDraft {
    const hasBattles = edited.battles.length > 0 || stored.battles.length > 0
    const changedFields = [...DETAIL_GROUPS, ...(hasBattles ? [BATTLE_GROUP] : SCORING_GROUPS)]
        .filter(group => group.some(field => !isEqual(initial[field], edited[field])))
        .flat()
    return { ...stored, ...pick(edited, changedFields) }
}
