import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Button from '@ripline/components/atoms/Button'
import Card from '@ripline/components/atoms/Card'
import RejectionBanner from '@ripline/components/molecules/RejectionBanner'
import Section from '@ripline/components/molecules/Section'
import SectionHeader from '@ripline/components/molecules/SectionHeader'
import FinishSection from '@ripline/components/organisms/analysis/FinishSection'
import MatchupFootnote from '@ripline/components/organisms/analysis/MatchupFootnote'
import MatchupRow from '@ripline/components/organisms/analysis/MatchupRow'
import { formatMatchCount } from '@ripline/domain/format'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectHeadToHeadAnalysis } from '@ripline/store/analysis/analysisSelectors'
import { spacing } from '@ripline/theme'
import type { Local, Opponent } from '@ripline/types/records'

import AnalysisSection from './AnalysisSection'
import BestComboCard from './BestComboCard'
import HeadToHeadCard from './HeadToHeadCard'

interface OpponentOverviewProps {
    opponent: Local<Opponent>
}

const INITIAL_MATCHUP_COUNT = 5
const MATCHUP_PAGE_SIZE = 20

/** Everything above the list of past matches. */
export default function OpponentOverview({ opponent }: OpponentOverviewProps) {
    const analysis = useAppSelector(state => selectHeadToHeadAnalysis(state, opponent.id))
    const { appearanceCount: matchCount, matchups } = analysis
    const [visibleMatchupCount, setVisibleMatchupCount] = useState(INITIAL_MATCHUP_COUNT)
    return (
        <View style={styles.sections}>
            <RejectionBanner record={opponent} />
            {matchCount > 0 && <HeadToHeadCard analysis={analysis} />}
            <BestComboCard opponent={opponent} />
            <AnalysisSection opponent={opponent} />
            {matchups.length > 0 && (
                <Section title={`What ${opponent.name} plays`} detail="Your record">
                    <Card padded={false}>
                        {matchups.slice(0, visibleMatchupCount).map((matchup, index) => (
                            <MatchupRow
                                key={matchup.key}
                                matchup={matchup}
                                totalMatchCount={matchCount}
                                isFirst={index === 0}
                            />
                        ))}
                        {matchups.length > visibleMatchupCount && (
                            <Button
                                variant="text"
                                label="Show more blades"
                                onPress={() =>
                                    setVisibleMatchupCount(visibleMatchupCount + MATCHUP_PAGE_SIZE)
                                }
                            />
                        )}
                    </Card>
                    <MatchupFootnote matchups={matchups} />
                </Section>
            )}
            <FinishSection
                title={`How ${opponent.name} scores`}
                finishCounts={analysis.lostFinishCounts}
            />
            <FinishSection title="How you score" finishCounts={analysis.wonFinishCounts} />
            {matchCount > 0 && (
                <SectionHeader title="Past matches" detail={formatMatchCount(matchCount)} />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    sections: { gap: spacing.md },
})
