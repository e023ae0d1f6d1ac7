import Text from '@ripline/components/atoms/Text'
import type { Matchup } from '@ripline/domain/analysis/matchups'
import { sumResultCounts } from '@ripline/domain/matches/resultCounts'

interface MatchupFootnoteProps {
    matchups: readonly Matchup[]
}

/** Explains why a record has fewer results than matches. Renders nothing when none does. */
export default function MatchupFootnote({ matchups }: MatchupFootnoteProps) {
    return matchups.some(
        ({ resultCounts, matchCount }) => sumResultCounts(resultCounts) < matchCount,
    ) ? (
        <Text variant="secondary">
            A 3-on-3 match counts against each blade by its battles, not by its result.
        </Text>
    ) : null
}
