import pickBy from 'lodash/pickBy'
import { v4 as createUuid } from 'uuid'

import { LIMITS } from '@ripline/domain/limits.generated'
import { validateOpponentName } from '@ripline/domain/opponents/opponentName'
import { cleanMultilineText, cleanSingleLineText, validateTextLength } from '@ripline/domain/text'
import type { Battle, Match, MatchResult, RecordFields } from '@ripline/types/records'

import { type BattleCombos, getBattleCombos } from './battleCombos'
import { DEFAULT_TARGET_POINTS, getResultFromScore, type TargetPoints } from './battleScoring'

/** The values of the match editor. Text is as typed. */
export interface MatchDraft {
    /** Chosen before the first save, so that a repeated save cannot add a second match. */
    matchId: string
    date: string
    eventName: string
    /** Null while the opponent is not chosen, or is to be created from `newOpponentName`. */
    opponentId: string | null
    newOpponentName: string
    myComboId: string | null
    isComboDeleted: boolean
    opponentComboText: string
    myPoints: number
    theirPoints: number
    /** Null while the result follows the score. */
    chosenResult: MatchResult | null
    targetPoints: TargetPoints
    battles: Battle[]
    nextBattleCombos: BattleCombos
    notes: string
}

type MatchDraftErrors = Partial<Record<keyof MatchDraft, string>>

/** What carries over from one match of a day to the next. */
type MatchDefaults = Pick<Match, 'date'> &
    Partial<Pick<Match, 'eventName' | 'myComboId' | 'targetPoints'>>

export function createMatchDraft(
    { date, eventName, myComboId = null, targetPoints }: MatchDefaults,
    opponentId: string | null = null,
): MatchDraft {
    return {
        matchId: createUuid(),
        date,
        eventName: eventName ?? '',
        opponentId,
        newOpponentName: '',
        myComboId,
        isComboDeleted: false,
        opponentComboText: '',
        myPoints: 0,
        theirPoints: 0,
        chosenResult: null,
        targetPoints: targetPoints ?? DEFAULT_TARGET_POINTS,
        battles: [],
        nextBattleCombos: { myComboId, opponentComboText: '' },
        notes: '',
    }
}

export function convertMatchToDraft(match: Match): MatchDraft {
    return {
        ...createMatchDraft(match, match.opponentId),
        matchId: match.id,
        isComboDeleted: match.isComboDeleted,
        opponentComboText: match.opponentComboText,
        myPoints: match.myPoints,
        theirPoints: match.theirPoints,
        chosenResult: match.result === getResultFromScore(match) ? null : match.result,
        battles: match.battles,
        nextBattleCombos: getBattleCombos(match.battles[match.battles.length - 1] ?? match),
        notes: match.notes,
    }
}

export function getDraftResult(draft: MatchDraft): MatchResult | null {
    return draft.chosenResult ?? getResultFromScore(draft)
}

/** Returns the result that the score implies when the player chose another one, or null. */
export function findContradictedResult(draft: MatchDraft): MatchResult | null {
    const scoreResult = getResultFromScore(draft)
    return scoreResult === getDraftResult(draft) ? null : scoreResult
}

export function validateOpponentComboText(text: string): string | undefined {
    return validateTextLength(cleanSingleLineText(text), LIMITS.Match.opponentComboText.maxLength)
}

function validateOpponentChoice({ opponentId, newOpponentName }: MatchDraft): string | undefined {
    if (opponentId !== null) {
        return undefined
    }
    return newOpponentName === '' ? 'Choose an opponent' : validateOpponentName(newOpponentName)
}

/** Returns a message for each field that prevents saving. */
export function validateMatchDraft(draft: MatchDraft): MatchDraftErrors {
    return pickBy({
        eventName: validateTextLength(
            cleanSingleLineText(draft.eventName),
            LIMITS.Match.eventName.maxLength,
        ),
        opponentId: validateOpponentChoice(draft),
        opponentComboText: [draft, ...draft.battles]
            .map(({ opponentComboText }) => validateOpponentComboText(opponentComboText))
            .find(Boolean),
        chosenResult: getDraftResult(draft) ? undefined : 'Pick the points or the result',
        notes: validateTextLength(cleanMultilineText(draft.notes), LIMITS.Match.notes.maxLength),
    })
}

/** `draft` must pass `validateMatchDraft`. */
export function buildMatchFields(draft: MatchDraft, opponentId: string): RecordFields<'matches'> {
    const result = getDraftResult(draft)
    if (result === null) {
        throw new Error(`draft of match ${draft.matchId} has neither points nor chosenResult`)
    }
    return {
        date: draft.date,
        eventName: cleanSingleLineText(draft.eventName) || null,
        opponentId,
        myComboId: draft.myComboId,
        isComboDeleted: draft.isComboDeleted && draft.myComboId === null,
        opponentComboText: cleanSingleLineText(draft.opponentComboText),
        result,
        myPoints: draft.myPoints,
        theirPoints: draft.theirPoints,
        targetPoints: draft.battles.length > 0 ? draft.targetPoints : null,
        battles: draft.battles.map(battle => ({
            ...battle,
            opponentComboText: cleanSingleLineText(battle.opponentComboText),
        })),
        notes: cleanMultilineText(draft.notes),
    }
}
