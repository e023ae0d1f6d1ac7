import { joinDetails } from '@ripline/domain/format'
import { PART_TYPE_LABELS } from '@ripline/domain/partTypes'
import type { CatalogPart } from '@ripline/types/records'

export const SPIN_LABELS: Record<NonNullable<CatalogPart['spin']>, string> = {
    right: 'Right spin',
    left: 'Left spin',
    dual: 'Dual spin',
}

/** Names the type with its generation's own term: "Blade", "Blade (Layer)" or "Energy Ring". */
export function formatPartType({ type, kind }: CatalogPart): string {
    const typeLabel = PART_TYPE_LABELS[type].singular
    if (kind === '' || kind === typeLabel) {
        return typeLabel
    }
    return type === 'other' ? kind : `${typeLabel} (${kind})`
}

/** The generation tells apart parts that share a name: "Bit · Basic Line · X". */
export function describeCatalogPart(part: CatalogPart): string {
    return joinDetails([formatPartType(part), part.series, part.generation])
}
