import { formatInteger } from '@ripline/domain/format'
import { LIMITS } from '@ripline/domain/limits.generated'

const { minimum: MIN_RPM, maximum: MAX_RPM } = LIMITS.Launch.rpm

/** Plain digits, or groups of three after a comma, a point, an apostrophe or a space. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([,.'’\s]\d{3})+)$/
const FRACTION_PATTERN = /^\d*[,.]\d+$/

export const RPM_RANGE_TEXT = `${formatInteger(MIN_RPM)} to ${formatInteger(MAX_RPM)} RPM`

export function isValidRpm(rpm: number): boolean {
    return Number.isInteger(rpm) && rpm >= MIN_RPM && rpm <= MAX_RPM
}

function normalizeRpmText(text: string): string {
    return text.normalize('NFKC').trim().replace(/rpm$/i, '').trim()
}

/** Reads a typed speed such as "8,500" or "8 500 rpm". Returns NaN unless it is an integer. */
export function parseRpm(text: string): number {
    const numberText = normalizeRpmText(text)
    return INTEGER_PATTERN.test(numberText) ? Number(numberText.replace(/\D/g, '')) : NaN
}

/** Returns the message for a typed speed that cannot be saved, or undefined. */
export function validateRpmText(text: string): string | undefined {
    const rpm = parseRpm(text)
    if (isValidRpm(rpm)) {
        return undefined
    }
    return Number.isNaN(rpm) && FRACTION_PATTERN.test(normalizeRpmText(text))
        ? 'Enter a whole number, such as 8,500'
        : `Enter a speed from ${RPM_RANGE_TEXT}`
}
