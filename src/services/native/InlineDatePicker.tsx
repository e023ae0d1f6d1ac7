import { StyleSheet } from 'react-native'
import DatePicker from 'react-native-date-picker'

import type { DatePickerProps } from '@ripline/types/dependencies'

/** The library's `modal` mode needs the iOS module provider that the postinstall script removes. */
export default function InlineDatePicker(props: DatePickerProps) {
    return <DatePicker {...props} style={styles.picker} />
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
})
