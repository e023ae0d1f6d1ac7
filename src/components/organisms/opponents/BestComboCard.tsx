import { useNavigation } from '@react-navigation/native'

import Badge from '@ripline/components/atoms/Badge'
import Card from '@ripline/components/atoms/Card'
import ComboPicture from '@ripline/components/molecules/ComboPicture'
import ListRow from '@ripline/components/molecules/ListRow'
import { formatPrimaryRecord } from '@ripline/components/organisms/analysis/recordDisplay'
import { formatPercent } from '@ripline/domain/format'
import { calculateWinRate, hasFewMatches } from '@ripline/domain/matches/resultCounts'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectBestComboAgainst } from '@ripline/store/analysis/analysisSelectors'
import type { Opponent } from '@ripline/types/records'

interface BestComboCardProps {
    opponent: Opponent
}

/** Renders nothing until one of the player's combos has won against `opponent`. */
export default function BestComboCard({ opponent }: BestComboCardProps) {
    const navigation = useNavigation()
    const best = useAppSelector(state => selectBestComboAgainst(state, opponent.id))
    if (!best) {
        return null
    }
    return (
        <Card highlighted padded={false}>
            <ListRow
                isFirst
                leading={<ComboPicture combo={best.combo} />}
                title={best.combo.combo.name}
                badge={hasFewMatches(best.counts) && <Badge label={`Few ${best.unit}`} />}
                subtitle={`Your best combo against ${opponent.name}`}
                value={formatPercent(calculateWinRate(best.counts))}
                valueCaption={formatPrimaryRecord(best)}
                onPress={() => navigation.navigate('ComboRecord', { comboId: best.combo.id })}
            />
        </Card>
    )
}
