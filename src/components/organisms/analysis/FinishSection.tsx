import Card from '@ripline/components/atoms/Card'
import Section from '@ripline/components/molecules/Section'
import StackedBar from '@ripline/components/molecules/StackedBar'
import type { FinishCounts } from '@ripline/domain/analysis/battleStatistics'
import { formatCount } from '@ripline/domain/format'
import { FINISH_LABELS, FINISHES } from '@ripline/domain/matches/battleScoring'

interface FinishSectionProps {
    title: string
    finishCounts: FinishCounts
}

/** Renders nothing without battles. */
export default function FinishSection({ title, finishCounts }: FinishSectionProps) {
    const segments = FINISHES.map(finish => ({
        label: FINISH_LABELS[finish],
        count: finishCounts[finish],
        color: finish,
    }))
    const battleCount = segments.reduce((sum, { count }) => sum + count, 0)
    if (battleCount === 0) {
        return null
    }
    return (
        <Section title={title} detail={formatCount(battleCount, 'battle')}>
            <Card>
                <StackedBar segments={segments} />
            </Card>
        </Section>
    )
}
