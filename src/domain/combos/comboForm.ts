import uniqBy from 'lodash/uniqBy'

import { LIMITS } from '@ripline/domain/limits.generated'
import {
    cleanMultilineText,
    cleanSingleLineText,
    truncateCodePoints,
    validateTextLength,
} from '@ripline/domain/text'
import type { Combo, PartType } from '@ripline/types/records'

export type ComboFormValues = Pick<Combo, 'name' | 'partIds' | 'isFavorite' | 'notes'>

export const EMPTY_COMBO_FORM: ComboFormValues = {
    name: '',
    partIds: [],
    isFavorite: false,
    notes: '',
}

const MIN_PART_COUNT = 2
const COPY_SUFFIX = ' copy'

export function validateComboName(typedName: string): string | undefined {
    const name = cleanSingleLineText(typedName)
    return name === '' ? 'Enter a name' : validateTextLength(name, LIMITS.Combo.name.maxLength)
}

export function validateComboNotes(typedNotes: string): string | undefined {
    return validateTextLength(cleanMultilineText(typedNotes), LIMITS.Combo.notes.maxLength)
}

/** `parts` are the picked parts that are still in the collection. */
export function validateComboParts(parts: readonly { type: PartType }[]): string | undefined {
    if (parts.length < MIN_PART_COUNT) {
        return `At least ${MIN_PART_COUNT} parts`
    }
    return uniqBy(parts, part => part.type).length < parts.length
        ? 'At most one part of each type'
        : undefined
}

/** Shortens `name` so that the suffix fits the limit. */
export function getCopyName(name: string): string {
    const maxLength = LIMITS.Combo.name.maxLength - COPY_SUFFIX.length
    return truncateCodePoints(name, maxLength).trim() + COPY_SUFFIX
}
