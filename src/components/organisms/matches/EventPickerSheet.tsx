import { useCallback } from 'react'

import ListRow from '@ripline/components/molecules/ListRow'
import PickerSheet from '@ripline/components/molecules/PickerSheet'
import { formatDay } from '@ripline/domain/dates'
import { formatMatchCount, joinDetails } from '@ripline/domain/format'
import { formatResultCounts } from '@ripline/domain/matches/resultCounts'
import { createSearchMatcher, getSearchKey } from '@ripline/domain/text'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectEvents } from '@ripline/store/matches/matchSelectors'

interface EventPickerSheetProps {
    visible: boolean
    onPick: (eventName: string) => void
    onClose: () => void
}

/** Lists the last played first. It closes itself after a pick. */
export default function EventPickerSheet({ visible, onPick, onClose }: EventPickerSheetProps) {
    const events = useAppSelector(selectEvents)
    const getItems = useCallback(
        (query: string) => {
            const matchesQuery = createSearchMatcher(query)
            return events.filter(({ eventName }) => matchesQuery(getSearchKey(eventName)))
        },
        [events],
    )
    return (
        <PickerSheet
            visible={visible}
            title="Choose an event"
            onClose={onClose}
            searchPlaceholder="Search events"
            emptyMessage="The events that you name in your matches appear here."
            getItems={getItems}
            keyExtractor={event => event.key}
            renderRow={({ eventName, date, matches, resultCounts }, position) => (
                <ListRow
                    {...position}
                    title={eventName}
                    subtitle={joinDetails([formatMatchCount(matches.length), formatDay(date)])}
                    value={formatResultCounts(resultCounts)}
                    onPress={() => {
                        onClose()
                        onPick(eventName)
                    }}
                />
            )}
        />
    )
}
