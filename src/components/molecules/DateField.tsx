import dayjs from 'dayjs'
import { type ComponentType, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import { useTheme } from '@ripline/theme'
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

function formatValue(value: Date, mode: DatePickerProps['mode']): string {
    const date = dayjs(value)
    const dayText = date.isSame(dayjs(), 'day') ? 'Today' : date.format('D MMM YYYY')
    return mode === 'date' ? dayText : `${dayText}, ${date.format('HH:mm')}`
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
                value={formatValue(value, mode)}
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
    picker: { alignItems: 'center', paddingBottom: 16 },
})
