import { LIMITS } from '@ripline/domain/limits.generated'
import { cleanSingleLineText, getLabelKey, validateTextLength } from '@ripline/domain/text'

/** Returns the message for a typed name that cannot be saved, or undefined. */
export function validateOpponentName(typedName: string): string | undefined {
    const name = cleanSingleLineText(typedName)
    return name === ''
        ? "Enter the opponent's name"
        : validateTextLength(name, LIMITS.Opponent.name.maxLength)
}

/** Returns the first of `opponents` whose name equals `typedName`, ignoring case and spaces. */
export function findOpponentByName<Item extends { name: string }>(
    opponents: readonly Item[],
    typedName: string,
): Item | undefined {
    const nameKey = getLabelKey(cleanSingleLineText(typedName))
    return opponents.find(opponent => getLabelKey(opponent.name) === nameKey)
}
