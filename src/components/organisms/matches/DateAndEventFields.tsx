import dayjs from 'dayjs'
import { StyleSheet, View } from 'react-native'

import IconButton from '@ripline/components/atoms/IconButton'
import DateField from '@ripline/components/molecules/DateField'
import FormTextField from '@ripline/components/molecules/FormTextField'
import { getCalendarDate } from '@ripline/domain/dates'
import { LIMITS } from '@ripline/domain/limits.generated'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { useDependencies } from '@ripline/hooks/useDependencies'
import { useDisclosure } from '@ripline/hooks/useDisclosure'
import { selectEvents } from '@ripline/store/matches/matchSelectors'
import { spacing } from '@ripline/theme'

import EventPickerSheet from './EventPickerSheet'

export default function DateAndEventFields() {
    const { DatePicker } = useDependencies()
    const { draft, control, editDraft } = useMatchDraft()
    const hasPastEvents = useAppSelector(state => selectEvents(state).length > 0)
    const eventPicker = useDisclosure()
    return (
        <View style={styles.row}>
            <DateField
                label="Date"
                value={dayjs(draft.date).toDate()}
                maximumDate={dayjs().endOf('day').toDate()}
                onChange={date => editDraft(() => ({ date: getCalendarDate(date) }))}
                DatePicker={DatePicker}
                style={styles.field}
            />
            <FormTextField
                control={control}
                name="eventName"
                label="Event"
                placeholder="Optional"
                autoCapitalize="words"
                enterKeyHint="done"
                characterLimit={LIMITS.Match.eventName.maxLength}
                trailing={
                    hasPastEvents &&
                    draft.eventName === '' && (
                        <IconButton
                            icon="history"
                            size={22}
                            label="Choose a past event"
                            onPress={eventPicker.open}
                        />
                    )
                }
                style={styles.field}
            />
            <EventPickerSheet
                visible={eventPicker.isOpen}
                onPick={eventName => editDraft(() => ({ eventName }))}
                onClose={eventPicker.close}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    field: { flex: 1 },
})
