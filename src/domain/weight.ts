import { LIMITS } from './limits.generated'

const { minimum, maximum } = LIMITS.OwnedPart.customWeightG

/** Accepts "32.5", "32,5", "32." and " 32.5 g". The first group holds the number. */
const WEIGHT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:g|grams?)?$/i

/** Three decimals are refused, because "1,000" could also mean a thousand. */
const EXCESS_DECIMALS_PATTERN = /[.,]\d{3}/

/** Returns the grams in typed `text`, or null when it is blank or not a number. */
export function parseWeight(text: string): number | null {
    const numberText = WEIGHT_PATTERN.exec(text.normalize('NFKC').trim())?.[1]
    return numberText === undefined ? null : Number(numberText.replace(',', '.'))
}

/** Returns the message for `text` that is neither blank nor a number, or undefined. */
export function validateWeightFormat(text: string): string | undefined {
    return text.trim() !== '' && parseWeight(text) === null
        ? 'Enter a weight in grams, such as 32.5'
        : undefined
}

/** Returns the message for an invalid optional weight of a part, or undefined. */
export function validatePartWeight(text: string): string | undefined {
    const weightG = parseWeight(text)
    if (weightG === null) {
        return validateWeightFormat(text)
    }
    if (EXCESS_DECIMALS_PATTERN.test(text.normalize('NFKC'))) {
        return 'Use at most 2 decimal places'
    }
    return weightG < minimum || weightG > maximum
        ? `Enter a weight from ${minimum} to ${maximum} g`
        : undefined
}
