import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Chip from '@ripline/components/atoms/Chip'
import ChipRow from '@ripline/components/atoms/ChipRow'
import Text from '@ripline/components/atoms/Text'
import Banner from '@ripline/components/molecules/Banner'
import PartPicture from '@ripline/components/molecules/PartPicture'
import {
    MAX_COMPARED_PART_COUNT,
    MIN_COMPARED_PART_COUNT,
} from '@ripline/domain/catalogue/comparison'
import { spacing } from '@ripline/theme'
import type { CatalogPart } from '@ripline/types/records'

interface CompareBarProps {
    parts: readonly CatalogPart[]
    wasTickRefused: boolean
    onRemove: (part: CatalogPart) => void
    onClear: () => void
}

/** Names the ticked parts, because a search or a filter can hide their rows. */
export default function CompareBar({ parts, wasTickRefused, onRemove, onClear }: CompareBarProps) {
    const navigation = useNavigation()
    const openComparison = () =>
        navigation.navigate('Compare', { catalogPartIds: parts.map(part => part.id) })
    return (
        <>
            {wasTickRefused && (
                <Banner tone="warning" message={`Compare up to ${MAX_COMPARED_PART_COUNT}`} />
            )}
            <ChipRow>
                {parts.map(part => (
                    <Chip
                        key={part.id}
                        variant="removable"
                        selected={false}
                        leading={<PartPicture part={part} size={22} tile={false} />}
                        label={part.name}
                        onPress={() => onRemove(part)}
                    />
                ))}
            </ChipRow>
            <View style={styles.buttons}>
                <Button variant="secondary" label="Clear" onPress={onClear} style={styles.clear} />
                <View style={styles.compare}>
                    {parts.length < MIN_COMPARED_PART_COUNT ? (
                        <Text color="textMuted" align="center">
                            Tick another to compare
                        </Text>
                    ) : (
                        <Button label={`Compare ${parts.length} parts`} onPress={openComparison} />
                    )}
                </View>
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    clear: { flex: 1 },
    compare: { flex: 2 },
})
