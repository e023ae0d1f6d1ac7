import type { PartType } from '@ripline/types/records'

/** In the order in which lists and combo slots show them. */
export const PART_TYPES: readonly PartType[] = ['blade', 'ratchet', 'bit', 'other']

export const PART_TYPE_LABELS: Record<PartType, { singular: string; plural: string }> = {
    blade: { singular: 'Blade', plural: 'Blades' },
    ratchet: { singular: 'Ratchet', plural: 'Ratchets' },
    bit: { singular: 'Bit', plural: 'Bits' },
    other: { singular: 'Other', plural: 'Other' },
}
