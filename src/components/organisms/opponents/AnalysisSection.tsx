import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import Text from '@ripline/components/atoms/Text'
import Section from '@ripline/components/molecules/Section'
import type { Opponent } from '@ripline/types/records'

interface AnalysisSectionProps {
    opponent: Opponent
}

// Text beyond either threshold fills more than `COLLAPSED_LINE_COUNT` lines on a phone.
const COLLAPSED_LINE_COUNT = 8
const MAX_UNCOLLAPSED_LENGTH = 450

/** Long notes start collapsed, so that the statistics under them stay in reach. */
export default function AnalysisSection({ opponent: { id, analysis } }: AnalysisSectionProps) {
    const navigation = useNavigation()
    const [isExpanded, setIsExpanded] = useState(false)
    const isLong =
        analysis.length > MAX_UNCOLLAPSED_LENGTH ||
        analysis.split('\n').length > COLLAPSED_LINE_COUNT
    const editAnalysis = () => navigation.navigate('OpponentAnalysis', { opponentId: id })
    return (
        <Section
            title="Analysis"
            action={{ label: 'Edit analysis', icon: 'pencil-outline', onPress: editAnalysis }}
        >
            <Card padded={false}>
                <Card onPress={editAnalysis}>
                    <Text
                        color={analysis ? 'text' : 'textMuted'}
                        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
                    >
                        {analysis ||
                            'Add notes on how they launch, what they open with and what beats them.'}
                    </Text>
                </Card>
                {isLong && (
                    <Button
                        variant="text"
                        label={isExpanded ? 'Show less' : 'Read all'}
                        onPress={() => setIsExpanded(!isExpanded)}
                    />
                )}
            </Card>
        </Section>
    )
}
