import { useNavigation } from '@react-navigation/native'

import Card from '@ripline/components/atoms/Card'
import Section from '@ripline/components/molecules/Section'
import StatisticRow from '@ripline/components/molecules/StatisticRow'
import { getWinRateStatistic } from '@ripline/components/organisms/collection/winRateStatistic'
import { formatInteger } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import {
    selectOwnedPartsByCatalogPartId,
    selectOwnedQuantities,
} from '@ripline/store/collection/collectionSelectors'
import { selectCatalogPartUsage } from '@ripline/store/collection/partUsageSelectors'

interface OwnershipSectionProps {
    catalogPartId: string
}

/** Renders nothing for a part that the player does not own. */
export default function OwnershipSection({ catalogPartId }: OwnershipSectionProps) {
    const navigation = useNavigation()
    const [ownedPart] = useAppSelector(state =>
        selectOwnedPartsByCatalogPartId(state, catalogPartId),
    )
    const ownedQuantity = useAppSelector(selectOwnedQuantities).get(catalogPartId)
    const { combos, resultCounts } = useAppSelector(state =>
        selectCatalogPartUsage(state, catalogPartId),
    )
    if (!ownedPart) {
        return null
    }
    // `pop` returns to an open editor, so that two editors never hold the same part.
    const openEditor = () =>
        navigation.navigate('OwnedPart', { ownedPartId: ownedPart.id }, { pop: true })
    return (
        <Section title="Your record with this part" action={{ label: 'Edit', onPress: openEditor }}>
            <Card>
                <StatisticRow
                    statistics={[
                        { label: 'Owned', value: `×${ownedQuantity}` },
                        {
                            label: combos.length === 1 ? 'Combo' : 'Combos',
                            value: formatInteger(combos.length),
                        },
                        getWinRateStatistic(resultCounts),
                    ]}
                />
            </Card>
        </Section>
    )
}
