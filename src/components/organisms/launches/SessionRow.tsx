import Icon from '@ripline/components/atoms/Icon'
import SyncMark from '@ripline/components/atoms/SyncMark'
import ListRow, { type ListRowProps } from '@ripline/components/molecules/ListRow'
import { getComboLabel } from '@ripline/domain/combos/assembledCombo'
import { formatDayAndTime } from '@ripline/domain/dates'
import { formatInteger, formatLaunchCount, joinDetails } from '@ripline/domain/format'
import { calculateLaunchStatistics } from '@ripline/domain/launches/launchStatistics'
import { getSessionSyncState, type SessionSummary } from '@ripline/domain/launches/sessionSummary'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectAssembledCombosById } from '@ripline/store/combos/comboSelectors'

interface SessionRowProps extends Pick<ListRowProps, 'isFirst' | 'isLast' | 'onPress'> {
    summary: SessionSummary
}

export default function SessionRow({ summary, ...rowProps }: SessionRowProps) {
    const combosById = useAppSelector(selectAssembledCombosById)
    const { session, totals } = summary
    const icon = session.source === 'sensor' ? 'bluetooth' : 'pencil-outline'
    return (
        <ListRow
            {...rowProps}
            leading={<Icon name={icon} size={22} color="info" />}
            title={joinDetails([formatDayAndTime(session.startedAt), session.technique])}
            badge={<SyncMark {...getSessionSyncState(summary)} />}
            subtitle={joinDetails([
                getComboLabel(combosById, session.comboId, session.isComboDeleted),
                formatLaunchCount(totals.count),
            ])}
            value={formatInteger(calculateLaunchStatistics(totals).meanRpm)}
            valueCaption={totals.count > 1 ? 'mean' : 'RPM'}
        />
    )
}
