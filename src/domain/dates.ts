import dayjs, { type ConfigType } from 'dayjs'

/** Returns the calendar date of an instant in the phone's time zone: "2027-01-09". */
export function getCalendarDate(instant: ConfigType): string {
    return dayjs(instant).format('YYYY-MM-DD')
}

/** Formats a calendar date or an instant: "Today", "Yesterday", "Sat 9 Jan" or "9 Jan 2025". */
export function formatDay(value: ConfigType, currentTime = Date.now()): string {
    const day = dayjs(value)
    const today = dayjs(currentTime)
    if (day.isSame(today, 'day')) {
        return 'Today'
    }
    if (day.isSame(today.subtract(1, 'day'), 'day')) {
        return 'Yesterday'
    }
    return day.format(day.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY')
}

/** Formats an instant: "Today, 18:20". */
export function formatDayAndTime(instant: ConfigType, currentTime = Date.now()): string {
    return `${formatDay(instant, currentTime)}, ${dayjs(instant).format('HH:mm')}`
}
