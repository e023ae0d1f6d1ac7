import Card from '@ripline/components/atoms/Card'
import Section from '@ripline/components/molecules/Section'
import ComboRecordRow from '@ripline/components/organisms/ComboRecordRow'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectMostUsedCombos } from '@ripline/store/profile/profileSelectors'

interface MostUsedCombosSectionProps {
    onOpenCombo: (comboId: string) => void
}

/** Renders nothing until a combo has a match or a launch. */
export default function MostUsedCombosSection({ onOpenCombo }: MostUsedCombosSectionProps) {
    const summaries = useAppSelector(selectMostUsedCombos)
    if (summaries.length === 0) {
        return null
    }
    return (
        <Section title="Most-used combos" detail="Win rate">
            <Card padded={false}>
                {summaries.map((summary, index) => (
                    <ComboRecordRow
                        key={summary.id}
                        summary={summary}
                        isFirst={index === 0}
                        onPress={() => onOpenCombo(summary.id)}
                    />
                ))}
            </Card>
        </Section>
    )
}
