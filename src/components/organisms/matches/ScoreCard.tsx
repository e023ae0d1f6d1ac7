import isEqual from 'lodash/isEqual'
import { StyleSheet } from 'react-native'

import Card from '@ripline/components/atoms/Card'
import FieldError from '@ripline/components/atoms/FieldError'
import { RESULT_LABELS } from '@ripline/components/atoms/ResultBadge'
import SegmentedControl from '@ripline/components/atoms/SegmentedControl'
import Banner from '@ripline/components/molecules/Banner'
import { calculateScore } from '@ripline/domain/matches/battleScoring'
import { getDraftResult } from '@ripline/domain/matches/matchDraft'
import { formatScore } from '@ripline/domain/matches/matchLabels'
import { useMatchDraft } from '@ripline/hooks/matches/useMatchDraft'
import { useAppSelector } from '@ripline/hooks/storeHooks'
import { selectDraftOpponentName } from '@ripline/store/matches/matchEditorSelectors'
import { spacing } from '@ripline/theme'

import PointsPicker from './PointsPicker'

const RESULT_OPTIONS = (['win', 'loss', 'draw'] as const).map(value => ({
    value,
    label: RESULT_LABELS[value],
}))

export default function ScoreCard() {
    const { draft, errors, editDraft } = useMatchDraft()
    const opponentName = useAppSelector(state => selectDraftOpponentName(state, draft))
    const { myPoints, theirPoints, battles } = draft
    const battleScore = calculateScore(battles)
    const contradictsBattles =
        battles.length > 0 && !isEqual(battleScore, { myPoints, theirPoints })
    return (
        <Card style={styles.card}>
            <SegmentedControl
                onCard
                label="Result"
                options={RESULT_OPTIONS}
                value={getDraftResult(draft)}
                onChange={chosenResult => editDraft(() => ({ chosenResult }))}
            />
            <FieldError message={errors.chosenResult?.message} />
            <PointsPicker
                label="My score"
                playerName="Me"
                value={myPoints}
                onChange={points => editDraft(() => ({ myPoints: points }))}
            />
            <PointsPicker
                label="Their score"
                playerName={opponentName || 'Opponent'}
                value={theirPoints}
                onChange={points => editDraft(() => ({ theirPoints: points }))}
            />
            {contradictsBattles && (
                <Banner
                    message={`The battles add up to ${formatScore(battleScore)}.`}
                    action={{ label: 'Use that', onPress: () => editDraft(() => battleScore) }}
                />
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { padding: spacing.md, gap: spacing.sm },
})
