import { StyleSheet, View } from 'react-native'

import Chip from '@ripline/components/atoms/Chip'
import SegmentedControl from '@ripline/components/atoms/SegmentedControl'
import ComboPickerSheet from '@ripline/components/organisms/ComboPickerSheet'
import { PERIOD_DAY_COUNTS } from '@ripline/domain/launches/launchReport'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { spacing } from '@ripline/theme'
import type { Combo } from '@ripline/types/records'

interface LaunchLogFiltersProps {
    /** Undefined for all combos. */
    combo: Combo | undefined
    dayCount: number
    onComboChange: (comboId: string | null) => void
    onDayCountChange: (dayCount: number) => void
}

const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map(dayCount => ({
    value: dayCount,
    label: `${dayCount} d`,
    accessibilityLabel: `${dayCount} days`,
}))

export default function LaunchLogFilters({
    combo,
    dayCount,
    onComboChange,
    onDayCountChange,
}: LaunchLogFiltersProps) {
    const comboSheet = useDisclosure()
    const comboLabel = combo?.name ?? 'All combos'
    return (
        <View style={styles.row}>
            <Chip
                variant="dropdown"
                label={comboLabel}
                accessibilityLabel={`Combo: ${comboLabel}`}
                selected={combo !== undefined}
                onPress={comboSheet.open}
            />
            <SegmentedControl<number>
                label="Period"
                options={PERIOD_OPTIONS}
                value={dayCount}
                onChange={onDayCountChange}
                style={styles.periods}
            />
            <ComboPickerSheet
                visible={comboSheet.isOpen}
                nullLabel="All combos"
                selectedComboId={combo?.id ?? null}
                onPick={onComboChange}
                onClose={comboSheet.close}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
    periods: { flexGrow: 1, flexBasis: 156, flexShrink: 0 },
})
