import { createUnratedPicture } from '@ripline/domain/collection/collectionPart'
import type { AssembledCombo } from '@ripline/domain/combos/assembledCombo'

import PartPicture from './PartPicture'

interface ComboPictureProps {
    combo: AssembledCombo
    size?: number
}

/** Shows a combo by its first part, which is its blade when it has one. */
export default function ComboPicture({ combo, size = 48 }: ComboPictureProps) {
    const picture = combo.parts[0]?.picture ?? createUnratedPicture(combo.combo.name, 'blade')
    return <PartPicture part={picture} size={size} />
}
