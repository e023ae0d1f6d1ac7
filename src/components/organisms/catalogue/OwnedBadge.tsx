import Badge from '@ripline/components/atoms/Badge'

interface OwnedBadgeProps {
    quantity: number
}

export function formatOwnedLabel(quantity: number): string {
    return quantity === 1 ? 'Owned' : `Owned ×${quantity}`
}

/** Renders nothing for a part that the player does not own. */
export default function OwnedBadge({ quantity }: OwnedBadgeProps) {
    return quantity === 0 ? null : <Badge label={formatOwnedLabel(quantity)} color="success" />
}
