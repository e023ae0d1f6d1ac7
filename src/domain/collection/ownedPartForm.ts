import { LIMITS } from '@ripline/domain/limits.generated'
import { cleanMultilineText, cleanSingleLineText, validateTextLength } from '@ripline/domain/text'
import { parseWeight } from '@ripline/domain/weight'
import type { OwnedPart, PartType, RecordFields } from '@ripline/types/records'

/** `name`, `type` and `series` apply to a custom part only. */
export interface OwnedPartFormValues {
    name: string
    type: PartType
    series: string
    weight: string
    quantity: number
    notes: string
}

export const NEW_PART_FORM_VALUES: OwnedPartFormValues = {
    name: '',
    type: 'blade',
    series: '',
    weight: '',
    quantity: 1,
    notes: '',
}

export function getOwnedPartFormValues(ownedPart: OwnedPart): OwnedPartFormValues {
    return {
        name: ownedPart.customName ?? '',
        type: ownedPart.customType ?? 'other',
        series: ownedPart.customSeries ?? '',
        weight: String(ownedPart.customWeightG ?? ''),
        quantity: ownedPart.quantity,
        notes: ownedPart.notes,
    }
}

/** Converts valid form values to the fields of a custom part or of `catalogPartId`'s entry. */
export function getOwnedPartFields(
    values: OwnedPartFormValues,
    catalogPartId: string | null,
): RecordFields<'ownedParts'> {
    const isCustom = catalogPartId === null
    return {
        catalogPartId,
        customName: isCustom ? cleanSingleLineText(values.name) : null,
        customType: isCustom ? values.type : null,
        customSeries: (isCustom && cleanSingleLineText(values.series)) || null,
        customWeightG: parseWeight(values.weight),
        quantity: values.quantity,
        notes: cleanMultilineText(values.notes),
    }
}

export function validatePartName(text: string): string | undefined {
    const name = cleanSingleLineText(text)
    return name === ''
        ? 'Enter the part’s name'
        : validateTextLength(name, LIMITS.OwnedPart.customName.maxLength)
}

export function validatePartSeries(text: string): string | undefined {
    return validateTextLength(cleanSingleLineText(text), LIMITS.OwnedPart.customSeries.maxLength)
}

export function validatePartNotes(text: string): string | undefined {
    return validateTextLength(cleanMultilineText(text), LIMITS.OwnedPart.notes.maxLength)
}
