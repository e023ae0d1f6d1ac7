import Banner from '@ripline/components/molecules/Banner'
import { findContradictedResult } from '@ripline/domain/matches/matchDraft'
import { formatScore } from '@ripline/domain/matches/matchLabels'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'

/** Renders nothing while the result agrees with the score. */
export default function ContradictionBanner() {
    const { draft, editDraft } = useMatchDraft()
    const scoreResult = findContradictedResult(draft)
    if (!scoreResult) {
        return null
    }
    return (
        <Banner
            tone="warning"
            message={`${formatScore(draft)} would be a ${scoreResult}. Forfeit?`}
            action={{
                label: 'Follow score',
                onPress: () => editDraft(() => ({ chosenResult: null })),
            }}
        />
    )
}
