import { type ComponentType, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import { formatDay, formatDayAndTime } from '@ripline/domain/dates'
import { spacing, useTheme } from '@ripline/theme'
import type { DatePickerProps } from '@ripline/types/dependencies'

import BottomSheet from './BottomSheet'
import SelectField from './SelectField'

interface DateFieldProps {
    label: string
    value: Date
    mode?: DatePickerProps['mode']
    maximumDate?: Date
    error?: string
    onChange: (date: Date) => void
    DatePicker: ComponentType<DatePickerProps>
    style?: StyleProp<ViewStyle>
}

/** Calls `onChange` on Done; closing the sheet keeps the previous value. */
export default function DateField({
    label,
    value,
    mode = 'date',
    maximumDate,
    error,
    onChange,
    DatePicker,
    style,
}: DateFieldProps) {
    const { scheme } = useTheme()
    const [draftDate, setDraftDate] = useState<Date | null>(null)
    const closeSheet = () => setDraftDate(null)
    const confirmDate = (date: Date) => {
        closeSheet()
        onChange(date)
    }
    return (
        <View style={style}>
            <SelectField
                label={label}
                value={mode === 'date' ? formatDay(value) : formatDayAndTime(value)}
                icon="calendar"
                error={error}
                onPress={() => setDraftDate(value)}
            />
            {draftDate && (
                <BottomSheet
                    visible
                    title={label}
                    onClose={closeSheet}
                    scrollable={false}
                    footer={<Button label="Done" onPress={() => confirmDate(draftDate)} />}
                >
                    <View style={styles.picker}>
                        <DatePicker
                            mode={mode}
                            date={draftDate}
                            maximumDate={maximumDate}
                            theme={scheme}
                            onDateChange={setDraftDate}
                        />
                    </View>
                </BottomSheet>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    picker: { alignItems: 'center', paddingBottom: spacing.lg },
})
