import Card from '@ripline/components/atoms/Card'
import Section from '@ripline/components/molecules/Section'
import { formatCount, formatLaunchCount, formatMatchCount } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectLaunchTotals } from '@ripline/store/launches/launchSelectors'
import { selectRecordCount } from '@ripline/store/userData/userDataSelectors'

import ExportRow from './ExportRow'

export default function ExportSection() {
    const partCount = useAppSelector(state => selectRecordCount(state, 'ownedParts'))
    const matchCount = useAppSelector(state => selectRecordCount(state, 'matches'))
    const launchCount = useAppSelector(state => selectLaunchTotals(state).count)
    return (
        <Section title="Export" detail="CSV for a spreadsheet">
            <Card padded={false}>
                <ExportRow
                    isFirst
                    subject="collection"
                    icon="view-grid-outline"
                    countLabel={partCount > 0 ? formatCount(partCount, 'part') : null}
                />
                <ExportRow
                    subject="matches"
                    icon="sword-cross"
                    countLabel={matchCount > 0 ? formatMatchCount(matchCount) : null}
                />
                <ExportRow
                    subject="launches"
                    icon="chart-line"
                    countLabel={launchCount > 0 ? formatLaunchCount(launchCount) : null}
                />
            </Card>
        </Section>
    )
}
