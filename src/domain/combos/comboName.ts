import type { CollectionPart } from '@ripline/domain/collection/collectionPart'
import { LIMITS } from '@ripline/domain/limits.generated'
import { truncateCodePoints } from '@ripline/domain/text'
import type { CatalogPart } from '@ripline/types/records'

/** A custom part has no `code` or `generation`. */
type NamedPart = Pick<CatalogPart, 'name' | 'type'> &
    Partial<Pick<CatalogPart, 'code' | 'generation'>>

/** Players of the other generations write every part's name in full. */
const ABBREVIATED_GENERATIONS = ['X', 'Metal']

/** Codes attach to "9-60", "M-85" or "D125", but not to a word. */
const NUMBERED_RATCHET_PATTERN = /^[A-Z\d-]*\d$/

function getAbbreviation(part: NamedPart | undefined): string {
    return part?.code && ABBREVIATED_GENERATIONS.includes(part.generation ?? '') ? part.code : ''
}

/**
 * Writes the parts in players' notation: "Phoenix Wing 1-60R", "Dran Brave S6-60V", or
 * "Pegasus Blast ATr" when the ratchet is integrated into the blade or bit.
 */
function formatNotation(parts: readonly NamedPart[]): string {
    const [blade, other, ratchet, bit] = (['blade', 'other', 'ratchet', 'bit'] as const).map(type =>
        parts.find(part => part.type === type),
    )
    const canJoinCodes = !ratchet || NUMBERED_RATCHET_PATTERN.test(ratchet.name)
    const otherCode = canJoinCodes ? getAbbreviation(other) : ''
    const bitCode = canJoinCodes ? getAbbreviation(bit) : ''
    const words = [
        blade?.name,
        otherCode ? '' : other?.name,
        `${otherCode}${ratchet?.name ?? ''}${bitCode}`,
        bitCode ? '' : bit?.name,
    ]
    return words.filter(Boolean).join(' ')
}

const getNamedPart = (part: CollectionPart): NamedPart => part.catalogPart ?? part

export function formatComboNotation(parts: readonly CollectionPart[]): string {
    return formatNotation(parts.map(getNamedPart))
}

/** Returns the notation, cut to the length of a combo name. */
export function suggestComboName(parts: readonly NamedPart[]): string {
    return truncateCodePoints(formatNotation(parts), LIMITS.Combo.name.maxLength).trim()
}

export function suggestNameForParts(parts: readonly CollectionPart[]): string {
    return suggestComboName(parts.map(getNamedPart))
}
