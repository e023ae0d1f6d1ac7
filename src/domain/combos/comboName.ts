import { LIMITS } from '@ripline/domain/limits.generated'
import { truncateCodePoints } from '@ripline/domain/text'
import type { PartType } from '@ripline/types/records'

interface NamedPart {
    name: string
    type: PartType
    /** The catalogue's short form, such as "LF". Empty or absent when there is none. */
    code?: string
}

/** Names a combo in players' notation: "Phoenix Wing 1-60R", or "Dran Brave S6-60V". */
export function suggestComboName(parts: readonly NamedPart[]): string {
    const [blade, other, ratchet, bit] = (['blade', 'other', 'ratchet', 'bit'] as const).map(type =>
        parts.find(part => part.type === type),
    )
    // Codes are written together only around a ratchet such as "9-60"; other names stay apart.
    const words =
        ratchet && /^\w-\d+$/.test(ratchet.name)
            ? [
                  blade?.name,
                  other?.code ? '' : other?.name,
                  `${other?.code ?? ''}${ratchet.name}${bit?.code ?? ''}`,
                  bit?.code ? '' : bit?.name,
              ]
            : [blade?.name, other?.name, ratchet?.name, bit?.name]
    return truncateCodePoints(words.filter(Boolean).join(' '), LIMITS.Combo.name.maxLength).trim()
}
